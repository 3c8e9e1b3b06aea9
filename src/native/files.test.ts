import { createFiles } from './files';

// jest-expo backs expo-file-system with an in-memory file system.
const files = createFiles();
const drafts = files.openDirectory('mira', 'drafts');

afterEach(() => files.removeAccountFiles('mira'));

test('append creates the file and then extends it', async () => {
  await drafts.append('a.pcm', Uint8Array.of(1, 2));
  await drafts.append('a.pcm', Uint8Array.of(3));

  expect([...(await drafts.read('a.pcm'))]).toEqual([1, 2, 3]);
});

test('write replaces the file and leaves no partial file', async () => {
  await drafts.write('a.wav', Uint8Array.of(1, 2));
  await drafts.write('a.wav', Uint8Array.of(3));

  expect(await drafts.list()).toMatchObject([{ name: 'a.wav', byteCount: 1 }]);
});

test('a missing file resolves to null', async () => {
  await drafts.remove('a.wav');

  const results = [drafts.read('a.wav'), drafts.getUri('a.wav'), drafts.getUploadPart('a.wav', '')];
  expect(await Promise.all(results)).toEqual([null, null, null]);
});

test('an upload part names the file by its current URI', async () => {
  await drafts.write('a.wav', Uint8Array.of(1));

  expect(await drafts.getUploadPart('a.wav', 'audio/wav')).toEqual({
    uri: expect.stringMatching(/accounts\/mira\/drafts\/a\.wav$/),
    name: 'a.wav',
    type: 'audio/wav',
  });
});

test("removing an account's files keeps those of another account", async () => {
  const otherDrafts = files.openDirectory('lucia', 'drafts');
  await drafts.write('a.wav', Uint8Array.of(1));
  await otherDrafts.write('a.wav', Uint8Array.of(1));

  await files.removeAccountFiles('mira');

  expect([(await drafts.list()).length, (await otherDrafts.list()).length]).toEqual([0, 1]);
});
