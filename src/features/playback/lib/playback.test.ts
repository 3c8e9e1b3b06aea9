import {
  createFakeAudioPlayer,
  createFakeFiles,
  createFakeSpeech,
} from '@test/fake-audio-services';
import { createMemoryDataServices } from '@test/memory-data-services';

import { ApiError } from '@/shared/api';

import { AudioCache } from './audio-cache';
import { Playback, PlaybackSuspendedError } from './playback';

const buildTrack = (id) => ({
  id,
  title: 'Lucía',
  durationMs: 12_000,
  source: { kind: 'remote', audioUrl: `/messages/${id}/audio` },
});
const trackA = buildTrack('a');
const trackB = buildTrack('b');
const speechTrack = {
  id: 'speech',
  title: 'Lucía',
  source: { kind: 'speech', text: 'Vou chegar atrasada ao jantar', language: 'pt' },
};

const flushPromises = () => new Promise(setImmediate);

function createPlayback({
  storage = createMemoryDataServices().storage.openStore('account'),
  files = createFakeFiles(),
  download = jest.fn(async () => new Uint8Array(10)),
} = {}) {
  const audioPlayer = createFakeAudioPlayer();
  const speech = createFakeSpeech();
  const cache = new AudioCache({ accountId: 'mira', files, download });
  const playback = new Playback({ audioPlayer, speech, cache, storage });
  const errors = [];
  playback.onError((error) => errors.push(error));

  async function playUntil(track, positionMs, getNextTrack = undefined) {
    playback.play(track, getNextTrack);
    await flushPromises();
    audioPlayer.current.onProgress(positionMs);
  }
  return { playback, audioPlayer, speech, storage, files, download, errors, playUntil };
}

test('playing a second message pauses the first at its position', async () => {
  const { playback, audioPlayer, playUntil } = createPlayback();
  await playUntil(trackA, 4000);

  await playUntil(trackB, 100);

  expect(audioPlayer.current.uri).toBe('file:///cache/b.m4a');
  expect(playback.getPositionMs('a')).toBe(4000);
});

test('a paused message resumes at its position, offline and after a restart', async () => {
  const { playback, storage, files, playUntil } = createPlayback();
  await playUntil(trackA, 4000);
  playback.pause();
  const download = jest.fn().mockRejectedValue(new ApiError('offline'));
  const restarted = createPlayback({ storage, files, download });

  restarted.playback.play(trackA);
  await flushPromises();

  expect(restarted.audioPlayer.current.positionMs).toBe(4000);
});

test('a finished message is heard and starts from the beginning next time', async () => {
  const { playback, audioPlayer, playUntil } = createPlayback();
  await playUntil(trackA, 11_900);

  audioPlayer.current.onEnd('finished');

  expect([playback.isHeard('a'), playback.getPositionMs('a')]).toEqual([true, 0]);
});

test('the next message plays when one finishes', async () => {
  const { playback, audioPlayer, playUntil } = createPlayback();
  await playUntil(trackA, 11_900, (id) => (id === 'a' ? trackB : null));

  audioPlayer.current.onEnd('finished');
  await flushPromises();

  expect(playback.getStatus('b')).toBe('playing');
});

test('auto-play continues after a pause and resume in the mini player', async () => {
  const { playback, audioPlayer, playUntil } = createPlayback();
  await playUntil(trackA, 1000, () => trackB);
  playback.toggle(trackA);
  playback.toggle(trackA);
  await flushPromises();

  audioPlayer.current.onEnd('finished');

  expect(playback.getTrack()).toBe(trackB);
});

test('other apps get the audio session back after the last message', async () => {
  const { audioPlayer, playUntil } = createPlayback();
  await playUntil(trackA, 11_900);

  audioPlayer.current.onEnd('finished');

  expect(audioPlayer.releaseCount).toBe(1);
});

