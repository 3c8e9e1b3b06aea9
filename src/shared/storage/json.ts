import type { KeyValueStore } from '@/shared/services/storage';

/** Returns undefined for a missing or malformed value. The caller asserts the type `T`. */
export function readJson<T>(store: KeyValueStore, key: string): T | undefined {
  const text = store.getString(key);
  if (text === undefined) return undefined;
  try {
    return JSON.parse(text) as T;
  } catch {
    return undefined;
  }
}

export function writeJson(store: KeyValueStore, key: string, value: unknown): void {
  store.set(key, JSON.stringify(value));
}
