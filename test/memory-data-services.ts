import { randomUUID } from 'node:crypto';

import { createStore } from 'zustand/vanilla';

import type { DataServices } from '@/shared/services/data-services';
import type { SecureStoreService } from '@/shared/services/secure-store';
import type { StorageService } from '@/shared/services/storage';

export function createMemoryStorage(): StorageService {
  const stores = new Map<string, Map<string, string>>();
  return {
    openStore(id) {
      const values = stores.get(id) ?? new Map<string, string>();
      stores.set(id, values);
      return {
        getString: (key) => values.get(key),
        set: (key, value) => values.set(key, value),
        remove: (key) => values.delete(key),
        getAllKeys: () => [...values.keys()],
      };
    },
    deleteStore: (id) => stores.delete(id),
  };
}

function createMemorySecureStore(): SecureStoreService {
  const values = new Map<string, string>();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    deleteItem: async (key) => void values.delete(key),
  };
}

/** One phone's services. Passing them to a second session simulates an app restart. */
export function createMemoryDataServices(serverUrl = 'http://127.0.0.1') {
  const online = createStore(() => true);
  const foreground = createStore(() => true);
  return {
    serverUrl,
    secureStore: createMemorySecureStore(),
    storage: createMemoryStorage(),
    network: {
      isOnline: online.getState,
      subscribe: online.subscribe,
      setOnline: (isOnline: boolean) => online.setState(isOnline),
    },
    appState: {
      isForeground: foreground.getState,
      subscribe: foreground.subscribe,
      setForeground: (isForeground: boolean) => foreground.setState(isForeground),
    },
    createId: (): string => randomUUID(),
  } satisfies DataServices & Record<'network' | 'appState', Record<string, unknown>>;
}
