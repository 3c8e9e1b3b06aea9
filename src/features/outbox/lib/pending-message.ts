import type { Message } from '@/features/messages';
import type { ErrorCode } from '@/shared/api';

import type { OutboxEntry } from './outbox-entry';

export interface PendingMessage {
  clientId: string;
  status: 'queued' | 'failed';
  errorCode: ErrorCode | null;
  /** The audio file in the account's `outbox` directory. */
  fileName: string | null;
  /** What the server is expected to return, with `clientId` as its id and sequence 0. */
  message: Message;
}

function getContentFields(entry: OutboxEntry): Partial<Message> {
  if (entry.kind === 'voice') {
    const { durationMs, filter, language } = entry;
    const waveform = [...entry.waveform];
    const transcriptStatus = 'pending';
    return {
      kind: 'voice',
      durationMs,
      waveform,
      filter,
      sourceLanguage: language,
      transcriptStatus,
    };
  }
  return entry.synthesized
    ? { kind: 'voice', synthesized: true, transcript: entry.text, transcriptStatus: 'done' }
    : { text: entry.text };
}

export function toPendingMessage(entry: OutboxEntry, senderId: string): PendingMessage {
  const { clientId, conversationId, createdAt, errorCode, parent } = entry;
  return {
    clientId,
    status: errorCode ? 'failed' : 'queued',
    errorCode,
    fileName: entry.kind === 'voice' ? entry.fileName : null,
    message: {
      id: clientId,
      clientId,
      conversationId,
      senderId,
      sequence: 0,
      revision: 0,
      kind: 'text',
      text: null,
      systemEvent: null,
      audioUrl: null,
      durationMs: null,
      waveform: null,
      filter: null,
      synthesized: false,
      transcript: null,
      transcriptStatus: null,
      transcriptCorrected: false,
      sourceLanguage: null,
      translations: {},
      emotion: null,
      emotionScore: null,
      reactions: {},
      parentId: parent?.id ?? null,
      parentSequence: parent?.sequence ?? null,
      createdAt,
      deletedAt: null,
      ...getContentFields(entry),
    },
  };
}
