import type { AudioPlayerService } from './audio-player';
import type { CallAudioService } from './call-audio';
import type { ContactsService } from './contacts';
import type { DataServices } from './data-services';
import type { FileService } from './files';
import type { MicrophoneService } from './microphone';
import type { PhotoService } from './photos';
import type { PushService } from './push';
import type { ScreenReaderService } from './screen-reader';
import type { SharingService } from './sharing';
import type { SpeechService } from './speech';
import type { SystemCallService } from './system-calls';
import type { WebRtcService } from './webrtc';

/** Everything that depends on the device. An entry point builds it and passes it to `App`. */
export interface Services extends DataServices {
  audioPlayer: AudioPlayerService;
  callAudio: CallAudioService;
  contacts: ContactsService;
  files: FileService;
  microphone: MicrophoneService;
  photos: PhotoService;
  /** Absent unless the operator has connected a push network. */
  push?: PushService;
  screenReader: ScreenReaderService;
  sharing: SharingService;
  speech: SpeechService;
  systemCalls: SystemCallService;
  webRtc: WebRtcService;
}
