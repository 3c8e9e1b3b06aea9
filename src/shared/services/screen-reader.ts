import type { HostInstance } from 'react-native';

export interface ScreenReaderService {
  /** Moves the cursor of VoiceOver or TalkBack to `view`. */
  focusView(view: HostInstance): void;
}
