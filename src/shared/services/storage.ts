/** A synchronous store: a value is durable when `set` returns. */
export interface KeyValueStore {
  getString(key: string): string | undefined;
  set(key: string, value: string): void;
  remove(key: string): void;
  getAllKeys(): string[];
}

export interface StorageService {
  /** Opens or creates the store `id`. `encryptionKey` has at most 32 bytes. */
  openStore(id: string, encryptionKey?: string): KeyValueStore;
  /** Erases the data of the store `id`. Its open handles must not be used afterwards. */
  deleteStore(id: string): void;
}
