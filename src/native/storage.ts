import { createMMKV, deleteMMKV, type MMKV } from 'react-native-mmkv';

import type { StorageService } from '@/shared/services/storage';

const ENCRYPTION_TYPE = 'AES-256';

export function createStorage(): StorageService {
  const openStores = new Map<string, MMKV>();

  function openStore(id: string, encryptionKey?: string): MMKV {
    const existingStore = openStores.get(id);
    if (existingStore) {
      // A store that `deleteStore` emptied still has the key of the previous sign-in.
      if (encryptionKey) existingStore.encrypt(encryptionKey, ENCRYPTION_TYPE);
      return existingStore;
    }
    const store = createMMKV({
      id,
      encryptionKey,
      encryptionType: ENCRYPTION_TYPE,
      // The default discards the whole file, outbox included, after one interrupted write.
      recoveryStrategy: 'recover-on-error',
    });
    openStores.set(id, store);
    return store;
  }

  // `deleteMMKV` frees an open store's native instance, which the library's own listener still
  // calls when the app next becomes active. An open store is therefore emptied instead.
  function deleteStore(id: string): void {
    const store = openStores.get(id);
    if (store) store.clearAll();
    else deleteMMKV(id);
  }

  return { openStore, deleteStore };
}
