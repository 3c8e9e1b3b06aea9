import type { DataServices } from '@/shared/services/data-services';
import type { KeyValueStore } from '@/shared/services/storage';

export interface AccountStores {
  /** What exists only on this phone, such as the outbox and drafts. Never evicted. */
  storage: KeyValueStore;
  /** Copies of server data, which may be discarded at any time. */
  cache: KeyValueStore;
}

const getKeyName = (accountId: string) => `storage-key.${accountId}`;
const getStorageId = (accountId: string) => `account.${accountId}`;
const getCacheId = (accountId: string) => `cache.${accountId}`;

/** Opens the account's encrypted stores. Rejects while the secure store is unavailable. */
export async function openAccountStores(
  services: DataServices,
  accountId: string,
): Promise<AccountStores> {
  const { secureStore, storage, createId } = services;
  let encryptionKey = await secureStore.getItem(getKeyName(accountId));
  if (encryptionKey === null) {
    // Files restored from another phone's backup arrive without their key and are unreadable.
    storage.deleteStore(getStorageId(accountId));
    storage.deleteStore(getCacheId(accountId));
    encryptionKey = createId().replace(/-/g, '');
    await secureStore.setItem(getKeyName(accountId), encryptionKey);
  }
  return {
    storage: storage.openStore(getStorageId(accountId), encryptionKey),
    cache: storage.openStore(getCacheId(accountId), encryptionKey),
  };
}

export function clearStore(store: KeyValueStore): void {
  store.getAllKeys().forEach((key) => store.remove(key));
}

/** Deletes the account's stores and their encryption key. */
export async function deleteAccountStores(
  { secureStore, storage }: DataServices,
  accountId: string,
): Promise<void> {
  storage.deleteStore(getStorageId(accountId));
  storage.deleteStore(getCacheId(accountId));
  await secureStore.deleteItem(getKeyName(accountId));
}

/**
 * Returns a view of `store` that is empty and ignores writes once `signal` aborts. Components
 * unmount after a sign-out has deleted the store, and must not write to it again.
 */
export function createRevocableStore(store: KeyValueStore, signal: AbortSignal): KeyValueStore {
  const getStore = () => (signal.aborted ? undefined : store);
  return {
    getString: (key) => getStore()?.getString(key),
    set: (key, value) => getStore()?.set(key, value),
    remove: (key) => getStore()?.remove(key),
    getAllKeys: () => getStore()?.getAllKeys() ?? [],
  };
}
