import { createMemoryDataServices } from '@test/memory-data-services';

import { PositionStore } from './position-store';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function playTracks(trackIds) {
  const storage = createMemoryDataServices().storage.openStore('account');
  storage.set('outbox', 'unsent');
  const positions = new PositionStore(storage, 3);
  for (const trackId of trackIds) {
    jest.advanceTimersByTime(1000);
    positions.set(trackId, 500);
  }
  return { positions, storage };
}

test('the least recently played position is removed past the limit', () => {
  const { positions } = playTracks(['a', 'b', 'c', 'a', 'd']);

  expect(['a', 'b', 'c', 'd'].map((id) => positions.get(id))).toEqual([500, undefined, 500, 500]);
});

test('an eviction leaves other stored data', () => {
  const { storage } = playTracks(['a', 'b', 'c', 'd']);

  expect(storage.getString('outbox')).toBe('unsent');
});
