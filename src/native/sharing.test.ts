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
