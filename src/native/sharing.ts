import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { ApiError, REQUEST_TIMEOUT_MS } from '@/shared/api';
import { startIdleTimeout } from '@/shared/lib/idle-timeout';
import {
  type DownloadRequest,
  DownloadStatusError,
  type SharingService,
} from '@/shared/services/sharing';

import { getDirectory } from './files';

/** expo-file-system reports an HTTP status only in its message: with a colon on Android alone. */
const STATUS_PATTERN = /response has status:? (\d{3})/;

/** Times out after `REQUEST_TIMEOUT_MS` without progress, however long it takes in total. */
async function downloadFile({ accountId, url, token, fileName }: DownloadRequest): Promise<File> {
  const directory = getDirectory(accountId, 'cache');
  directory.create({ intermediates: true, idempotent: true });
  const controller = new AbortController();
  const timeout = startIdleTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    return await File.downloadFileAsync(url, new File(directory, fileName), {
      headers: { Authorization: `Bearer ${token}` },
      idempotent: true,
      signal: controller.signal,
      onProgress: timeout.restart,
    });
  } catch (error) {
    if (controller.signal.aborted) throw new ApiError('timeout');
    const status = STATUS_PATTERN.exec(String(error))?.[1];
    throw status ? new DownloadStatusError(Number(status)) : error;
  } finally {
    timeout.clear();
  }
}

export function createSharing(): SharingService {
  return {
    async shareDownload(request) {
      const file = await downloadFile(request);
      await shareAsync(file.uri, { mimeType: request.mimeType });
    },
  };
}
