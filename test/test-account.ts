import { afterEach } from '@jest/globals';

import { ApiError, type HttpRequest, type HttpTransport } from '@/shared/api';
import type { NetworkService } from '@/shared/services/network';
import { openAccount } from '@/shared/session/account';

import { OWN_ID } from './builders';
import { createFakeFiles } from './fake-audio-services';
import { FakeSocket } from './fake-socket';
import { createMemoryDataServices } from './memory-data-services';

/** Handlers by method and OpenAPI path, such as `GET /users/{id}`. */
export type Routes = Record<string, (request: HttpRequest) => unknown>;

export function createSessionServices(serverUrl?: string) {
  return { ...createMemoryDataServices(serverUrl), files: createFakeFiles() };
}

/** Answers from `routes`, with 404 for any other route, and records each request. */
function createFakeTransport(
  network: NetworkService,
  routes: Routes,
  requests: HttpRequest[] = [],
): HttpTransport {
  return async (request) => {
    if (!network.isOnline()) throw new ApiError('offline');
    requests.push(request);
    const name = `${request.method.toUpperCase()} ${request.route}`;
    const handleRequest = routes[name];
    if (!handleRequest) throw new ApiError('not_found', `No test route ${name}`, 404);
    return handleRequest(request);
  };
}

interface TestAccountOptions {
  accountId?: string;
  services?: Partial<ReturnType<typeof createSessionServices>>;
  routes?: Routes;
}

const openHandles = new Set<{ close(): void }>();

afterEach(() => {
  openHandles.forEach((handle) => handle.close());
  openHandles.clear();
});

/** A signed-in, connected account. `close()`, then the same `services`, simulates a restart. */
export function createTestAccount({ accountId = OWN_ID, ...options }: TestAccountOptions = {}) {
  const services = { ...createSessionServices(), ...options.services };
  const routes = options.routes ?? {};
  const requests: HttpRequest[] = [];
  const socket = new FakeSocket();
  const handle = openAccount({
    accountId,
    token: 'test-token',
    services,
    stores: {
      storage: services.storage.openStore(`account.${accountId}`),
      cache: services.storage.openStore(`cache.${accountId}`),
    },
    transport: createFakeTransport(services.network, routes, requests),
    socket: socket.asSocket(),
    onUnauthorized: () => handle.close(),
  });
  // A garbage collection timer would keep Jest running after the last test.
  const { queryClient } = handle.account;
  const { queries, mutations } = queryClient.getDefaultOptions();
  queryClient.setDefaultOptions({
    queries: { ...queries, gcTime: Infinity },
    mutations: { ...mutations, gcTime: Infinity },
  });
  openHandles.add(handle);
  handle.connect();
  return { account: handle.account, close: handle.close, services, socket, routes, requests };
}
