import type { AppStateService } from './app-state';
import type { NetworkService } from './network';
import type { SecureStoreService } from './secure-store';
import type { StorageService } from './storage';

/** The services that the session, the API client and the outbox depend on. */
export interface DataServices {
  /** The server's origin, without a trailing slash. */
  serverUrl: string;
  secureStore: SecureStoreService;
  storage: StorageService;
  network: NetworkService;
  appState: AppStateService;
  /** Returns a version 4 UUID from a cryptographically secure source. */
  createId: () => string;
}
