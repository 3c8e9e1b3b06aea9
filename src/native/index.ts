import type { Services } from '@/shared/services';

import { createAudioPlayer } from './audio-player';
import { createCallAudio } from './call-audio';
import { createContacts } from './contacts';
import { createDataServices } from './data-services';
import { createFiles } from './files';
import { createMicrophone } from './microphone';
import { createPhotos } from './photos';
import { createScreenReader } from './screen-reader';
import { createSharing } from './sharing';
import { createSpeech } from './speech';
import { createSystemCalls } from './system-calls';
import { createWebRtc } from './webrtc';

export function createNativeServices(serverUrl: string): Services {
  return {
    ...createDataServices(serverUrl),
    audioPlayer: createAudioPlayer(),
    callAudio: createCallAudio(),
    contacts: createContacts(),
    files: createFiles(),
    microphone: createMicrophone(),
    photos: createPhotos(),
    screenReader: createScreenReader(),
    sharing: createSharing(),
    speech: createSpeech(),
    systemCalls: createSystemCalls(),
    webRtc: createWebRtc(),
  };
}
