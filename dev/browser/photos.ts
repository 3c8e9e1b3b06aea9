import { launchImageLibraryAsync } from 'expo-image-picker';

import type { PhotoService } from '@/shared/services/photos';

/** Opens the browser's file chooser. A browser's FormData needs the File itself, not its URI. */
export function createBrowserPhotos(): PhotoService {
  return {
    async pickSquarePhoto() {
      const asset = (await launchImageLibraryAsync({ mediaTypes: 'images' })).assets?.[0];
      return asset?.file ? { uri: asset.uri, uploadPart: asset.file } : null;
    },
  };
}
