import { createFakeFiles } from '@test/fake-audio-services';

import { AudioCache, getCacheKey } from './audio-cache';

const source = { kind: 'remote', audioUrl: '/audio' };
const flushPromises = () => new Promise(setImmediate);

function createCache() {
  const files = createFakeFiles();
  const download = jest.fn(async () => new Uint8Array(40));
  const cache = new AudioCache({ accountId: 'mira', files, download, maxBytes: 100 });
  const listNames = async () =>
    (await files.openDirectory('mira', 'cache').list()).map(({ name }) => name);
  return { cache, files, download, listNames };
}

test('concurrent requests share one download', async () => {
  const { cache, download } = createCache();

  await Promise.all([cache.getUri('a', source), cache.getUri('a', source)]);

  expect(download).toHaveBeenCalledTimes(1);
});

test('the oldest files are removed past the size limit', async () => {
  const { cache, listNames } = createCache();

  for (const trackId of ['a', 'b', 'c']) await cache.getUri(trackId, source);

  expect(await listNames()).toEqual(['b.m4a', 'c.m4a']);
});

test('a message in the outbox plays from its own file', async () => {
  const { cache, files } = createCache();
  await files.openDirectory('mira', 'outbox').write('x.wav', new Uint8Array(1));

  const uri = await cache.getUri('a', { kind: 'file', directoryName: 'outbox', fileName: 'x.wav' });

  expect(uri).toBe('file:///outbox/x.wav');
});

test('a download that lands after a sign-out stores nothing', async () => {
  const { cache, download, listNames } = createCache();
  download.mockImplementation(async () => {
    await flushPromises();
    cache.cancelLoads();
    return new Uint8Array(40);
  });

  await expect(cache.getUri('a', source)).rejects.toThrow('does not exist');

  expect(await listNames()).toEqual([]);
});

test('a prefetch is skipped once its row has left the screen', async () => {
  const { cache, listNames } = createCache();

  cache.prefetch('a', '/audio', AbortSignal.abort());
  cache.prefetch('b', '/audio', new AbortController().signal);
  await flushPromises();

  expect(await listNames()).toEqual(['b.m4a']);
});

test("removing a conversation keeps the other conversations' files", async () => {
  const { cache, listNames } = createCache();
  await cache.getUri(getCacheKey('a', 'family'), source);
  await cache.getUri(getCacheKey('b', 'work'), source);

  await cache.removeConversation('family');

  expect(await listNames()).toEqual(['work.b.m4a']);
});
