import { createAppError } from '@/domain/errors';
import type { FileStorage } from '@/services/FileStorage';

import type { Database } from './database';
import { clearUnreferencedFiles } from './unreferencedFileRepository';

export const MIN_FREE_BYTE_COUNT = 200 * 1024 * 1024;
const TEMPORARY_DIRECTORY = 'temporary';

export interface MediaStore {
  /** @throws `storage_full` when less than 200 MB is free. */
  requireFreeSpace(): Promise<void>;
  /** After a failure, `path` does not exist and no temporary file remains. */
  writeAtomically(path: string, bytes: Uint8Array): Promise<void>;
  /** Creates an empty directory that the caller removes, or else the next launch does. */
  createTemporaryDirectory(): Promise<string>;
  /** Runs `body` with a new temporary directory, and removes the directory afterwards. */
  runInTemporaryDirectory<Result>(body: (directory: string) => Promise<Result>): Promise<Result>;
  /** Has the temporary `directory` removed together with any of `sourcePaths`. */
  retainSharedFiles(directory: string, sourcePaths: string[]): void;
  /** Removes the directory that `retainSharedFiles` was last given. Never rejects. */
  removeSharedFiles(): Promise<void>;
  /** Removes the temporary files of earlier launches. */
  removeStaleTemporaryFiles(): Promise<void>;
  /** Removes journalled files. Never rejects: what remains is removed at the next launch. */
  removeUnreferencedFiles(paths: string[]): Promise<void>;
}

export function createMediaStore(
  fileStorage: FileStorage,
  database: Database,
  createUuid: () => string,
): MediaStore {
  // Each launch has its own directory, so recovery can run while new files are written.
  const launchId = createUuid();
  const createTemporaryPath = () => `${TEMPORARY_DIRECTORY}/${launchId}/${createUuid()}`;
  let sharedFiles: { directory: string; sourcePaths: Set<string> } | null = null;

  async function createTemporaryDirectory(): Promise<string> {
    const path = createTemporaryPath();
    await fileStorage.createDirectory(path);
    return path;
  }

  async function removeSharedFiles(): Promise<void> {
    const directory = sharedFiles?.directory;
    sharedFiles = null;
    if (directory) await Promise.allSettled([fileStorage.remove(directory)]);
  }

  return {
    async requireFreeSpace() {
      const availableByteCount = await fileStorage.getAvailableByteCount();
      if (availableByteCount < MIN_FREE_BYTE_COUNT) {
        throw createAppError(
          'storage_full',
          `${availableByteCount} bytes are free; the minimum is ${MIN_FREE_BYTE_COUNT}.`,
        );
      }
    },
    async writeAtomically(path, bytes) {
      const temporaryPath = createTemporaryPath();
      try {
        await fileStorage.writeBytes(temporaryPath, bytes);
        await fileStorage.move(temporaryPath, path);
      } catch (error) {
        await Promise.allSettled([fileStorage.remove(temporaryPath)]);
        throw error;
      }
    },
    createTemporaryDirectory,
    async runInTemporaryDirectory(body) {
      const directory = await createTemporaryDirectory();
      try {
        return await body(directory);
      } finally {
        await Promise.allSettled([fileStorage.remove(directory)]);
      }
    },
    retainSharedFiles(directory, sourcePaths) {
      sharedFiles = { directory, sourcePaths: new Set(sourcePaths) };
    },
    removeSharedFiles,
    async removeStaleTemporaryFiles() {
      for (const name of await fileStorage.listDirectory(TEMPORARY_DIRECTORY)) {
        if (name !== launchId) await fileStorage.remove(`${TEMPORARY_DIRECTORY}/${name}`);
      }
    },
    async removeUnreferencedFiles(paths) {
      if (paths.some((path) => sharedFiles?.sourcePaths.has(path))) await removeSharedFiles();
      const results = await Promise.allSettled(paths.map((path) => fileStorage.remove(path)));
      const removedPaths = paths.filter((_, index) => results[index].status === 'fulfilled');
      if (removedPaths.length === 0) return;
      await Promise.allSettled([
        database.write([], (transaction) => clearUnreferencedFiles(transaction, removedPaths)),
      ]);
    },
  };
}
