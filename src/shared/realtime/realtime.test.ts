import { FakeSocket } from '@test/fake-socket';
import { createMemoryDataServices } from '@test/memory-data-services';

import { Realtime } from './realtime';

const READ = { conversationId: 'conversation-1', sequence: 1 };
const createRefusal = (code) => Object.assign(new Error(code), { data: { code } });

function startRealtime(connectError) {
  const socket = Object.assign(new FakeSocket(), { connectError });
  const services = createMemoryDataServices();
  const onUnauthorized = jest.fn();
  const realtime = new Realtime(socket, services, onUnauthorized);
  const stop = realtime.start();
  return { socket, network: services.network, realtime, onUnauthorized, stop };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('reconnects after the server disconnects', () => {
  const { socket } = startRealtime();

  socket.disconnect();
  jest.advanceTimersByTime(500);

  expect(socket.connected).toBe(true);
});

test('retries a refused connection with growing delays', () => {
  const { socket } = startRealtime(createRefusal('unavailable'));

  jest.advanceTimersByTime(60_000);

  expect(socket.connectionCount).toBeGreaterThanOrEqual(8);
  expect(socket.connectionCount).toBeLessThanOrEqual(12);
});

test('a refused token ends the session instead of retrying', () => {
  const { socket, onUnauthorized } = startRealtime(createRefusal('unauthorized'));

  jest.advanceTimersByTime(60_000);

  expect(onUnauthorized).toHaveBeenCalledTimes(1);
  expect(socket.connectionCount).toBe(1);
});

test('makes no attempt while offline, and one as soon as the network returns', () => {
  const { socket, network, realtime } = startRealtime();
  network.setOnline(false);
  jest.advanceTimersByTime(60_000);
  expect(realtime.status.getState()).toBe('offline');

  network.setOnline(true);

  expect(socket.connectionCount).toBe(2);
  expect(realtime.status.getState()).toBe('connected');
});

test('a missing acknowledgement times out at 15 s and replaces the connection', async () => {
  const { socket, realtime } = startRealtime();
  socket.handlers['conversation:read'] = () => new Promise(() => {});

  const result = realtime.request('conversation:read', READ).catch((error) => error);
  await jest.advanceTimersByTimeAsync(15_000);

  expect(await result).toMatchObject({ code: 'timeout' });
  expect(socket.connectionCount).toBe(2);
});

test('buffers no event while disconnected', async () => {
  const { socket, network, realtime } = startRealtime();
  network.setOnline(false);

  await expect(realtime.request('conversation:read', READ)).rejects.toHaveProperty(
    'code',
    'offline',
  );
  expect(socket.sentEvents).toEqual([]);
});

test('stays disconnected once stopped', () => {
  const { socket, stop } = startRealtime();

  stop();
  jest.advanceTimersByTime(60_000);

  expect(socket.connected).toBe(false);
});
