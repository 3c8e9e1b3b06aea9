import type { KeyValueStore } from '@/shared/services/storage';
import { readJson, writeJson } from '@/shared/storage';

const KEY_PREFIX = 'playback.position.';
/** About 0.5 MB. */
const MAX_POSITION_COUNT = 5000;
/** An eviction reads every entry, so it frees room for many. */
const RETAINED_FRACTION = 0.9;

type Entry = { positionMs: number; savedAt: number };

/** The positions of the most recently played tracks. A position, also 0, marks a track as heard. */
export class PositionStore {
  constructor(
    private readonly storage: KeyValueStore,
    private readonly maxCount = MAX_POSITION_COUNT,
  ) {}

  get(trackId: string): number | undefined {
    return readJson<Entry>(this.storage, KEY_PREFIX + trackId)?.positionMs;
  }

  set(trackId: string, positionMs: number): void {
    if (this.get(trackId) === undefined) this.evictIfFull();
    const entry: Entry = { positionMs: Math.round(positionMs), savedAt: Date.now() };
    writeJson(this.storage, KEY_PREFIX + trackId, entry);
  }

  remove(trackId: string): void {
    this.storage.remove(KEY_PREFIX + trackId);
  }

  private evictIfFull(): void {
    const keys = this.storage.getAllKeys().filter((key) => key.startsWith(KEY_PREFIX));
    if (keys.length < this.maxCount) return;
    keys
      .map((key) => ({ key, savedAt: readJson<Entry>(this.storage, key)?.savedAt ?? 0 }))
      .sort((a, b) => b.savedAt - a.savedAt)
      .slice(Math.floor(this.maxCount * RETAINED_FRACTION))
      .forEach(({ key }) => this.storage.remove(key));
  }
}
