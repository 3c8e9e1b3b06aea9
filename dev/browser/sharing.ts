import { DownloadStatusError, type SharingService } from '@/shared/services/sharing';

/** Saves the file as a browser download instead of opening a share sheet. */
export function createBrowserSharing(): SharingService {
  return {
    async shareDownload({ url, token, fileName }) {
      const response = await fetch(url, { headers: { Authorization: `Bearer ${token}` } });
      if (!response.ok) throw new DownloadStatusError(response.status);
      const link = document.createElement('a');
      link.href = URL.createObjectURL(await response.blob());
      link.download = fileName;
      link.click();
    },
  };
}
