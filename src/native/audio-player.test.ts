import { createAudioPlayer as createExpoPlayer } from 'expo-audio';

import { createAudioPlayer } from './audio-player';

jest.mock('expo-audio', () => ({
  createAudioPlayer: jest.fn(),
  setAudioModeAsync: jest.fn(),
  setIsAudioActiveAsync: jest.fn(),
}));

const LOADED = { isLoaded: true, duration: 12, currentTime: 0, timeControlStatus: 'paused' };
const PLAYING = { ...LOADED, playing: true, currentTime: 4, timeControlStatus: 'playing' };

const flushPromises = () => new Promise(setImmediate);

function startSound({ positionMs = 0, currentStatus = LOADED } = {}) {
  const player = {
    currentStatus,
    addListener: jest.fn(() => ({ remove: jest.fn() })),
    ...Object.fromEntries(
      ['play', 'pause', 'seekTo', 'setPlaybackRate', 'remove', 'release'].map((name) => [
        name,
        jest.fn(),
      ]),
    ),
  };
  createExpoPlayer.mockReturnValue(player);
  const callbacks = { onProgress: jest.fn(), onEnd: jest.fn() };
  const sound = createAudioPlayer().play({
    uri: 'file:///a.m4a',
    positionMs,
    rate: 1,
    ...callbacks,
  });
  return { player, sound, ...callbacks, emitStatus: player.addListener.mock.calls[0][1] };
}

test('waits for the file to load, then seeks exactly and plays', async () => {
  const { player, emitStatus } = startSound({ positionMs: 4500, currentStatus: {} });
  await flushPromises();
  expect(player.play).not.toHaveBeenCalled();

  emitStatus(LOADED);
  await flushPromises();

  expect(player.seekTo).toHaveBeenCalledWith(4.5, 0, 0);
  expect(player.play).toHaveBeenCalledTimes(1);
});

test('a sound stopped while it starts never plays', async () => {
  const { player, sound } = startSound();

  sound.stop();
  await flushPromises();

  expect(player.play).not.toHaveBeenCalled();
  expect(player.release).toHaveBeenCalled();
});

test('reports the position in milliseconds', () => {
  const { emitStatus, onProgress } = startSound();

  emitStatus(PLAYING);

  expect(onProgress).toHaveBeenCalledWith(4000);
});

test.each([
  ['interrupted', [{ ...LOADED, currentTime: 4 }]],
  ['failed', [{ ...LOADED, error: 'Cannot decode' }]],
  [
    'finished',
    [
      { ...LOADED, currentTime: 12 },
      { ...LOADED, currentTime: 12, didJustFinish: true },
    ],
  ],
])('ends once as %s', (expectedReason, statuses) => {
  const { emitStatus, onEnd } = startSound();

  [PLAYING, ...statuses].forEach((status) => emitStatus(status));

  expect(onEnd.mock.calls).toEqual([[expectedReason]]);
});
