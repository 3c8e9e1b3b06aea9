/** `drafts` and `outbox` hold unsent audio. The operating system may clear `cache` at any time. */
export type DirectoryName = 'drafts' | 'outbox' | 'cache';

type FileEntry = { name: string; byteCount: number; modifiedAt: number };

/**
 * One directory of one account. Operations take effect in call order.
 * Persist file names, never URIs: the iOS container path changes on every upgrade.
 */
export interface FileDirectory {
  /** Replaces the file atomically. */
  write(name: string, bytes: Uint8Array): Promise<void>;
  /** Creates the file if it does not exist. */
  append(name: string, bytes: Uint8Array): Promise<void>;
  /** Resolves to null if the file does not exist. */
  read(name: string): Promise<Uint8Array | null>;
  /** Does nothing if the file does not exist. */
  remove(name: string): Promise<void>;
  list(): Promise<FileEntry[]>;
  /** A URI for the audio player, or null if the file does not exist. */
  getUri(name: string): Promise<string | null>;
  /** A value for `FormData.append`, or null if the file does not exist. */
  getUploadPart(name: string, contentType: string): Promise<Blob | null>;
}

export interface FileService {
  openDirectory(accountId: string, directoryName: DirectoryName): FileDirectory;
  /** Removes the given directories of the account, by default all of them. */
  removeAccountFiles(accountId: string, directoryNames?: readonly DirectoryName[]): Promise<void>;
  /** Reads a bundled asset, given the value of its import. */
  readAsset(assetModule: number): Promise<Uint8Array>;
}

export const DIRECTORY_NAMES: readonly DirectoryName[] = ['drafts', 'outbox', 'cache'];
