export interface FileWriter {
  write(bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

/**
 * The app's private directory. Paths are relative to it, and writes create parent directories.
 * Reads throw `missing_file`, and writes throw `storage_full`, where that is the cause.
 */
export interface FileStorage {
  /** Returns the absolute URI that views and native modules accept. Never store it. */
  getUri(path: string): string;
  readBytes(path: string): Promise<Uint8Array>;
  /** Returns fewer than `byteCount` bytes at the end of the file. */
  readRange(path: string, offset: number, byteCount: number): Promise<Uint8Array>;
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  openWriter(path: string): Promise<FileWriter>;
  createDirectory(path: string): Promise<void>;
  /** Renames atomically. `destinationPath` must not exist. */
  move(sourcePath: string, destinationPath: string): Promise<void>;
  copy(sourcePath: string, destinationPath: string): Promise<void>;
  /** Moves a file that another module wrote to the app's cache. */
  moveFromUri(sourceUri: string, destinationPath: string): Promise<void>;
  /** Removes a file or a whole directory. A missing path is not an error. */
  remove(path: string): Promise<void>;
  /** Returns entry names; none for a missing directory. */
  listDirectory(path: string): Promise<string[]>;
  /** Returns null for a missing file, and the total of its files for a directory. */
  getByteCount(path: string): Promise<number | null>;
  getAvailableByteCount(): Promise<number>;
}
