import { launchImageLibraryAsync } from 'expo-image-picker';

import { createPhotos } from './photos';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));

test('a picked photo becomes a file part of a multipart body', async () => {
  const uri = 'file:///cache/photo.heic';
  launchImageLibraryAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri, mimeType: 'image/heic' }],
  });

  await expect(createPhotos().pickSquarePhoto()).resolves.toEqual({
    uri,
    uploadPart: { uri, name: 'photo', type: 'image/heic' },
  });
});

test('cancelling the picker gives no photo', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  await expect(createPhotos().pickSquarePhoto()).resolves.toBeNull();
});
