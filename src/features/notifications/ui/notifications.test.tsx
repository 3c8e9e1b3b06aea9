import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { buildMessage, CONVERSATION_ID, PEER_ID } from '@test/builders';
import {
  applyChange,
  buildPush,
  createScriptedPush,
  queryBanner,
  renderNotifications,
} from '@test/render-notifications';

import { getMessageTopic } from '../lib/topic';

const EDITION_TOPIC = { kind: 'edition', editionId: 'edition-1' };
const FRIEND_FIELDS = { friendshipId: 'friendship-1', senderId: PEER_ID };
const CALL_FIELDS = { conversationId: CONVERSATION_ID, callId: 'call-1', senderId: PEER_ID };
const CONVERSATION_SCREEN = `Conversation ${CONVERSATION_ID}`;

async function showMessage(fields, options) {
  const context = await renderNotifications(options);
  let message;
  await applyChange(() => (message = context.server.postMessage(CONVERSATION_ID, fields)));
  const updateMessage = (name, changes) =>
    applyChange(() => context.socket.receive(name, { ...message, revision: 2, ...changes }));
  return { ...context, message, updateMessage };
}

test('a banner is announced to screen readers', async () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');

  await showMessage({ text: 'Hello' });

  expect(announce).toHaveBeenCalledWith('Notification. Lucía Ortega: Hello');
});

test('a banner shows the translation when it arrives', async () => {
  const { updateMessage } = await showMessage({ text: 'Hola', sourceLanguage: 'es' });

  await updateMessage('message:update', { translations: { en: 'Hello' } });

  expect(queryBanner()).toHaveTextContent(/Hello$/);
});

test('deleting the message removes its banner', async () => {
  const { updateMessage } = await showMessage({ text: 'Hello' });

  await updateMessage('message:deleted', { text: null, deletedAt: '2027-01-04T10:00:00Z' });

  expect(queryBanner()).toBeNull();
});

test('a push does not repeat a dismissed banner', async () => {
  const push = createScriptedPush('token');
  const { message } = await showMessage({ text: 'Hello' }, { push });
  await applyChange(() => fireEvent.press(screen.getByLabelText('Dismiss notification')));

  await applyChange(() => push.receive(buildPush(getMessageTopic(message))));

  expect(queryBanner()).toBeNull();
});

test('opening the conversation dismisses its banner', async () => {
  const push = createScriptedPush('token');
  const { message } = await showMessage({ text: 'Hello' }, { push });

  await applyChange(() => push.tap(buildPush(getMessageTopic(message))));

  expect(queryBanner()).toBeNull();
});

test.each([
  [getMessageTopic(buildMessage()), CONVERSATION_SCREEN],
  [{ kind: 'missed_call', ...CALL_FIELDS }, CONVERSATION_SCREEN],
  [{ kind: 'friend_request', ...FRIEND_FIELDS, conversationId: null }, 'FriendRequests'],
  [{ kind: 'friend_accepted', ...FRIEND_FIELDS, conversationId: 'new' }, 'Conversation new'],
  [EDITION_TOPIC, 'EditionViewer edition-1'],
])('a tap on a $kind push that launches the app opens its screen', async (topic, expected) => {
  const push = createScriptedPush('token');
  push.tap(buildPush(topic));

  await renderNotifications({ push });

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('a push for another account is ignored', async () => {
  const push = createScriptedPush('token');
  await renderNotifications({ push });

  await applyChange(() => push.receive(buildPush(EDITION_TOPIC, 'other-account')));

  expect(queryBanner()).toBeNull();
});

test('a pushed ring goes to the call controller and shows no banner', async () => {
  const push = createScriptedPush('token');
  const { requests } = await renderNotifications({ push });
  requests.length = 0;

  await applyChange(() => push.receive(buildPush({ kind: 'call', ...CALL_FIELDS })));

  expect(requests.map(({ route }) => route)).toEqual(['/calls']);
  expect(queryBanner()).toBeNull();
});
