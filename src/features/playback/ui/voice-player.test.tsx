import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { createFakeAudioPlayer } from '@test/fake-audio-services';
import { renderWithProviders } from '@test/render';
import { createTestAccount } from '@test/test-account';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Profiler } from 'react';

import { MiniPlayer } from './mini-player';
import { PlaybackProvider } from './playback-provider';
import { VoicePlayer } from './voice-player';

const Stack = createNativeStackNavigator();
const location = { conversationId: 'conversation-1', sequence: 7 };
const buildTrack = (id) => ({
  id,
  title: 'Lucía',
  durationMs: 12_000,
  waveform: Array(64).fill(50),
  location,
  source: { kind: 'remote', audioUrl: '/audio' },
});

async function renderPlayers(trackIds) {
  const audioPlayer = createFakeAudioPlayer();
  const { account, socket } = createTestAccount({
    routes: { 'GET /audio': () => new ArrayBuffer(8) },
  });
  const onRender = jest.fn();
  const onOpen = jest.fn();
  const buildTree = (ids) => (
    <PlaybackProvider>
      {ids.map((id) => (
        <Profiler key={id} id={id} onRender={onRender}>
          <VoicePlayer track={buildTrack(id)} showsUnheard />
        </Profiler>
      ))}
      <Stack.Navigator>
        <Stack.Screen name="Tabs" component={MiniPlayer} />
        <Stack.Screen
          name="Conversation"
          listeners={({ route }) => ({ focus: () => onOpen(route.params) })}
        >
          {() => null}
        </Stack.Screen>
      </Stack.Navigator>
    </PlaybackProvider>
  );
  renderWithProviders(buildTree(trackIds), { account, services: { audioPlayer } });

  fireEvent.press((await screen.findAllByRole('button', { name: 'Play voice message' }))[0]);
  await waitFor(() => expect(audioPlayer.current).not.toBeNull());
  return {
    audioPlayer,
    socket,
    onRender,
    onOpen,
    showRows: (ids) => screen.rerender(buildTree(ids)),
  };
}

test('ticks render only the playing row, once a second', async () => {
  const { audioPlayer, onRender } = await renderPlayers(['a', 'b', 'c']);
  onRender.mockClear();

  for (let positionMs = 100; positionMs <= 2000; positionMs += 100) {
    act(() => audioPlayer.current.onProgress(positionMs));
  }

  expect(onRender.mock.calls.map(([id]) => id)).toEqual(['a', 'a']);
});

test('only the messages that were not played are marked', async () => {
  await renderPlayers(['a', 'b', 'c']);

  expect(screen.getAllByLabelText('Not played yet')).toHaveLength(2);
});

test('a message keeps playing when its row is scrolled away', async () => {
  const { audioPlayer, showRows } = await renderPlayers(['a', 'b']);

  showRows(['b']);

  expect(audioPlayer.current.uri).toBe('file:///cache/conversation-1.a.m4a');
});

test('the increment accessibility action skips five seconds', async () => {
  const { audioPlayer } = await renderPlayers(['a']);

  fireEvent(screen.getByRole('adjustable', { name: 'Playback position' }), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });

  await waitFor(() => expect(audioPlayer.current?.positionMs).toBe(5000));
});

test('the mini player opens the playing message', async () => {
  const { onOpen } = await renderPlayers(['a']);

  fireEvent.press(screen.getByRole('button', { name: 'Show the message from Lucía' }));

  expect(onOpen).toHaveBeenCalledWith(location);
});

test('a message stops when its sender deletes it', async () => {
  const { audioPlayer, socket } = await renderPlayers(['a']);

  act(() => socket.receive('message:deleted', { id: 'a' }));

  expect(audioPlayer.current).toBeNull();
});
