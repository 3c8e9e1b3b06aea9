import { useMutation } from '@tanstack/react-query';

import { ApiError } from '@/shared/api';
import { useServices } from '@/shared/services';
import { DownloadStatusError } from '@/shared/services/sharing';
import { useAccount } from '@/shared/session';
import { useErrorToast } from '@/shared/ui';

const TOO_MANY_REQUESTS = 429;

/** Downloads the account's archive and opens the share sheet. A failure shows a toast. */
export function useExportData() {
  const { accountId, token, serverUrl } = useAccount();
  const { sharing, network } = useServices();
  const showError = useErrorToast();

  function toApiError(error: unknown): ApiError {
    if (error instanceof ApiError) return error;
    if (error instanceof DownloadStatusError) {
      return new ApiError(error.status === TOO_MANY_REQUESTS ? 'rate_limited' : 'unknown');
    }
    return new ApiError(network.isOnline() ? 'unreachable' : 'offline');
  }

  return useMutation({
    mutationFn: () =>
      sharing.shareDownload({
        accountId,
        token,
        url: `${serverUrl}/account/export`,
        fileName: 'murmo-export.zip',
        mimeType: 'application/zip',
      }),
    onError: (error) => showError(toApiError(error)),
  });
}
