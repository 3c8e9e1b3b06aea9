import { createMMKV, deleteMMKV } from 'react-native-mmkv';

import type { StorageService } from '@/shared/services/storage';

export function createStorage(): StorageService {
  return {
    openStore: (id, encryptionKey) =>
      createMMKV({
        id,
        encryptionKey,
        encryptionType: 'AES-256',
        // The default discards the whole file, outbox included, after one interrupted write.
        recoveryStrategy: 'recover-on-error',
      }),
    deleteStore: (id) => {
      deleteMMKV(id);
    },
  };
}
