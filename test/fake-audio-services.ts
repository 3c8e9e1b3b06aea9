import type { FileSound, PlayOptions } from '@/shared/services/audio-player';
import {
  DIRECTORY_NAMES,
  type DirectoryName,
  type FileDirectory,
  type FileService,
} from '@/shared/services/files';
import type { MicrophoneBuffer, MicrophonePermission } from '@/shared/services/microphone';
import type { SpeakOptions } from '@/shared/services/speech';

const MICROPHONE_SAMPLE_RATE = 16_000;
const BUFFER_LENGTH = MICROPHONE_SAMPLE_RATE / 10;

export function createFakeFiles(): FileService {
  const directories = new Map<string, Map<string, { bytes: Uint8Array; modifiedAt: number }>>();
  let writeCount = 0;

  function getFiles(accountId: string, directoryName: DirectoryName) {
    const path = `${accountId}/${directoryName}`;
    if (!directories.has(path)) directories.set(path, new Map());
    return directories.get(path)!;
  }

  function openDirectory(accountId: string, directoryName: DirectoryName): FileDirectory {
    const files = getFiles(accountId, directoryName);
    const write = async (name: string, bytes: Uint8Array) => {
      files.set(name, { bytes, modifiedAt: (writeCount += 1) });
    };
    return {
      write,
      append: (name, bytes) =>
        write(name, Buffer.concat([files.get(name)?.bytes ?? new Uint8Array(), bytes])),
      read: async (name) => (files.has(name) ? new Uint8Array(files.get(name)!.bytes) : null),
      remove: async (name) => void files.delete(name),
      list: async () =>
        [...files].map(([name, { bytes, modifiedAt }]) => ({
          name,
          byteCount: bytes.length,
          modifiedAt,
        })),
      getUri: async (name) => (files.has(name) ? `file:///${directoryName}/${name}` : null),
      getUploadPart: async (name, type) =>
        files.has(name) ? new Blob([new Uint8Array(files.get(name)!.bytes)], { type }) : null,
    };
  }

  return {
    openDirectory,
    async removeAccountFiles(accountId, directoryNames = DIRECTORY_NAMES) {
      for (const directoryName of directoryNames) getFiles(accountId, directoryName).clear();
    },
    readAsset: async () => new Uint8Array(MICROPHONE_SAMPLE_RATE * 2),
  };
}

export function createFakeMicrophone() {
  let listener: ((buffer: MicrophoneBuffer) => void) | null = null;
  const microphone = {
    permission: 'granted' as MicrophonePermission,
    isCapturing: () => listener !== null,
    getPermission: async () => microphone.permission,
    async requestPermission() {
      microphone.permission = 'granted';
      return true;
    },
    async start(onBuffer: (buffer: MicrophoneBuffer) => void) {
      listener = onBuffer;
      return {
        async stop() {
          listener = null;
        },
      };
    },
    /** Delivers `seconds` of a 200 Hz tone in 100 ms buffers. */
    emitTone(seconds: number) {
      const samples = Float32Array.from(
        { length: BUFFER_LENGTH },
        (_, index) => 0.2 * Math.sin((2 * Math.PI * 200 * index) / MICROPHONE_SAMPLE_RATE),
      );
      for (let count = 0; count < Math.round(seconds * 10); count++) {
        listener?.({ samples, sampleRate: MICROPHONE_SAMPLE_RATE });
      }
    },
  };
  return microphone;
}

export function createFakeAudioPlayer() {
  const player = {
    /** The options of the sound that is playing. */
    current: null as PlayOptions | null,
    releaseCount: 0,
    play(options: PlayOptions): FileSound {
      player.current = { ...options };
      return {
        stop: () => void (player.current = null),
        setRate: (rate) => void (player.current!.rate = rate),
      };
    },
    releaseSession: () => void (player.releaseCount += 1),
  };
  return player;
}

export function createFakeSpeech() {
  const speech = {
    /** The options of the utterance that is being spoken. */
    current: null as SpeakOptions | null,
    speak(options: SpeakOptions) {
      speech.current = options;
      return { stop: () => void (speech.current = null) };
    },
  };
  return speech;
}
