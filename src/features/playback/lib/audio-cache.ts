import type { FileDirectory, FileService } from '@/shared/services/files';

import type { FileSource } from './track';

/** About 4.5 hours of 48 kbit/s audio. */
const MAX_CACHE_BYTES = 100_000_000;

export type AudioCacheOptions = {
  accountId: string;
  files: FileService;
  download: (audioUrl: string) => Promise<Uint8Array>;
  maxBytes?: number;
};

/** A message's key starts with its conversation's id, so that a conversation can be erased. */
export function getCacheKey(trackId: string, conversationId?: string): string {
  return conversationId ? `${conversationId}.${trackId}` : trackId;
}

// iOS chooses the decoder by the file extension.
const getRemoteFileName = (cacheKey: string): string => `${cacheKey}.m4a`;
const getGeneratedFileName = (cacheKey: string): string => `${cacheKey}.wav`;

/** Resolves a track's source to a local file, which also plays offline from then on. */
export class AudioCache {
  private readonly directory: FileDirectory;
  private readonly pendingLoads = new Map<string, Promise<void>>();
  private lastPrefetch: Promise<unknown> = Promise.resolve();

  constructor(private readonly options: AudioCacheOptions) {
    this.directory = options.files.openDirectory(options.accountId, 'cache');
  }

  async getUri(cacheKey: string, source: FileSource): Promise<string> {
    const uri = await this.findUri(cacheKey, source);
    if (uri === null) throw new Error(`The audio file for cacheKey ${cacheKey} does not exist`);
    return uri;
  }

  /** Downloads one file at a time. A failure is reported when the user plays the track. */
  prefetch(cacheKey: string, audioUrl: string, signal: AbortSignal): void {
    this.lastPrefetch = this.lastPrefetch
      .then(() => (signal.aborted ? null : this.findUri(cacheKey, { kind: 'remote', audioUrl })))
      .catch(() => null);
  }

  async remove(cacheKey: string): Promise<void> {
    for (const fileName of [getRemoteFileName(cacheKey), getGeneratedFileName(cacheKey)]) {
      this.pendingLoads.delete(fileName);
      await this.directory.remove(fileName);
    }
  }

  async removeConversation(conversationId: string): Promise<void> {
    const isInConversation = (fileName: string) => fileName.startsWith(`${conversationId}.`);
    for (const fileName of this.pendingLoads.keys()) {
      if (isInConversation(fileName)) this.pendingLoads.delete(fileName);
    }
    for (const { name } of await this.directory.list()) {
      if (isInConversation(name)) await this.directory.remove(name);
    }
  }

  /** Discards the downloads in progress, so that none writes a file after a sign-out. */
  cancelLoads(): void {
    this.pendingLoads.clear();
  }

  private findUri(cacheKey: string, source: FileSource): Promise<string | null> {
    const { accountId, files, download } = this.options;
    switch (source.kind) {
      case 'file':
        return files.openDirectory(accountId, source.directoryName).getUri(source.fileName);
      case 'remote':
        return this.loadFile(getRemoteFileName(cacheKey), () => download(source.audioUrl));
      case 'generated':
        return this.loadFile(getGeneratedFileName(cacheKey), source.createWav);
    }
  }

  private async loadFile(
    fileName: string,
    loadBytes: () => Promise<Uint8Array>,
  ): Promise<string | null> {
    const cachedUri = await this.directory.getUri(fileName);
    if (cachedUri !== null) return cachedUri;

    if (!this.pendingLoads.has(fileName)) {
      const load = loadBytes()
        .then((bytes) =>
          this.pendingLoads.has(fileName) ? this.store(fileName, bytes) : undefined,
        )
        .finally(() => this.pendingLoads.delete(fileName));
      this.pendingLoads.set(fileName, load);
    }
    await this.pendingLoads.get(fileName);
    return this.directory.getUri(fileName);
  }

  /** Writes the file, then removes the oldest files that exceed the size limit. */
  private async store(fileName: string, bytes: Uint8Array): Promise<void> {
    await this.directory.write(fileName, bytes);

    const entries = (await this.directory.list()).filter(({ name }) => name !== fileName);
    let totalBytes = bytes.length;
    for (const { name, byteCount } of entries.sort((a, b) => b.modifiedAt - a.modifiedAt)) {
      totalBytes += byteCount;
      if (totalBytes > (this.options.maxBytes ?? MAX_CACHE_BYTES))
        await this.directory.remove(name);
    }
  }
}
