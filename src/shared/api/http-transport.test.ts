import axios, { AxiosError } from 'axios';

import { createMemoryDataServices } from '@test/memory-data-services';

import { createApiClient } from './api-client';
import { createHttpTransport } from './http-transport';

/** Replaces the network with `adapter`, which receives axios's request configuration. */
function createClient(adapter) {
  jest.replaceProperty(axios.defaults, 'adapter', adapter);
  const services = createMemoryDataServices();
  const onUnauthorized = jest.fn();
  const transport = createHttpTransport({ ...services, token: 'token-1', onUnauthorized });
  return { api: createApiClient(transport), network: services.network, onUnauthorized };
}

const respondWithError = (status, data) => async (config) => {
  throw new AxiosError('Request failed', undefined, config, {}, { status, data, headers: {} });
};
const neverRespond = ({ signal }) =>
  new Promise((_, reject) => signal.addEventListener('abort', () => reject(new Error('Aborted'))));
const catchError = (request) => request.catch((error) => error);

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('a request carries the token and its encoded path parameters', async () => {
  const { api } = createClient(async (config) => ({ data: config, headers: {} }));

  const config = await api.get('/users/by-handle/{handle}', { path: { handle: 'a/b' } });

  expect(config.url).toBe('/users/by-handle/a%2Fb');
  expect(config.headers.Authorization).toBe('Bearer token-1');
});

test("a refusal has the server's code and is permanent", async () => {
  const { api } = createClient(respondWithError(409, { code: 'handle_taken', message: 'Taken' }));

  const error = await catchError(api.get('/profile'));

  expect([error.code, error.isTransient]).toEqual(['handle_taken', false]);
});

test('a 401 from the server ends the session', async () => {
  const { api, onUnauthorized } = createClient(respondWithError(401, { code: 'unauthorized' }));

  await catchError(api.get('/profile'));

  expect(onUnauthorized).toHaveBeenCalledTimes(1);
});

test.each([401, 404, 502])(
  'a %d from a proxy is transient and keeps the session',
  async (status) => {
    const { api, onUnauthorized } = createClient(respondWithError(status, '<html></html>'));

    const error = await catchError(api.get('/profile'));

    expect([error.code, error.isTransient]).toEqual(['unreachable', true]);
    expect(onUnauthorized).not.toHaveBeenCalled();
  },
);

test("a failed download has the server's code", async () => {
  const body = new Uint8Array(Buffer.from('{"code":"not_found"}')).buffer;
  const { api } = createClient(respondWithError(404, body));

  expect((await catchError(api.download('/messages/1/audio'))).code).toBe('not_found');
});

test('a request fails at once while offline', async () => {
  const { api, network } = createClient(neverRespond);
  network.setOnline(false);

  expect((await catchError(api.get('/profile'))).code).toBe('offline');
});

test('a request times out at 15 s', async () => {
  const { api } = createClient(neverRespond);

  const result = catchError(api.get('/profile'));
  await jest.advanceTimersByTimeAsync(15_000);

  expect((await result).code).toBe('timeout');
});

test('an upload times out 15 s after its last progress', async () => {
  const { api } = createClient((config) => {
    setTimeout(() => config.onUploadProgress({ progress: 0.5 }), 14_000);
    return neverRespond(config);
  });
  const onError = jest.fn();

  api.upload('post', '/messages', new FormData()).catch(onError);
  await jest.advanceTimersByTimeAsync(28_999);
  expect(onError).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);

  expect(onError).toHaveBeenCalledWith(expect.objectContaining({ code: 'timeout' }));
});
