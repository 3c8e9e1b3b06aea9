import type { DirectoryName } from '@/shared/services/files';

export type TrackSource =
  | { kind: 'remote'; audioUrl: string }
  | { kind: 'file'; directoryName: DirectoryName; fileName: string }
  /** A WAV file that is produced on first use and then cached under the track's id. */
  | { kind: 'generated'; createWav: () => Promise<Uint8Array> }
  | { kind: 'speech'; text: string; language: string };

export type FileSource = Exclude<TrackSource, { kind: 'speech' }>;

export type TrackLocation = { conversationId: string; sequence?: number };

export type Track = {
  /** The message id, or the client id of a message that is still in the outbox. */
  id: string;
  title: string;
  source: TrackSource;
  durationMs?: number | null;
  /** Levels from 0 to 100. */
  waveform?: readonly number[] | null;
  /** Where a tap on the mini player leads. */
  location?: TrackLocation;
  /** Absent for a voice message, the only kind of track whose position is remembered. */
  purpose?: 'readAloud' | 'preview';
};

/** Returns the track to play after `finishedTrackId`, or null to stop. */
export type GetNextTrack = (finishedTrackId: string) => Track | null;

const SPEECH_MS_PER_CHARACTER = 70;
const SPEECH_WAVEFORM_LENGTH = 64;

/** Speech has no duration until it has been spoken, so it is estimated from the text. */
export function getDurationMs({ source, durationMs }: Track): number {
  if (source.kind !== 'speech') return durationMs ?? 0;
  return Math.max(1000, source.text.length * SPEECH_MS_PER_CHARACTER);
}

/** Speech has no recorded levels, so its bars follow the text and dip between words. */
export function getWaveform({ source, waveform }: Track): readonly number[] {
  if (source.kind !== 'speech') return waveform ?? [];
  return Array.from({ length: SPEECH_WAVEFORM_LENGTH }, (_, index) => {
    const character = source.text.charAt((index * source.text.length) / SPEECH_WAVEFORM_LENGTH);
    return character.trim() ? 30 + ((character.charCodeAt(0) * 37 + index * 23) % 71) : 10;
  });
}

/** The level at `positionMs`, from 0 to 1. */
export function getLevel(track: Track, positionMs: number): number {
  const waveform = getWaveform(track);
  return (waveform[Math.floor((waveform.length * positionMs) / getDurationMs(track))] ?? 0) / 100;
}

/** Reading a message aloud is a track of its own, apart from the message's audio. */
export function getReadAloudId(messageId: string): string {
  return `${messageId}-read-aloud`;
}
