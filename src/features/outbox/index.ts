export { OutboxProvider, useOutbox } from './hooks/outbox-provider';
export {
  usePendingMessages,
  useUnsentCount,
  useUploadProgress,
} from './hooks/use-pending-messages';
export type { VoiceInput } from './lib/outbox-entry';
export type { PendingMessage } from './lib/pending-message';
