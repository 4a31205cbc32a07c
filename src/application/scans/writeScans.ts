import type { Transaction } from '@/data/database';

import type { AppContext } from '../appContext';

/** Runs `body` in a transaction on the scans, then removes the journalled paths that it returns. */
export async function writeScans(
  context: AppContext,
  body: (transaction: Transaction) => Promise<string[]>,
): Promise<void> {
  const paths = await context.database.write(['scans', 'scanPages'], body);
  await context.mediaStore.removeUnreferencedFiles(paths);
}
