import { CONVERSATION_ID as conversationId, OWN_ID, PEER_ID } from '@test/builders';
import { FakeServer } from '@test/fake-server';
import { advanceTime, startTestClient } from '@test/test-client';

async function setUp(messageCount = 0) {
  const server = new FakeServer([conversationId, 'group']);
  for (let index = 0; index < messageCount; index += 1) server.postMessage(conversationId);
  server.postMessage('group', { text: 'group secret' });
  const client = startTestClient(server);
  await advanceTime();
  client.requests.length = 0;
  return { server, client, network: client.services.network };
}

function getPersistedText({ services }) {
  const store = services.storage.openStore(`cache.${OWN_ID}`);
  return store.getAllKeys().map(store.getString).join();
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('while connected', () => {
  test('messages update the preview, count, emotion and order without a request', async () => {
    const { server, client } = await setUp();

    server.postMessage(conversationId, { emotion: 'joy' });
    server.postMessage(conversationId, { text: 'latest' });
    await advanceTime();

    expect(client.conversations.cache.getList()[0]).toMatchObject({
      id: conversationId,
      lastMessage: { text: 'latest' },
      unreadCount: 2,
      emotion: 'joy',
    });
    expect(client.requests).toEqual([]);
  });

  test('a message keeps the identity of the other conversations', async () => {
    const { server, client } = await setUp();
    const group = client.getConversation('group');

    server.postMessage(conversationId);

    expect(client.getConversation('group')).toBe(group);
  });

  test('three messages and a deletion of the last leave 2 unread', async () => {
    const { server, client } = await setUp();

    [1, 2, 3].forEach(() => server.postMessage(conversationId));
    server.deleteMessage(conversationId, 3);
    await advanceTime();

    expect(client.getConversation().unreadCount).toBe(2);
  });

  test('own messages and a missed call are not unread', async () => {
    const { server, client } = await setUp();

    server.postMessage(conversationId, { senderId: OWN_ID });
    server.postMessage(conversationId, { kind: 'system', systemEvent: { type: 'call_missed' } });

    expect(client.getConversation().unreadCount).toBe(0);
  });

  test("a blocked sender's message changes neither the count nor the emotion", async () => {
    const { server, client } = await setUp();
    client.conversations.setBlockedIds(new Set([PEER_ID]));

    server.postMessage(conversationId, { emotion: 'anger' });

    expect(client.getConversation()).toMatchObject({ unreadCount: 0, emotion: 'neutral' });
  });

  test('a read on another device clears the count', async () => {
    const { server, client } = await setUp(3);

    server.markRead(conversationId, 3);

    expect(client.getConversation().unreadCount).toBe(0);
  });

  test('a removal erases the conversation and its messages from the phone', async () => {
    const { server, client } = await setUp();
    await advanceTime(1000);
    expect(getPersistedText(client)).toContain('group secret');

    server.setMembership('group', false);
    await advanceTime(1000);

    expect(client.getConversation('group')).toBeUndefined();
    expect(getPersistedText(client)).not.toContain('group secret');
  });
});

describe('after being away', () => {
  test('a reconnect brings messages, a deletion, a transcript and a removal', async () => {
    const { server, client, network } = await setUp(2);
    network.setOnline(false);
    [1, 2, 3].forEach(() => server.postMessage(conversationId));
    server.deleteMessage(conversationId, 1);
    server.changeMessage(conversationId, 2, { transcript: 'finished' });
    server.setMembership('group', false);

    network.setOnline(true);
    await advanceTime();

    expect(client.getMessages()).toEqual(server.getMessages(conversationId));
    expect(client.conversations.cache.getList()).toEqual(server.listConversations());
    expect(client.getMessages('group')).toBeUndefined();
  });

  test('a reconnect without changes costs one request', async () => {
    const { client, network } = await setUp(2);

    network.setOnline(false);
    network.setOnline(true);
    await advanceTime();

    expect(client.requests.map(({ route }) => route)).toEqual(['/conversations']);
  });

  test('a return to the foreground brings what a suspended app missed', async () => {
    const { server, client } = await setUp();
    client.services.appState.setForeground(false);
    server.onEvent = () => {};
    server.postMessage(conversationId);

    client.services.appState.setForeground(true);
    await advanceTime();

    expect(client.getMessages()).toHaveLength(1);
  });

  test('a member who was removed and added again loses the earlier messages', async () => {
    const { server, client, network } = await setUp();
    network.setOnline(false);
    server.setMembership('group', false);
    server.setMembership('group', true);

    network.setOnline(true);
    await advanceTime(1000);

    expect(client.getMessages('group')).toMatchObject([{ kind: 'system' }]);
    expect(getPersistedText(client)).not.toContain('group secret');
  });
});

describe('while offline', () => {
  test('a cold start has the list and the recent messages before any request', async () => {
    const { server, client, network } = await setUp(70);
    network.setOnline(false);
    client.stop();

    const restarted = startTestClient(server, client.services);

    expect(restarted.conversations.cache.getList()).toEqual(server.listConversations());
    expect(restarted.getMessages()).toEqual(server.getMessages(conversationId).slice(-50));
  });

  test('a partial read lowers the count at once', async () => {
    const { client, network } = await setUp(3);
    network.setOnline(false);

    client.conversations.markRead(conversationId, 2);

    expect(client.getConversation().unreadCount).toBe(1);
  });

  test('a read reaches the server after a restart and a reconnect', async () => {
    const { server, client, network } = await setUp(3);
    network.setOnline(false);
    client.conversations.markRead(conversationId, 3);
    client.stop();

    startTestClient(server, client.services);
    network.setOnline(true);
    await advanceTime(1000);

    expect(server.listConversations()[1]).toMatchObject({ id: conversationId, unreadCount: 0 });
  });
});
