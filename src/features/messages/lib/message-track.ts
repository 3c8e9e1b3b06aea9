import type { Track, TrackSource } from '@/features/playback';

import type { DisplayText } from './display-text';
import type { Message } from './message';

interface TrackOptions extends Pick<DisplayText, 'text' | 'language'> {
  title: string;
  /** The audio file of a message that is still in the outbox. */
  fileName?: string | null;
}

function getTrackSource(message: Message, options: TrackOptions): TrackSource | null {
  const { text, language, fileName } = options;
  if (message.kind !== 'voice' || message.deletedAt) return null;
  if (message.synthesized) return { kind: 'speech', text, language };
  if (fileName) return { kind: 'file', directoryName: 'outbox', fileName };
  return message.audioUrl ? { kind: 'remote', audioUrl: message.audioUrl } : null;
}

/** Returns null for a message without audio, which includes the recordings of a deleted account. */
export function getMessageTrack(message: Message, options: TrackOptions): Track | null {
  const source = getTrackSource(message, options);
  if (!source) return null;
  const { id, conversationId, durationMs, waveform } = message;
  // A message in the outbox has sequence 0.
  const location = { conversationId, sequence: message.sequence || undefined };
  return { id, title: options.title, source, durationMs, waveform, location };
}
