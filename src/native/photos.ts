import { launchImageLibraryAsync } from 'expo-image-picker';

import type { PhotoService } from '@/shared/services/photos';

export function createPhotos(): PhotoService {
  return {
    async pickSquarePhoto() {
      const result = await launchImageLibraryAsync({
        mediaTypes: 'images',
        allowsEditing: true,
        aspect: [1, 1],
        quality: 0.8,
      });
      const asset = result.assets?.[0];
      if (!asset) return null;
      const { uri, mimeType } = asset;
      // React Native's FormData streams a `{ uri }` part from disk; its declared type is Blob.
      const uploadPart = { uri, name: 'photo', type: mimeType ?? 'image/jpeg' } as unknown as Blob;
      return { uri, uploadPart };
    },
  };
}
