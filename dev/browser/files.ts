import { Asset } from 'expo-asset';

import {
  DIRECTORY_NAMES,
  type DirectoryName,
  type FileDirectory,
  type FileService,
} from '@/shared/services/files';

/** Stores files in the origin private file system, so that they survive a reload. */
export function createBrowserFiles(): FileService {
  let lastOperation: Promise<unknown> = Promise.resolve();

  function enqueue<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = lastOperation.then(operation);
    lastOperation = result.catch(() => undefined);
    return result;
  }

  function openDirectory(accountId: string, directoryName: DirectoryName): FileDirectory {
    async function getHandle(): Promise<FileSystemDirectoryHandle> {
      const root = await navigator.storage.getDirectory();
      return root.getDirectoryHandle(`${accountId}-${directoryName}`, { create: true });
    }

    function readFile(name: string, type?: string): Promise<File | null> {
      return enqueue(async () => {
        const handle = await (await getHandle()).getFileHandle(name).catch(ignoreNotFound);
        // A copy stays readable after the stored file is replaced or removed.
        return handle && new File([await (await handle.getFile()).arrayBuffer()], name, { type });
      });
    }

    function writeFile(name: string, bytes: Uint8Array, keepExistingData: boolean): Promise<void> {
      return enqueue(async () => {
        const handle = await (await getHandle()).getFileHandle(name, { create: true });
        const position = keepExistingData ? (await handle.getFile()).size : 0;
        const writable = await handle.createWritable({ keepExistingData });
        await writable.write({ type: 'write', position, data: bytes.slice() });
        await writable.close();
      });
    }

    return {
      write: (name, bytes) => writeFile(name, bytes, false),
      append: (name, bytes) => writeFile(name, bytes, true),
      getUploadPart: readFile,

      async read(name) {
        const file = await readFile(name);
        return file && new Uint8Array(await file.arrayBuffer());
      },

      async getUri(name) {
        const file = await readFile(name);
        return file && URL.createObjectURL(file);
      },

      remove: (name) =>
        enqueue(async () => {
          await (await getHandle()).removeEntry(name).catch(ignoreNotFound);
        }),

      list: () =>
        enqueue(async () => {
          const directory = (await getHandle()) as unknown as {
            values(): AsyncIterable<FileSystemFileHandle>;
          };
          const entries = [];
          for await (const handle of directory.values()) {
            const file = await handle.getFile();
            entries.push({ name: file.name, byteCount: file.size, modifiedAt: file.lastModified });
          }
          return entries;
        }),
    };
  }

  return {
    openDirectory,

    removeAccountFiles: (accountId, directoryNames = DIRECTORY_NAMES) =>
      enqueue(async () => {
        const root = await navigator.storage.getDirectory();
        for (const directoryName of directoryNames) {
          await root
            .removeEntry(`${accountId}-${directoryName}`, { recursive: true })
            .catch(ignoreNotFound);
        }
      }),

    async readAsset(assetModule) {
      const response = await fetch(Asset.fromModule(assetModule).uri);
      return new Uint8Array(await response.arrayBuffer());
    },
  };
}

function ignoreNotFound(error: unknown): null {
  if (error instanceof DOMException && error.name === 'NotFoundError') return null;
  throw error;
}
