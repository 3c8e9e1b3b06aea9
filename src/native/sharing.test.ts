import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { createSharing } from './sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const request = {
  accountId: 'mira',
  url: 'http://127.0.0.1/account/export',
  token: 'secret',
  fileName: 'export.zip',
  mimeType: 'application/zip',
};

test("a file is downloaded with the token into the account's cache, then shared", async () => {
  const download = jest
    .spyOn(File, 'downloadFileAsync')
    .mockImplementation(async (_, file) => file);

  await createSharing().shareDownload(request);

  expect(download.mock.lastCall[2].headers).toEqual({ Authorization: 'Bearer secret' });
  expect(shareAsync).toHaveBeenCalledWith(
    expect.stringMatching(/accounts\/mira\/cache\/export\.zip$/),
    { mimeType: 'application/zip' },
  );
});

test.each(['response has status 429', 'response has status: 429'])(
  'the native error "%s" gives its HTTP status',
  async (reason) => {
    jest
      .spyOn(File, 'downloadFileAsync')
      .mockRejectedValue(new Error(`Unable to download a file: ${reason}`));

    await expect(createSharing().shareDownload(request)).rejects.toMatchObject({ status: 429 });
  },
);

describe('a stalled download', () => {
  function startDownload() {
    const download = jest
      .spyOn(File, 'downloadFileAsync')
      .mockImplementation(
        (_url, _file, { signal }) =>
          new Promise((_, reject) => signal.addEventListener('abort', () => reject(new Error()))),
      );
    const result = createSharing().shareDownload(request);
    return { result, options: download.mock.lastCall[2] };
  }

  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test('times out after 15 s', async () => {
    const { result } = startDownload();

    jest.advanceTimersByTime(15_000);

    await expect(result).rejects.toMatchObject({ code: 'timeout' });
  });

  test('gets another 15 s from each progress event', () => {
    const { options } = startDownload();

    jest.advanceTimersByTime(14_000);
    options.onProgress({ bytesWritten: 1, totalBytes: -1 });
    jest.advanceTimersByTime(14_000);

    expect(options.signal.aborted).toBe(false);
  });
});
