import { QueryObserver } from '@tanstack/react-query';

import { buildUser, PEER_ID } from '@test/builders';
import { createTestAccount } from '@test/test-account';

import { primeUsers } from './user-cache';

function observeQuery({ queryClient }, queryFn) {
  const observer = new QueryObserver(queryClient, { queryKey: ['friends'], queryFn });
  observer.subscribe(() => {});
  return () => observer.getCurrentResult().data;
}

async function reconnect({ network }) {
  network.setOnline(false);
  network.setOnline(true);
  await jest.advanceTimersByTimeAsync(1000);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a reconnect refetches an active query', async () => {
  const { account, services } = createTestAccount();
  const queryFn = jest.fn().mockResolvedValueOnce('old').mockResolvedValue('new');
  const getData = observeQuery(account, queryFn);
  await jest.advanceTimersByTimeAsync(0);

  await reconnect(services);

  expect(getData()).toBe('new');
});

test('a first request that spans a reconnect is repeated', async () => {
  const { account, services } = createTestAccount();
  const slowResponse = new Promise((resolve) => setTimeout(resolve, 500, 'old'));
  const queryFn = jest.fn().mockReturnValueOnce(slowResponse).mockResolvedValue('new');
  const getData = observeQuery(account, queryFn);

  await reconnect(services);

  expect(getData()).toBe('new');
});

test('a deleted user replaces the cached one', () => {
  const { account, socket } = createTestAccount();
  primeUsers(account.queryClient, [buildUser()]);

  socket.receive('profile:changed', { userId: PEER_ID, user: null });

  expect(account.queryClient.getQueryData(['user', PEER_ID])).toBeNull();
});
