import { createAppError } from '@/domain/errors';
import { concatenateBytes } from '@/export/bytes';
import type { FileStorage } from '@/services/FileStorage';

import type { Scenario } from './scenario';

export interface MemoryFileStorage extends FileStorage {
  files: Map<string, Uint8Array>;
  /** The inverse of `getUri`, for fakes of native modules, which take absolute URIs. */
  getPath(uri: string): string;
}

/** `createContentUrl` gives a browser an address from which it can load a file's bytes. */
export function createMemoryFileStorage(
  scenario: Scenario,
  createContentUrl: (bytes: Uint8Array | undefined) => string = () => 'file:///jotlens',
  files = new Map<string, Uint8Array>(),
): MemoryFileStorage {
  const getPath = (uri: string) => decodeURI(uri.slice(uri.indexOf('#') + 1));
  const listPathsUnder = (path: string) =>
    files.has(path)
      ? [path]
      : [...files.keys()].filter((key) => path === '' || key.startsWith(`${path}/`));

  function readFile(path: string): Uint8Array {
    const bytes = files.get(path);
    if (!bytes) throw createAppError('missing_file', `No file at path "${path}".`);
    return bytes;
  }

  function writeFile(path: string, bytes: Uint8Array): void {
    const isFull = scenario.storage === 'full';
    files.set(path, isFull ? bytes.subarray(0, bytes.length >> 1) : bytes);
    if (isFull) throw createAppError('storage_full', `No space to write path "${path}".`);
  }

  async function moveFile(sourcePath: string, destinationPath: string): Promise<void> {
    if (files.has(destinationPath)) throw new Error(`destinationPath "${destinationPath}" exists.`);
    files.set(destinationPath, readFile(sourcePath));
    files.delete(sourcePath);
  }

  return {
    files,
    getPath,
    getUri: (path) => `${createContentUrl(files.get(path))}#${encodeURI(path)}`,
    readBytes: async (path) => readFile(path),
    readRange: async (path, offset, byteCount) => readFile(path).slice(offset, offset + byteCount),
    writeBytes: async (path, bytes) => writeFile(path, bytes),
    async openWriter(path) {
      const chunks: Uint8Array[] = [];
      files.set(path, new Uint8Array());
      return {
        async write(bytes) {
          if (scenario.storage === 'full') writeFile(path, bytes);
          chunks.push(bytes.slice());
        },
        close: async () => void files.set(path, concatenateBytes(chunks)),
      };
    },
    createDirectory: async () => undefined,
    move: moveFile,
    copy: async (sourcePath, destinationPath) => writeFile(destinationPath, readFile(sourcePath)),
    moveFromUri: (sourceUri, destinationPath) => moveFile(getPath(sourceUri), destinationPath),
    remove: async (path) => listPathsUnder(path).forEach((key) => files.delete(key)),
    async listDirectory(path) {
      const depth = path === '' ? 0 : path.split('/').length;
      return [...new Set(listPathsUnder(path).map((key) => key.split('/')[depth]))];
    },
    async getByteCount(path) {
      const paths = listPathsUnder(path);
      return paths.length === 0 ? null : paths.reduce((sum, key) => sum + readFile(key).length, 0);
    },
    getAvailableByteCount: async () => (scenario.storage === 'low' ? 150e6 : 32e9),
  };
}
