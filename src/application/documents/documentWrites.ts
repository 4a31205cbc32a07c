import type { Transaction } from '@/data/database';
import { findCustomTitle } from '@/data/documentRepository';
import { listPages } from '@/data/scanPageRepository';
import { unlinkScan, updateDocumentScan } from '@/data/scanRepository';
import { addUnreferencedFiles, clearUnreferencedFiles } from '@/data/unreferencedFileRepository';
import { deriveTitle, joinPageTexts } from '@/domain/documents/page';
import { getScanDirectory } from '@/domain/scan';

import type { AppContext } from '../appContext';
import { writeScans } from '../scans/writeScans';

/** Returns a new name each time, because a stored file is never overwritten. */
export function createPageFilePath(context: AppContext, scanId: string): string {
  return `${getScanDirectory(scanId)}/${context.services.system.createUuid()}.jpg`;
}

/** Derives the history entry from the pages. A document without pages is deleted. */
async function updateHistoryEntry(transaction: Transaction, scanId: string): Promise<string[]> {
  const pages = await listPages(transaction, scanId);
  if (pages.length === 0) return unlinkScan(transaction, scanId);
  const ocrText = joinPageTexts(pages.map((page) => page.text));
  await updateDocumentScan(transaction, scanId, {
    title: (await findCustomTitle(transaction, scanId)) ?? deriveTitle(ocrText),
    ocrText,
    ocrLanguage: pages[0].script,
    imageUri: pages[0].image?.uri ?? null,
    pageCount: pages.length,
  });
  return [];
}

/** Returns the paths, if any, to which no row refers after the change. */
type DocumentChange = (transaction: Transaction) => Promise<string[] | void>;

/** Commits `change` together with the history entry, then removes the files that it released. */
export function changeDocument(
  context: AppContext,
  scanId: string,
  change: DocumentChange,
): Promise<void> {
  return writeScans(context, async (transaction) => {
    const releasedPaths = (await change(transaction)) ?? [];
    await addUnreferencedFiles(transaction, releasedPaths);
    return [...releasedPaths, ...(await updateHistoryEntry(transaction, scanId))];
  });
}

/**
 * Writes `files`, then commits the `change` that refers to them. They are journalled until that
 * commit, so neither a failure nor a process end leaves an orphan.
 */
export async function changeDocumentWithFiles(
  context: AppContext,
  scanId: string,
  files: { path: string; bytes: Uint8Array }[],
  change: DocumentChange,
): Promise<void> {
  const paths = files.map((file) => file.path);
  await context.database.write([], (transaction) => addUnreferencedFiles(transaction, paths));
  try {
    for (const { path, bytes } of files) await context.mediaStore.writeAtomically(path, bytes);
    await changeDocument(context, scanId, async (transaction) => {
      await clearUnreferencedFiles(transaction, paths);
      return change(transaction);
    });
  } catch (error) {
    await context.mediaStore.removeUnreferencedFiles(paths);
    throw error;
  }
}
