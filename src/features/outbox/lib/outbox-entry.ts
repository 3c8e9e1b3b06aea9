import type { ErrorCode, Schemas } from '@/shared/api';
import type { KeyValueStore } from '@/shared/services/storage';
import { readJson, writeJson } from '@/shared/storage';

interface Destination {
  conversationId: string;
  /** The message that this one replies to. */
  parent?: { id: string; sequence: number } | null;
}

export interface TextInput extends Destination {
  text: string;
  synthesized?: boolean;
}

export interface VoiceInput extends Destination {
  /** A WAV file in the account's `outbox` directory, which the outbox removes when done. */
  fileName: string;
  durationMs: number;
  waveform: readonly number[];
  filter: Schemas['VoiceFilter'];
  language: string;
}

export type OutboxContent = ({ kind: 'text' } & TextInput) | ({ kind: 'voice' } & VoiceInput);

/**
 * The stored format. Unlike the cache it is never discarded: a release that changes it must
 * increment `version` and migrate the earlier versions in `loadEntries`.
 */
export type OutboxEntry = OutboxContent & {
  version: typeof ENTRY_VERSION;
  clientId: string;
  /** Orders the entries. Unlike `createdAt`, it does not depend on the phone's clock. */
  position: number;
  createdAt: string;
  /** Set after a permanent refusal. The entry is then skipped until the user retries it. */
  errorCode: ErrorCode | null;
};

export const ENTRY_VERSION = 1;
const KEY_PREFIX = 'outbox:';

/** Returns the entries in sending order. One of an unknown version stays stored and unsent. */
export function loadEntries(storage: KeyValueStore): OutboxEntry[] {
  return storage
    .getAllKeys()
    .filter((key) => key.startsWith(KEY_PREFIX))
    .flatMap((key) => readJson<OutboxEntry>(storage, key) ?? [])
    .filter(({ version }) => version === ENTRY_VERSION)
    .sort((a, b) => a.position - b.position);
}

export function saveEntry(storage: KeyValueStore, entry: OutboxEntry): void {
  writeJson(storage, KEY_PREFIX + entry.clientId, entry);
}

export function deleteEntry(storage: KeyValueStore, clientId: string): void {
  storage.remove(KEY_PREFIX + clientId);
}
