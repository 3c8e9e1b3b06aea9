import { ListenerSet } from '@/shared/lib/listener-set';
import type { FileDirectory } from '@/shared/services/files';
import type { KeyValueStore } from '@/shared/services/storage';
import { readJson, writeJson } from '@/shared/storage';

import { encodePcm } from './signal/pcm';
import { type EncodedVoice, encodeVoice } from './signal/voice-encoder';
import type { VoiceFilter } from './signal/voice-filters';

export type ReplyParent = { id: string; sequence: number };

export type VoiceDraft = {
  id: string;
  conversationId: string;
  parent: ReplyParent | null;
  durationMs: number;
  waveform: number[];
};

const getKey = (conversationId: string): string => `voice-draft.${conversationId}`;
const getFileName = (conversationId: string): string => `${conversationId}.pcm`;

/**
 * One unsent recording per conversation. Its audio is stored unfiltered, so that the filter can
 * still change, and headerless, so that the file is valid wherever a crash cuts it off.
 */
export class VoiceDrafts {
  private readonly listeners = new ListenerSet();
  readonly subscribe = this.listeners.add;

  /** Keeps each draft's identity stable between reads. */
  private readonly drafts = new Map<string, VoiceDraft | null>();
  private lastEncoded?: { draftId: string; filter: VoiceFilter; voice: EncodedVoice };

  constructor(
    private readonly storage: KeyValueStore,
    private readonly directory: FileDirectory,
  ) {}

  get(conversationId: string): VoiceDraft | null {
    if (!this.drafts.has(conversationId)) {
      const draft = readJson<VoiceDraft>(this.storage, getKey(conversationId));
      this.drafts.set(conversationId, draft ?? null);
    }
    return this.drafts.get(conversationId) ?? null;
  }

  save(draft: VoiceDraft): void {
    writeJson(this.storage, getKey(draft.conversationId), draft);
    this.drafts.set(draft.conversationId, draft);
    this.listeners.emit();
  }

  appendSamples(conversationId: string, samples: Float32Array): Promise<void> {
    return this.directory.append(getFileName(conversationId), encodePcm(samples));
  }

  remove(conversationId: string): void {
    if (this.lastEncoded?.draftId === this.get(conversationId)?.id) this.lastEncoded = undefined;
    this.storage.remove(getKey(conversationId));
    this.drafts.set(conversationId, null);
    this.listeners.emit();
    // The next recording in the conversation removes the file again before it starts.
    this.directory.remove(getFileName(conversationId)).catch(() => undefined);
  }

  /** Keeps what was filtered during the recording, so that sending need not filter it again. */
  setEncoded(draftId: string, filter: VoiceFilter, voice: EncodedVoice): void {
    this.lastEncoded = { draftId, filter, voice };
  }

  async encode(draft: VoiceDraft, filter: VoiceFilter): Promise<EncodedVoice> {
    if (this.lastEncoded?.draftId === draft.id && this.lastEncoded.filter === filter) {
      return this.lastEncoded.voice;
    }
    const pcm = await this.directory.read(getFileName(draft.conversationId));
    if (pcm === null) throw new Error(`The audio file of draft ${draft.id} does not exist`);
    const voice = await encodeVoice(pcm, filter);
    this.setEncoded(draft.id, filter, voice);
    return voice;
  }
}
