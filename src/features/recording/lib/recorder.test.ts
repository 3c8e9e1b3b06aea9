import { createFakeFiles, createFakeMicrophone } from '@test/fake-audio-services';
import { createMemoryDataServices } from '@test/memory-data-services';
import { measureFrequency, trimEdges } from '@test/signals';

import { BUFFER_TIMEOUT_MS, Recorder } from './recorder';
import { decodePcm, WAV_HEADER_LENGTH } from './signal/pcm';
import { VoiceDrafts } from './voice-drafts';

const target = { conversationId: 'x', parent: null, filter: 'none' };
const sendOptions = { filter: 'none', language: 'en' };

beforeEach(() => jest.useFakeTimers({ advanceTimers: true }));
afterEach(() => jest.useRealTimers());

const flushPromises = () => jest.advanceTimersByTimeAsync(0);

function createRecorder({
  files = createFakeFiles(),
  storage = createMemoryDataServices().storage.openStore('account'),
} = {}) {
  const microphone = createFakeMicrophone();
  const outboxDirectory = files.openDirectory('mira', 'outbox');
  const draftDirectory = files.openDirectory('mira', 'drafts');
  const sentVoices = [];
  const playback = {
    suspensionCount: 0,
    isSuspended: () => playback.suspensionCount > 0,
    suspend() {
      playback.suspensionCount += 1;
      return () => (playback.suspensionCount -= 1);
    },
  };
  const recorder = new Recorder({
    microphone,
    playback,
    outboxDirectory,
    drafts: new VoiceDrafts(storage, draftDirectory),
    sendVoice: (voice) => sentVoices.push(voice),
    createId: createMemoryDataServices().createId,
  });

  async function record(seconds, fields = {}) {
    await recorder.start({ ...target, ...fields });
    microphone.emitTone(seconds);
  }
  const restart = () => createRecorder({ files, storage });
  const getNotice = () => recorder.state.getState().notice;
  return {
    ...{ recorder, microphone, playback, outboxDirectory, draftDirectory, sentVoices },
    ...{ record, restart, getNotice },
  };
}

test('a released recording goes to the outbox with its conversation and reply parent', async () => {
  const { recorder, record, sentVoices } = createRecorder();
  const parent = { id: 'message-3', sequence: 3 };
  await record(5, { parent, filter: 'robot' });

  await recorder.send('x', { filter: 'robot', language: 'es' });

  expect(sentVoices).toMatchObject([
    { conversationId: 'x', parent, filter: 'robot', language: 'es', durationMs: 5000 },
  ]);
});

test('a sent recording leaves no draft', async () => {
  const { recorder, record, restart, draftDirectory } = createRecorder();
  await record(2);

  await recorder.send('x', sendOptions);

  expect(restart().recorder.drafts.get('x')).toBeNull();
  expect(await draftDirectory.list()).toEqual([]);
});

test('a double tap on Send sends one message', async () => {
  const { recorder, record, sentVoices } = createRecorder();
  await record(2);

  await Promise.all([recorder.send('x', sendOptions), recorder.send('x', sendOptions)]);

  expect(sentVoices).toHaveLength(1);
});

test('a recording under one second is discarded with a hint', async () => {
  const { recorder, record, sentVoices, getNotice, draftDirectory } = createRecorder();
  await record(0.9);

  await recorder.send('x', sendOptions);

  expect([sentVoices, await draftDirectory.list(), getNotice()]).toEqual([[], [], 'tooShort']);
});

test('a recording stops into a draft at 180 s', async () => {
  const { recorder, record, getNotice } = createRecorder();

  await record(181);

  expect([recorder.drafts.get('x').durationMs, getNotice()]).toEqual([180_000, 'limitReached']);
}, 60_000);

test('a recording becomes a draft when a call takes the microphone', async () => {
  const { recorder, record, getNotice } = createRecorder();
  await record(12);

  jest.advanceTimersByTime(BUFFER_TIMEOUT_MS);

  expect([recorder.drafts.get('x').durationMs, getNotice()]).toEqual([12_000, 'interrupted']);
});

