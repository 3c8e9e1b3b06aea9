import type { StateStorage } from 'zustand/middleware';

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

/** Adapts `store` to zustand's `persist` middleware. */
export function createStateStorage(store: KeyValueStore): StateStorage {
  return {
    getItem: (key) => store.getString(key) ?? null,
    setItem: (key, value) => store.set(key, value),
    removeItem: (key) => store.remove(key),
  };
}
