import {
  buildConversation,
  buildMessage,
  buildProfile,
  buildUser,
  CONVERSATION_ID,
  OWN_ID,
  PEER_ID,
} from '@test/builders';
import { createTestAccount } from '@test/test-account';

import { BANNER_DURATION_MS, BannerController } from './banner-controller';
import { getMessageTopic } from './topic';

const CONVERSATION_ROUTE = { name: 'Conversation', params: { conversationId: CONVERSATION_ID } };

const buildCall = (fields) => ({
  id: 'call-1',
  conversationId: CONVERSATION_ID,
  startedBy: PEER_ID,
  state: 'missed',
  video: false,
  respondedIds: [PEER_ID],
  ...fields,
});

const buildFriendEvent = (relation, actorId = PEER_ID) => ({
  actorId,
  person: { ...buildUser(), relation, friendshipId: 'friendship-1', conversationId: null },
});

const EVENTS = {
  message: ['message:new', buildMessage()],
  missed_call: ['call:state', buildCall()],
  friend_request: ['friend:request', buildFriendEvent('incoming')],
  friend_accepted: ['friend:request', buildFriendEvent('friends')],
  edition: ['edition:new', { editionId: 'edition-1' }],
};

function startController({ profile, blockedIds, conversation = buildConversation(), route } = {}) {
  const { account, socket, services } = createTestAccount();
  const navigation = { route };
  const controller = new BannerController(account, {
    getConversation: async () => conversation,
    getRoute: () => navigation.route,
  });
  controller.setPreferences({ profile: buildProfile(profile), blockedIds: new Set(blockedIds) });
  controller.start();

  /** Returns the topic that is shown after the event. */
  async function receiveEvent(name, payload) {
    socket.receive(name, payload);
    await jest.advanceTimersByTimeAsync(0);
    return controller.current.getState();
  }
  return { controller, receiveEvent, navigation, services };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each(Object.keys(EVENTS))('a %s event shows a banner', async (kind) => {
  expect(await startController().receiveEvent(...EVENTS[kind])).toMatchObject({ kind });
});

test.each([
  ['message', 'notifyMessages'],
  ['missed_call', 'notifyCalls'],
  ['friend_request', 'notifyFriendRequests'],
  ['friend_accepted', 'notifyFriendRequests'],
  ['edition', 'notifyEditions'],
])('a %s follows the %s toggle', async (kind, toggle) => {
  const { receiveEvent } = startController({ profile: { [toggle]: false } });

  expect(await receiveEvent(...EVENTS[kind])).toBeNull();
});

describe.each(['message', 'missed_call'])('a %s shows no banner', (kind) => {
  test.each([
    ['in a muted conversation', { conversation: buildConversation({ muted: true }) }],
    ['after removal from the conversation', { conversation: null }],
    ['from a blocked user', { blockedIds: [PEER_ID] }],
    ['while its conversation is on screen', { route: CONVERSATION_ROUTE }],
  ])('%s', async (_, options) => {
    expect(await startController(options).receiveEvent(...EVENTS[kind])).toBeNull();
  });
});

test.each([
  ['an own message', 'message:new', buildMessage({ senderId: OWN_ID })],
  ['a system message', 'message:new', buildMessage({ kind: 'system' })],
  ['a declined call', 'call:state', buildCall({ respondedIds: [PEER_ID, OWN_ID] })],
  ['a ringing call', 'call:state', buildCall({ state: 'ringing' })],
  ['an own acceptance', 'friend:request', buildFriendEvent('friends', OWN_ID)],
])('%s shows no banner', async (_, name, payload) => {
  expect(await startController().receiveEvent(name, payload)).toBeNull();
});

test('a message that was read on another device shows no banner', async () => {
  const conversation = buildConversation({ lastReadSequence: 1 });

  expect(await startController({ conversation }).receiveEvent(...EVENTS.message)).toBeNull();
});

test('a message shows a banner while another conversation is on screen', async () => {
  const route = { name: 'Conversation', params: { conversationId: 'other' } };

  expect(await startController({ route }).receiveEvent(...EVENTS.message)).not.toBeNull();
});

test('no banner is shown in the background', async () => {
  const { receiveEvent, services } = startController();
  services.appState.setForeground(false);

  expect(await receiveEvent(...EVENTS.message)).toBeNull();
});

test('the push of a message that was on screen shows no banner later', async () => {
  const { controller, receiveEvent, navigation } = startController({ route: CONVERSATION_ROUTE });
  await receiveEvent(...EVENTS.message);
  navigation.route = { name: 'Chats' };

  await controller.offer(getMessageTopic(buildMessage()));

  expect(controller.current.getState()).toBeNull();
});

test('a newer banner replaces the current one, with its own timeout', async () => {
  const { controller, receiveEvent } = startController();
  await receiveEvent(...EVENTS.message);
  jest.advanceTimersByTime(BANNER_DURATION_MS - 1);

  await receiveEvent(...EVENTS.edition);
  jest.advanceTimersByTime(BANNER_DURATION_MS - 1);

  expect(controller.current.getState()).toMatchObject({ kind: 'edition' });
});

test('a banner is dismissed after its timeout', async () => {
  const { controller, receiveEvent } = startController();
  await receiveEvent(...EVENTS.message);

  jest.advanceTimersByTime(BANNER_DURATION_MS);

  expect(controller.current.getState()).toBeNull();
});

test('cancelling a friend request dismisses its banner', async () => {
  const { receiveEvent } = startController();
  await receiveEvent(...EVENTS.friend_request);

  expect(await receiveEvent('friend:request', buildFriendEvent('none'))).toBeNull();
});
