import type { QueryClient } from '@tanstack/react-query';
import type { Socket } from 'socket.io-client';

import { type ApiClient, createApiClient, type HttpTransport } from '@/shared/api';
import { Realtime } from '@/shared/realtime';
import type { DataServices } from '@/shared/services/data-services';
import type { FileService } from '@/shared/services/files';
import type { KeyValueStore } from '@/shared/services/storage';
import { type AccountStores, createRevocableStore, QueryPersister } from '@/shared/storage';

import { createQueryClient, refreshQueries } from './query-client';
import { applyProfileEvent } from './user-cache';

export type SessionServices = DataServices & { files: FileService };

/** Everything that belongs to one signed-in account. Nothing in it is shared with another. */
export interface Account {
  accountId: string;
  token: string;
  serverUrl: string;
  services: SessionServices;
  api: ApiClient;
  realtime: Realtime;
  /** Encrypted and never evicted. Erased at sign-out, kept when the session expires. */
  storage: KeyValueStore;
  queryClient: QueryClient;
}

export interface AccountHandle {
  account: Account;
  /** Opens the socket, which the server accepts once the account has a profile. */
  connect(): void;
  close(): void;
}

export interface AccountOptions {
  accountId: string;
  token: string;
  services: SessionServices;
  stores: AccountStores;
  transport: HttpTransport;
  socket: Socket;
  onUnauthorized: () => void;
}

export function openAccount(options: AccountOptions): AccountHandle {
  const { accountId, token, services, stores, transport, socket, onUnauthorized } = options;
  const queryClient = createQueryClient(services.network);
  const persister = new QueryPersister(queryClient, stores.cache);
  const realtime = new Realtime(socket, services, onUnauthorized);
  const lifetime = new AbortController();
  let disconnect: (() => void) | undefined;

  const cleanups = [
    persister.start(),
    // The system may terminate a background app without notice.
    services.appState.subscribe(() => persister.flush()),
    realtime.on('profile:changed', (event) => applyProfileEvent(queryClient, event, accountId)),
    realtime.onResync(() => refreshQueries(queryClient)),
  ];

  return {
    account: {
      accountId,
      token,
      serverUrl: services.serverUrl,
      services,
      api: createApiClient(transport),
      realtime,
      storage: createRevocableStore(stores.storage, lifetime.signal),
      queryClient,
    },
    connect() {
      disconnect ??= realtime.start();
    },
    close() {
      if (lifetime.signal.aborted) return;
      disconnect?.();
      cleanups.forEach((cleanup) => cleanup());
      lifetime.abort();
      queryClient.clear();
    },
  };
}
