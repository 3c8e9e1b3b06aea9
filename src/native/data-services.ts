import { randomUUID } from 'expo-crypto';

import type { DataServices } from '@/shared/services/data-services';

import { createAppState } from './app-state';
import { createNetwork } from './network';
import { createSecureStore } from './secure-store';
import { createStorage } from './storage';

export function createDataServices(serverUrl: string): DataServices {
  return {
    serverUrl,
    secureStore: createSecureStore(),
    storage: createStorage(),
    network: createNetwork(),
    appState: createAppState(),
    createId: randomUUID,
  };
}
