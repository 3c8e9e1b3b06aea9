import type { Services } from '@/shared/services';

import { createBrowserAudioPlayer } from './audio-player';
import { createBrowserCallAudio, createBrowserSystemCalls } from './call-devices';
import { createBrowserContacts } from './contacts';
import { createBrowserDataServices } from './data-services';
import { createBrowserFiles } from './files';
import { createBrowserMicrophone } from './microphone';
import { createBrowserPhotos } from './photos';
import { createBrowserPush } from './push';
import { createBrowserSharing } from './sharing';
import { createBrowserSpeech } from './speech';
import { createBrowserWebRtc } from './webrtc';

export function createBrowserServices(serverUrl: string): Services {
  return {
    ...createBrowserDataServices(serverUrl),
    audioPlayer: createBrowserAudioPlayer(),
    callAudio: createBrowserCallAudio(),
    contacts: createBrowserContacts(),
    files: createBrowserFiles(),
    microphone: createBrowserMicrophone(),
    photos: createBrowserPhotos(),
    push: createBrowserPush(),
    screenReader: { focusView: () => undefined },
    sharing: createBrowserSharing(),
    speech: createBrowserSpeech(),
    systemCalls: createBrowserSystemCalls(),
    webRtc: createBrowserWebRtc(),
  };
}
