import { setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';

/**
 * Routes sound to the speaker, also with the silent switch on or the screen locked.
 * On iOS an `AudioStream` or a call leaves the session in another category.
 */
export function setPlaybackMode(): Promise<void> {
  return setAudioModeAsync({
    playsInSilentMode: true,
    allowsRecording: false,
    shouldPlayInBackground: true,
    interruptionMode: 'doNotMix',
  });
}

export async function activatePlaybackSession(): Promise<void> {
  await setPlaybackMode();
  await setIsAudioActiveAsync(true);
}

export function deactivateSession(): void {
  // iOS rejects deactivation while another sound holds the session, which then needs it anyway.
  setIsAudioActiveAsync(false).catch(() => undefined);
}
