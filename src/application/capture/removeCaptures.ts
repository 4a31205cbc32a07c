import { deleteCaptureRows, listCapturesById } from '@/data/captureRepository';
import type { Transaction } from '@/data/database';
import { addUnreferencedFiles } from '@/data/unreferencedFileRepository';
import { getCapturePaths, type Capture } from '@/domain/capture';

import type { AppContext } from '../appContext';

/** Deletes the rows and journals their files. Returns the paths to remove after the commit. */
export async function unlinkCaptures(
  transaction: Transaction,
  captures: Capture[],
): Promise<string[]> {
  const paths = captures.flatMap(getCapturePaths);
  await addUnreferencedFiles(transaction, paths);
  await deleteCaptureRows(
    transaction,
    captures.map((capture) => capture.id),
  );
  return paths;
}

/** Removes captures from the app. The photo library's copies stay. */
export async function removeCaptures(context: AppContext, ids: string[]): Promise<void> {
  const paths = await context.database.write(['captures'], async (transaction) =>
    unlinkCaptures(transaction, await listCapturesById(transaction, ids)),
  );
  await context.mediaStore.removeUnreferencedFiles(paths);
}
