import type { AppStateService } from '@/shared/services/app-state';
import type { DataServices } from '@/shared/services/data-services';
import type { NetworkService } from '@/shared/services/network';
import type { SecureStoreService } from '@/shared/services/secure-store';
import type { StorageService } from '@/shared/services/storage';

function getKeys(prefix: string): string[] {
  return Object.keys(localStorage).filter((key) => key.startsWith(prefix));
}

/** Keeps values unencrypted in `localStorage`, under `<store id>/<key>`. */
const storage: StorageService = {
  openStore: (id) => ({
    getString: (key) => localStorage.getItem(`${id}/${key}`) ?? undefined,
    set: (key, value) => localStorage.setItem(`${id}/${key}`, value),
    remove: (key) => localStorage.removeItem(`${id}/${key}`),
    getAllKeys: () => getKeys(`${id}/`).map((key) => key.slice(`${id}/`.length)),
  }),
  deleteStore: (id) => getKeys(`${id}/`).forEach((key) => localStorage.removeItem(key)),
};

const secureStore: SecureStoreService = {
  getItem: async (key) => localStorage.getItem(`secure-store/${key}`),
  setItem: async (key, value) => localStorage.setItem(`secure-store/${key}`, value),
  deleteItem: async (key) => localStorage.removeItem(`secure-store/${key}`),
};

function subscribeToEvents(target: EventTarget, types: string[], listener: () => void) {
  types.forEach((type) => target.addEventListener(type, listener));
  return () => types.forEach((type) => target.removeEventListener(type, listener));
}

const network: NetworkService = {
  isOnline: () => navigator.onLine,
  subscribe: (listener) => subscribeToEvents(window, ['online', 'offline'], listener),
};

const appState: AppStateService = {
  isForeground: () => document.visibilityState === 'visible',
  subscribe: (listener) => subscribeToEvents(document, ['visibilitychange'], listener),
};

export function createBrowserDataServices(serverUrl: string): DataServices {
  return {
    serverUrl,
    secureStore,
    storage,
    network,
    appState,
    createId: () => crypto.randomUUID(),
  };
}
