import { Directory, File, FileMode, Paths } from 'expo-file-system';

import { createAppError } from '@/domain/errors';
import type { FileStorage } from '@/services/FileStorage';

import { createPrivateDirectory } from './privateDirectory';
import { runWrite } from './storageErrors';

/** plugins/withShareProviderPaths.js names this directory too. */
const ROOT_NAME = 'storage';

const getFile = (path: string) => new File(Paths.document, ROOT_NAME, path);
const getDirectory = (path: string) => new Directory(Paths.document, ROOT_NAME, path);

function requireFile(file: File): File {
  if (!file.exists) throw createAppError('missing_file', `${file.name} does not exist.`);
  return file;
}

function findEntry(path: string): Directory | File | null {
  const directory = getDirectory(path);
  if (directory.exists) return directory;
  const file = getFile(path);
  return file.exists ? file : null;
}

function createDirectory(directory: Directory): void {
  createPrivateDirectory(ROOT_NAME);
  directory.create({ idempotent: true, intermediates: true });
}

function prepareDestination(path: string): File {
  const file = getFile(path);
  createDirectory(file.parentDirectory);
  return file;
}

/**
 * `File.write` is not used: on Android it makes one `FileChannel.write` call, which truncates the
 * data without an error when the disk fills. A handle writes every byte or throws.
 */
function openForWriting(path: string) {
  const file = prepareDestination(path);
  file.create({ overwrite: true });
  return file.open(FileMode.WriteOnly);
}

function moveFile(source: File, destinationPath: string): Promise<void> {
  return runWrite(() => requireFile(source).move(prepareDestination(destinationPath)));
}

export const fileStorage: FileStorage = {
  getUri: (path) => Paths.join(Paths.document, ROOT_NAME, path),

  readBytes: async (path) => requireFile(getFile(path)).bytes(),

  async readRange(path, offset, byteCount) {
    const handle = requireFile(getFile(path)).open(FileMode.ReadOnly);
    try {
      handle.offset = offset;
      return handle.readBytes(byteCount);
    } finally {
      handle.close();
    }
  },

  writeBytes: (path, bytes) =>
    runWrite(() => {
      const handle = openForWriting(path);
      try {
        handle.writeBytes(bytes);
      } finally {
        handle.close();
      }
    }),

  async openWriter(path) {
    const handle = await runWrite(() => openForWriting(path));
    return {
      write: (bytes) => runWrite(() => handle.writeBytes(bytes)),
      close: () => runWrite(() => handle.close()),
    };
  },

  createDirectory: (path) => runWrite(() => createDirectory(getDirectory(path))),

  move: (sourcePath, destinationPath) => moveFile(getFile(sourcePath), destinationPath),

  copy: (sourcePath, destinationPath) =>
    runWrite(() => requireFile(getFile(sourcePath)).copy(prepareDestination(destinationPath))),

  moveFromUri: (sourceUri, destinationPath) => moveFile(new File(sourceUri), destinationPath),

  remove: async (path) => findEntry(path)?.delete(),

  async listDirectory(path) {
    const directory = getDirectory(path);
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },

  getByteCount: async (path) => findEntry(path)?.size ?? null,

  getAvailableByteCount: async () => Paths.availableDiskSpace,
};
