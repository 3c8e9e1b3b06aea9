import { setAudioModeAsync } from 'expo-audio';
import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import { createSpeech } from './speech';

jest.mock('expo-audio', () => ({ setAudioModeAsync: jest.fn(), setIsAudioActiveAsync: jest.fn() }));
jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn(), maxSpeechInputLength: 4000 }));

const flushPromises = () => new Promise(setImmediate);
const getLastOptions = () => Speech.speak.mock.lastCall[1];

function startSpeech(text) {
  jest.clearAllMocks();
  const onEnd = jest.fn();
  const sound = createSpeech().speak({ text, language: 'pt', rate: 1, onWord: jest.fn(), onEnd });
  return { sound, onEnd };
}

test('speaks in the given language, also with the silent switch on', async () => {
  startSpeech('Bom dia');
  await flushPromises();

  expect(setAudioModeAsync.mock.lastCall[0].playsInSilentMode).toBe(true);
  expect(Speech.speak.mock.lastCall).toMatchObject(['Bom dia', { language: 'pt', rate: 1 }]);
});

test("speaks a text over the engine's limit in parts", async () => {
  const text = 'olá '.repeat(1200);
  const { onEnd } = startSpeech(text);
  await flushPromises();

  getLastOptions().onDone();
  getLastOptions().onDone();

  expect(Speech.speak.mock.calls.map(([part]) => part.length)).toEqual([3999, 801]);
  expect(onEnd.mock.calls).toEqual([['finished']]);
});

test('speech that is stopped before it starts stays silent', async () => {
  startSpeech('Bom dia').sound.stop();
  await flushPromises();

  expect(Speech.speak).not.toHaveBeenCalled();
});

test('the late event of a stopped utterance is ignored', async () => {
  const { sound, onEnd } = startSpeech('Bom dia');
  await flushPromises();

  sound.stop();
  getLastOptions().onStopped();

  expect(onEnd).not.toHaveBeenCalled();
});

test('Android stops an utterance again if its engine starts it after the stop', async () => {
  const { sound } = startSpeech('Bom dia');
  await flushPromises();
  sound.stop();

  getLastOptions().onStart();

  expect(Speech.stop).toHaveBeenCalledTimes(Platform.OS === 'android' ? 2 : 1);
});
