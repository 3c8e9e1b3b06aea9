import { QueryClient } from '@tanstack/react-query';

import { createMemoryStorage } from '@test/memory-data-services';

import { CACHE_VERSION, MAX_CACHE_CHARACTERS, QueryPersister } from './query-persister';

const LARGE_DATA = 'x'.repeat(MAX_CACHE_CHARACTERS * 0.4);

function startPersister(store = createMemoryStorage().openStore('cache')) {
  const queryClient = new QueryClient();
  new QueryPersister(queryClient, store).start();
  return {
    store,
    queryClient,
    async fetchData(name, data, meta = { persist: true }) {
      await queryClient.fetchQuery({ queryKey: [name], queryFn: () => data, meta });
      jest.advanceTimersByTime(1000);
    },
    getRestoredData: (name) => startPersister(store).queryClient.getQueryData([name]),
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('only a query that opts in is restored', async () => {
  const { fetchData, getRestoredData } = startPersister();

  await fetchData('editions', 'kept');
  await fetchData('search', 'private', {});

  expect(getRestoredData('editions')).toBe('kept');
  expect(getRestoredData('search')).toBeUndefined();
});

test('a removed query is not restored', async () => {
  const { fetchData, getRestoredData, queryClient } = startPersister();
  await fetchData('editions', 'removed');

  queryClient.removeQueries({ queryKey: ['editions'] });

  expect(getRestoredData('editions')).toBeUndefined();
});

test('the size limit evicts the oldest query that is not essential', async () => {
  const { fetchData, store } = startPersister();

  await fetchData('essential', LARGE_DATA, { persist: true, isEssential: true });
  await fetchData('older', LARGE_DATA);
  await fetchData('newer', LARGE_DATA);

  expect(store.getAllKeys()).toEqual(['["essential"]', '["newer"]']);
});

test.each([
  ['of another version', JSON.stringify({ version: CACHE_VERSION - 1, queryKey: ['a'], data: 1 })],
  ['that is malformed', '{"version":'],
])('an entry %s is discarded', (_, text) => {
  const { store, getRestoredData } = startPersister();
  store.set('["a"]', text);

  expect(getRestoredData('a')).toBeUndefined();
  expect(store.getAllKeys()).toEqual([]);
});
