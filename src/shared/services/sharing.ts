export type DownloadRequest = {
  accountId: string;
  url: string;
  token: string;
  fileName: string;
  mimeType: string;
};

/** The server answered a download with the HTTP error `status`. */
export class DownloadStatusError extends Error {
  constructor(readonly status: number) {
    super(`The download failed with HTTP status ${status}`);
  }
}

export interface SharingService {
  /** Downloads `url` into the account's cache and opens the system share sheet for the file. */
  shareDownload(request: DownloadRequest): Promise<void>;
}
