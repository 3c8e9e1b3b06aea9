import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildUser, CONVERSATION_ID, PEER_ID } from '@test/builders';
import { flushUpdates, renderConversation } from '@test/render-conversation';

jest.mock('expo-keep-awake');

const BLOCKED_ID = 'kenji';

async function receiveAngryMessage(fields = {}) {
  const { server } = await renderConversation([{ emotion: 'joy' }], {
    'GET /blocks': () => ({ items: [{ userId: BLOCKED_ID, user: buildUser({ id: BLOCKED_ID }) }] }),
  });
  act(() => void server.postMessage(CONVERSATION_ID, { emotion: 'anger', ...fields }));
  await flushUpdates();
}

test('the orb shows the emotion of a new message', async () => {
  await receiveAngryMessage();

  expect(screen.getByRole('img', { name: /^Mood.*Anger/ })).toBeOnTheScreen();
});

test('the orb skips the emotion of a blocked sender', async () => {
  await receiveAngryMessage({ senderId: BLOCKED_ID });

  expect(screen.getByRole('img', { name: /^Mood.*Joy/ })).toBeOnTheScreen();
});

test('the header shows that the other member is recording', async () => {
  const { socket } = await renderConversation([{}]);
  const event = { conversationId: CONVERSATION_ID, userId: PEER_ID, activity: 'recording' };

  act(() => socket.receive('conversation:activity', event));

  expect(screen.getByText('recording…')).toBeOnTheScreen();
});

test.each([
  [19, false],
  [20, true],
])('with %i read messages, the menu offers a summary: %s', async (messageCount, isOffered) => {
  await renderConversation(Array(messageCount).fill({}));

  fireEvent.press(screen.getByRole('button', { name: 'More' }));
  await flushUpdates();

  expect(screen.queryByText('Summarize recent messages') !== null).toBe(isOffered);
});
