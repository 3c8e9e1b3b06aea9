import { buildMessage, CONVERSATION_ID as conversationId } from '@test/builders';
import { FakeServer } from '@test/fake-server';
import { advanceTime, startTestClient } from '@test/test-client';

async function setUp(messageCount) {
  const server = new FakeServer([conversationId]);
  for (let index = 0; index < messageCount; index += 1) server.postMessage(conversationId);
  const client = startTestClient(server);
  await advanceTime();
  client.requests.length = 0;
  return { server, client };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('an update that arrives before its message leaves the bubble translated', async () => {
  const { client } = await setUp(0);

  client.socket.receive(
    'message:update',
    buildMessage({ revision: 2, translations: { es: 'Hola' } }),
  );
  client.socket.receive('message:new', buildMessage({ revision: 1 }));

  expect(client.getMessages()).toMatchObject([{ translations: { es: 'Hola' } }]);
});

test('a late transcript restores no words of a deleted message', async () => {
  const { server, client } = await setUp(1);
  const transcribed = server.changeMessage(conversationId, 1, { transcript: 'late words' });
  server.deleteMessage(conversationId, 1);

  client.socket.receive('message:update', transcribed);
  await advanceTime();

  expect(JSON.stringify([client.getMessages(), client.getConversation()])).not.toContain('late');
});

test('a revision gap requests the missed changes', async () => {
  const { server, client } = await setUp(1);
  server.onEvent = () => {};
  server.postMessage(conversationId);

  client.socket.receive('message:new', server.postMessage(conversationId));
  await advanceTime();

  expect(client.requests[0].query).toMatchObject({ afterRevision: 1 });
  expect(client.getMessages()).toEqual(server.getMessages(conversationId));
});

test('an event keeps the identity of the other messages', async () => {
  const { server, client } = await setUp(3);
  const before = client.getMessages();

  server.changeMessage(conversationId, 2, { reactions: { lucia: '👍' } });

  const isUnchanged = client.getMessages().map((message, index) => message === before[index]);
  expect(isUnchanged).toEqual([true, false, true]);
});

test('reading the newest page again keeps the identity of its messages', async () => {
  const { client } = await setUp(3);
  const before = client.getMessages();

  client.openTimeline();
  await advanceTime();

  expect(client.getMessages().every((message, index) => message === before[index])).toBe(true);
});

test('a deletion that arrives while its page loads is applied', async () => {
  const { server, client } = await setUp(100);
  client.openTimeline();
  await advanceTime();

  const loading = client.messages.loadPage(conversationId, 'latest', 'before');
  server.deleteMessage(conversationId, 10);
  await loading;
  await advanceTime();

  expect(client.getMessages()[9]).toMatchObject({ sequence: 10, text: null });
});

test('a closed conversation that is 1,000 messages behind loads only its newest page', async () => {
  const { server, client } = await setUp(1);
  client.services.network.setOnline(false);
  for (let index = 0; index < 1000; index += 1) server.postMessage(conversationId);

  client.services.network.setOnline(true);
  await advanceTime();

  expect(client.requests).toHaveLength(2);
  expect(client.getMessages()).toEqual(server.getMessages(conversationId).slice(-50));
});