test('a recording survives the app being killed', async () => {
  const { record, restart } = createRecorder();
  await record(12.5);
  const { recorder, sentVoices } = restart();

  await recorder.send('x', sendOptions);

  expect(sentVoices).toMatchObject([{ durationMs: 12_500 }]);
});

test('a draft is sent with a filter chosen after it was recorded', async () => {
  const { recorder, record, sentVoices, outboxDirectory } = createRecorder();
  await record(2, { filter: 'deep' });
  recorder.stop();

  await recorder.send('x', { ...sendOptions, filter: 'chipmunk' });

  const wav = await outboxDirectory.read(sentVoices[0].fileName);
  const samples = trimEdges(decodePcm(wav.subarray(WAV_HEADER_LENGTH)));
  expect(measureFrequency(samples) / 200).toBeCloseTo(Math.SQRT2, 1);
});

test('a new recording never replaces a draft', async () => {
  const { recorder, record } = createRecorder();
  await record(3);
  recorder.stop();

  await record(1);

  expect(recorder.drafts.get('x').durationMs).toBe(3000);
});

test('a draft is kept when the outbox file cannot be written', async () => {
  const { recorder, record, outboxDirectory, getNotice } = createRecorder();
  jest.spyOn(outboxDirectory, 'write').mockRejectedValue(new Error('No space left on device'));
  await record(2);

  await recorder.send('x', sendOptions);

  expect([recorder.drafts.get('x').durationMs, getNotice()]).toEqual([2000, 'saveFailed']);
});

test('allowing the microphone at the first press records nothing until the next press', async () => {
  const { recorder, microphone } = createRecorder();
  microphone.permission = 'undetermined';

  await recorder.start(target);

  expect([microphone.permission, microphone.isCapturing()]).toEqual(['granted', false]);
});

test('the refusal notice clears once the microphone is allowed in the settings', async () => {
  const { recorder, microphone, getNotice } = createRecorder();
  microphone.permission = 'denied';
  await recorder.start(target);
  expect(getNotice()).toBe('permissionDenied');

  microphone.permission = 'granted';
  await recorder.refreshPermission();

  expect(getNotice()).toBeNull();
});

test('a release before the microphone opens closes it again', async () => {
  const { recorder, microphone } = createRecorder();
  const stop = jest.fn(async () => undefined);
  microphone.start = () => new Promise((resolve) => setTimeout(() => resolve({ stop }), 500));
  void recorder.start(target);
  await flushPromises();

  await recorder.send('x', sendOptions);
  await jest.advanceTimersByTimeAsync(500);

  expect(stop).toHaveBeenCalledTimes(1);
});

test('a microphone that fails to open is reported, and playback is allowed again', async () => {
  const { recorder, microphone, playback, getNotice } = createRecorder();
  microphone.start = jest.fn().mockRejectedValue(new Error('Held by another app'));

  await recorder.start(target);
  await flushPromises();

  expect([getNotice(), playback.isSuspended()]).toEqual(['microphoneUnavailable', false]);
});

test('nothing records during a call', async () => {
  const { recorder, microphone, playback, getNotice } = createRecorder();
  playback.suspend();

  await recorder.start(target);

  expect([microphone.isCapturing(), getNotice()]).toEqual([false, 'microphoneUnavailable']);
});

test('playback is suspended while recording', async () => {
  const { record, playback } = createRecorder();

  await record(1);

  expect(playback.isSuspended()).toBe(true);
});

test.each([
  ['send', (recorder) => recorder.send('x', sendOptions)],
  ['stop', (recorder) => recorder.stop()],
  ['discard', (recorder) => recorder.discard('x')],
  ['interrupt', (recorder) => recorder.interrupt()],
  ['a buffer timeout', () => jest.advanceTimersByTime(BUFFER_TIMEOUT_MS)],
])('%s closes the microphone and allows playback', async (_name, endRecording) => {
  const { recorder, record, microphone, playback } = createRecorder();
  await record(2);

  await endRecording(recorder);
  await flushPromises();

  expect([microphone.isCapturing(), playback.isSuspended()]).toEqual([false, false]);
});
