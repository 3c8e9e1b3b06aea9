import type { Services } from '@/shared/services';

import {
  createFakeAudioPlayer,
  createFakeFiles,
  createFakeMicrophone,
  createFakeSpeech,
} from './fake-audio-services';
import { createFakeCallAudio, createFakeSystemCalls, createFakeWebRtc } from './fake-call-services';
import { createFakeContacts } from './fake-contacts';
import { createMemoryDataServices } from './memory-data-services';

export function createTestServices(overrides: Partial<Services> = {}): Services {
  return {
    ...createMemoryDataServices(),
    audioPlayer: createFakeAudioPlayer(),
    callAudio: createFakeCallAudio(),
    contacts: createFakeContacts(),
    files: createFakeFiles(),
    microphone: createFakeMicrophone(),
    photos: { pickSquarePhoto: async () => null },
    screenReader: { focusView: () => undefined },
    sharing: { shareDownload: async () => undefined },
    speech: createFakeSpeech(),
    systemCalls: createFakeSystemCalls(),
    webRtc: createFakeWebRtc(),
    ...overrides,
  };
}
