import { CONVERSATION_ID } from '@test/builders';
import { flushUpdates, renderConversation, showRows } from '@test/render-conversation';
import { act, screen } from '@testing-library/react-native';

jest.mock('expo-keep-awake');

/** The list stops looking for a row that is not loaded after about a second. */
const SCROLL_TIMEOUT_MS = 2000;

/** Opens the conversation offline, shows its newest message, and returns the read receipts. */
async function readOffline(unreadCount) {
  const { socket, services } = await renderConversation([{}], {}, async ({ server, services }) => {
    act(() => {
      for (let index = 0; index < unreadCount; index += 1) server.postMessage(CONVERSATION_ID);
    });
    await flushUpdates();
    act(() => services.network.setOnline(false));
  });
  expect(screen.getByText(`Message ${unreadCount + 1}`)).toBeOnTheScreen();
  await showRows(unreadCount + 1);
  for (let elapsedMs = 0; elapsedMs < SCROLL_TIMEOUT_MS; elapsedMs += 80) await flushUpdates();

  act(() => services.network.setOnline(true));
  await flushUpdates();
  return socket.sentEvents.filter(({ event }) => event === 'conversation:read');
}

test('messages before the cached page stay unread', async () => {
  expect(await readOffline(60)).toEqual([]);
});
