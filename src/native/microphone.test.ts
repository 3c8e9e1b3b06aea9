import { AudioModule, getRecordingPermissionsAsync, setAudioModeAsync } from 'expo-audio';

import { createMicrophone } from './microphone';

jest.mock('expo-audio', () => ({
  AudioModule: { AudioStream: jest.fn() },
  getRecordingPermissionsAsync: jest.fn(),
  setAudioModeAsync: jest.fn(),
}));

const PLAYBACK_MODE = expect.objectContaining({ allowsRecording: false, playsInSilentMode: true });

function createStream() {
  jest.clearAllMocks();
  const stream = {
    start: jest.fn(),
    stop: jest.fn(),
    release: jest.fn(),
    addListener: jest.fn(() => ({ remove: jest.fn() })),
  };
  AudioModule.AudioStream.mockReturnValue(stream);
  return stream;
}

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('maps the permission %j to %s', async (response, expectedPermission) => {
  getRecordingPermissionsAsync.mockResolvedValue(response);

  expect(await createMicrophone().getPermission()).toBe(expectedPermission);
});

test("delivers float samples with the buffer's own sample rate", async () => {
  const stream = createStream();
  const onBuffer = jest.fn();
  await createMicrophone().start(onBuffer);
  const samples = Float32Array.of(0.5, -0.25);

  const [, emitBuffer] = stream.addListener.mock.calls[0];
  emitBuffer({ data: samples.buffer, sampleRate: 44_100, channels: 1 });

  expect(onBuffer).toHaveBeenCalledWith({ samples, sampleRate: 44_100 });
});

test('stopping ends the stream and restores the playback mode', async () => {
  const stream = createStream();
  const capture = await createMicrophone().start(jest.fn());

  await capture.stop();

  expect(stream.stop).toHaveBeenCalled();
  expect(setAudioModeAsync).toHaveBeenCalledWith(PLAYBACK_MODE);
});

test('a failed start restores the playback mode', async () => {
  createStream().start.mockRejectedValue(new Error('Held by another app'));

  await expect(createMicrophone().start(jest.fn())).rejects.toThrow('Held by another app');

  expect(setAudioModeAsync).toHaveBeenCalledWith(PLAYBACK_MODE);
});
