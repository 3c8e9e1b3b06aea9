import { CONVERSATION_ID } from '@test/builders';
import { flushUpdates, renderConversation } from '@test/render-conversation';
import { act, fireEvent, screen } from '@testing-library/react-native';

jest.mock('expo-keep-awake');

const VOICE = { kind: 'voice', text: null, audioUrl: '/audio', durationMs: 9000, waveform: [50] };

async function playMessage() {
  const context = await renderConversation([VOICE], { 'GET /audio': () => new ArrayBuffer(8) });
  fireEvent.press(screen.getByRole('button', { name: 'Play voice message' }));
  await flushUpdates();
  expect(context.audioPlayer.current).not.toBeNull();
  return context;
}

test('a message stops when the listener is removed from its conversation', async () => {
  const { server, audioPlayer } = await playMessage();

  act(() => server.setMembership(CONVERSATION_ID, false));

  expect(audioPlayer.current).toBeNull();
  await flushUpdates();
});

test('a message stops when a catch-up reveals the removal', async () => {
  const { server, services, audioPlayer } = await playMessage();
  act(() => services.network.setOnline(false));
  server.onEvent = () => undefined;
  server.setMembership(CONVERSATION_ID, false);

  act(() => services.network.setOnline(true));
  await screen.findByText("This conversation isn't available");

  expect(audioPlayer.current).toBeNull();
});

test("a removal erases the conversation's cached audio", async () => {
  const { server, account, files } = await playMessage();
  const directory = files.openDirectory(account.accountId, 'cache');
  expect(await directory.list()).toHaveLength(1);

  act(() => server.setMembership(CONVERSATION_ID, false));
  await flushUpdates();

  expect(await directory.list()).toEqual([]);
});

test.each([
  { conversationId: CONVERSATION_ID, isMember: true },
  { conversationId: 'another-conversation', isMember: false },
])('a message keeps playing after the membership event %j', async (event) => {
  const { socket, audioPlayer } = await playMessage();

  act(() => socket.receive('membership:changed', event));
  await flushUpdates();

  expect(audioPlayer.current).not.toBeNull();
});
