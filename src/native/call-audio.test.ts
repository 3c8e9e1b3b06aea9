import InCallManager from 'react-native-incall-manager';

import { setPlaybackMode } from './audio-session';
import { createCallAudio } from './call-audio';

jest.mock('react-native-incall-manager', () => ({
  start: jest.fn(),
  stop: jest.fn(),
  setForceSpeakerphoneOn: jest.fn(),
}));
jest.mock('./audio-session', () => ({ setPlaybackMode: jest.fn(async () => undefined) }));

test.each([
  { video: false, isOn: false, forcedSpeaker: null },
  { video: false, isOn: true, forcedSpeaker: true },
  { video: true, isOn: true, forcedSpeaker: null },
  { video: true, isOn: false, forcedSpeaker: false },
])('forces a route only against the default: %j', ({ video, isOn, forcedSpeaker }) => {
  const callAudio = createCallAudio();
  callAudio.start({ video });

  callAudio.setSpeaker(isOn);

  expect(InCallManager.setForceSpeakerphoneOn).toHaveBeenLastCalledWith(forcedSpeaker);
});

test('returns to playback mode after a call', () => {
  createCallAudio().stop();

  expect(setPlaybackMode).toHaveBeenCalled();
});
