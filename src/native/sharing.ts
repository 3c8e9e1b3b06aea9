import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { DownloadStatusError, type SharingService } from '@/shared/services/sharing';

import { getDirectory } from './files';

/** expo-file-system reports an HTTP status only in its message: with a colon on Android alone. */
const STATUS_PATTERN = /response has status:? (\d{3})/;

export function createSharing(): SharingService {
  return {
    async shareDownload({ accountId, url, token, fileName, mimeType }) {
      const directory = getDirectory(accountId, 'cache');
      directory.create({ intermediates: true, idempotent: true });
      const file = await File.downloadFileAsync(url, new File(directory, fileName), {
        headers: { Authorization: `Bearer ${token}` },
        idempotent: true,
      }).catch((error: unknown) => {
        const status = STATUS_PATTERN.exec(String(error))?.[1];
        throw status ? new DownloadStatusError(Number(status)) : error;
      });
      await shareAsync(file.uri, { mimeType });
    },
  };
}