test('a system interruption pauses at the position', async () => {
  const { playback, audioPlayer, playUntil } = createPlayback();
  await playUntil(trackA, 4000);

  audioPlayer.current.onEnd('interrupted');

  expect([playback.getStatus('a'), playback.getPositionMs('a')]).toEqual(['paused', 4000]);
});

test('the speed cycles through 1.5, 2 and 1 while playing', async () => {
  const { playback, audioPlayer, playUntil } = createPlayback();
  await playUntil(trackA, 0);

  const rates = [1, 2, 3].map(() => {
    playback.cycleRate();
    return audioPlayer.current.rate;
  });

  expect(rates).toEqual([1.5, 2, 1]);
});

test('seeking while playing continues from the new position', async () => {
  const { playback, audioPlayer, playUntil } = createPlayback();
  await playUntil(trackA, 1000);

  playback.seek(trackA, 9000);
  await flushPromises();

  expect(audioPlayer.current.positionMs).toBe(9000);
});

test('seeking while paused stays paused', async () => {
  const { playback, audioPlayer, playUntil } = createPlayback();
  await playUntil(trackA, 1000);
  playback.pause();

  playback.seek(trackA, 9000);
  await flushPromises();

  expect([audioPlayer.current, playback.getPositionMs('a')]).toEqual([null, 9000]);
});

test('a download in progress does not play after another message was chosen', async () => {
  const { playback, audioPlayer } = createPlayback();
  playback.play(trackA);

  playback.play(speechTrack);
  await flushPromises();

  expect(audioPlayer.current).toBeNull();
});

test('a failed download reports its error and leaves the message unheard', async () => {
  const error = new ApiError('offline');
  const { playback, errors } = createPlayback({ download: jest.fn().mockRejectedValue(error) });

  playback.play(trackA);
  await flushPromises();

  expect(errors).toEqual([error]);
  expect([playback.getStatus('a'), playback.isHeard('a')]).toEqual(['idle', false]);
});

test('a file that the player cannot decode is downloaded again', async () => {
  const { audioPlayer, download, playUntil } = createPlayback();
  await playUntil(trackA, 0);
  audioPlayer.current.onEnd('failed');
  await flushPromises();

  await playUntil(trackA, 0);

  expect(download).toHaveBeenCalledTimes(2);
});

test('a deleted message stops and leaves the cache', async () => {
  const { playback, audioPlayer, files, playUntil } = createPlayback();
  await playUntil(trackA, 1000);

  playback.removeTrack('a');
  await flushPromises();

  expect(audioPlayer.current).toBeNull();
  expect(await files.openDirectory('mira', 'cache').list()).toEqual([]);
});

test('speech pauses the playing message', async () => {
  const { playback, audioPlayer, speech, playUntil } = createPlayback();
  await playUntil(trackB, 3000);

  playback.play(speechTrack);

  expect([audioPlayer.current, playback.getPositionMs('b')]).toEqual([null, 3000]);
  expect(speech.current).toMatchObject({ text: 'Vou chegar atrasada ao jantar', language: 'pt' });
});

test('paused speech resumes at the word that was being spoken', () => {
  const { playback, speech } = createPlayback();
  playback.play(speechTrack);
  speech.current.onWord(11);
  playback.pause();

  playback.play(speechTrack);

  expect(speech.current.text).toBe('atrasada ao jantar');
});

test('nothing plays while playback is suspended', () => {
  const { playback, speech, errors } = createPlayback();
  playback.suspend();

  playback.play(speechTrack);

  expect(speech.current).toBeNull();
  expect(errors).toEqual([expect.any(PlaybackSuspendedError)]);
});

test('suspending leaves the audio session to the caller', async () => {
  const { playback, audioPlayer, playUntil } = createPlayback();
  await playUntil(trackA, 1000);

  playback.suspend();

  expect([audioPlayer.current, audioPlayer.releaseCount]).toEqual([null, 0]);
});
