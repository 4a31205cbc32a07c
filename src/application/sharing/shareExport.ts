import { throwIfAborted, waitForMs } from '@/domain/async';
import type { FileWriter } from '@/services/FileStorage';

import type { AppContext } from '../appContext';

export interface ExportedFile {
  path: string;
  mimeType: string;
}

export interface ExportOptions {
  signal?: AbortSignal;
  onProgress?: (completedCount: number, totalCount: number) => void;
  /** The files are ready and the system share sheet opens, so it is too late to cancel. */
  onPrepared?: () => void;
}

/**
 * Runs `writeFiles` in a new temporary directory and opens the system share sheet for its result.
 * A failed or cancelled export is removed at once. On Android the receiving app reads the files
 * later, so a shared export stays until the next share or launch, or until one of
 * `options.sourcePaths` is removed.
 * @throws `cancelled` when `options.signal` aborts.
 */
export async function shareExport(
  context: AppContext,
  writeFiles: (outputDirectory: string) => Promise<ExportedFile[]>,
  options: ExportOptions & { sourcePaths: string[] },
): Promise<void> {
  const { fileStorage, sharing, system } = context.services;
  await context.mediaStore.removeSharedFiles();

  const outputDirectory = await context.mediaStore.createTemporaryDirectory();
  try {
    // The system suspends the app when the screen locks.
    const releaseWakeLock = system.keepScreenAwake();
    const files = await writeFiles(outputDirectory).finally(releaseWakeLock);
    throwIfAborted(options.signal);
    options.onPrepared?.();
    await sharing.shareFiles(
      files.map(({ path, mimeType }) => ({ uri: fileStorage.getUri(path), mimeType })),
    );
    context.mediaStore.retainSharedFiles(outputDirectory, options.sourcePaths);
  } catch (error) {
    await Promise.allSettled([fileStorage.remove(outputDirectory)]);
    throw error;
  }
}

/** File writes are synchronous underneath, so a loop must yield for a tap on Cancel to arrive. */
export async function yieldUnlessAborted(signal: AbortSignal | undefined): Promise<void> {
  await waitForMs(0);
  throwIfAborted(signal);
}

/** Runs `exportItem` for one item at a time, with progress and cancellation between items. */
export async function exportEachItem<Item>(
  items: readonly Item[],
  options: ExportOptions,
  exportItem: (item: Item, index: number) => Promise<void>,
): Promise<void> {
  for (const [index, item] of items.entries()) {
    options.onProgress?.(index, items.length);
    await yieldUnlessAborted(options.signal);
    await exportItem(item, index);
  }
  options.onProgress?.(items.length, items.length);
}

/** Opens `path` for `writeContents`, and closes it also after a failure. */
export async function writeStreamedFile(
  context: AppContext,
  path: string,
  writeContents: (writer: FileWriter) => Promise<void>,
): Promise<void> {
  const writer = await context.services.fileStorage.openWriter(path);
  try {
    await writeContents(writer);
  } finally {
    await writer.close();
  }
}
