import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';

import {
  DIRECTORY_NAMES,
  type DirectoryName,
  type FileDirectory,
  type FileService,
} from '@/shared/services/files';

export function getDirectory(accountId: string, directoryName: DirectoryName): Directory {
  const root = directoryName === 'cache' ? Paths.cache : Paths.document;
  return new Directory(root, 'accounts', accountId, directoryName);
}

function openDirectory(accountId: string, directoryName: DirectoryName): FileDirectory {
  const directory = getDirectory(accountId, directoryName);

  function findFile(name: string): File | null {
    const file = new File(directory, name);
    return file.exists ? file : null;
  }

  // Runs before every write, because the system can remove a cache directory while the app runs.
  function createDirectory(): void {
    directory.create({ intermediates: true, idempotent: true });
  }

  return {
    async write(name, bytes) {
      createDirectory();
      const partialFile = new File(directory, `${name}.partial`);
      partialFile.write(bytes);
      partialFile.moveSync(new File(directory, name), { overwrite: true });
    },

    async append(name, bytes) {
      createDirectory();
      new File(directory, name).write(bytes, { append: true });
    },

    async read(name) {
      return findFile(name)?.bytesSync() ?? null;
    },

    async remove(name) {
      findFile(name)?.delete();
    },

    async list() {
      if (!directory.exists) return [];
      return directory
        .list()
        .filter((entry) => entry instanceof File)
        .map((file) => ({
          name: file.name,
          byteCount: file.size,
          modifiedAt: file.lastModified ?? 0,
        }));
    },

    async getUri(name) {
      return findFile(name)?.uri ?? null;
    },

    async getUploadPart(name, contentType) {
      const file = findFile(name);
      // React Native's FormData streams a `{ uri }` part from disk; its declared type is Blob.
      return file && ({ uri: file.uri, name, type: contentType } as unknown as Blob);
    },
  };
}

export function createFiles(): FileService {
  return {
    openDirectory,

    async removeAccountFiles(accountId, directoryNames = DIRECTORY_NAMES) {
      for (const directoryName of directoryNames) {
        const directory = getDirectory(accountId, directoryName);
        if (directory.exists) directory.delete();
      }
    },

    async readAsset(assetModule) {
      const asset = await Asset.fromModule(assetModule).downloadAsync();
      return new File(asset.localUri ?? asset.uri).bytes();
    },
  };
}
