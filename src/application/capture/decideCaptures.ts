import { listCapturesById, markCapturesKept } from '@/data/captureRepository';

import type { AppContext } from '../appContext';
import { syncPhotoLibrary } from '../library/syncPhotoLibrary';
import { unlinkCaptures } from './removeCaptures';

/**
 * Applies a Review decision in one transaction. Captures that are no longer pending are
 * skipped, so repeating a decision changes nothing. The library copies follow in the background.
 */
export async function decideCaptures(
  context: AppContext,
  decision: { keptIds: string[]; discardedIds: string[] },
): Promise<void> {
  const paths = await context.database.write(['captures'], async (transaction) => {
    await markCapturesKept(transaction, decision.keptIds);
    const captures = await listCapturesById(transaction, decision.discardedIds);
    const pendingCaptures = captures.filter((capture) => capture.status === 'pending');
    return unlinkCaptures(transaction, pendingCaptures);
  });
  if (decision.keptIds.length > 0) void syncPhotoLibrary(context, { mayPrompt: true });
  await context.mediaStore.removeUnreferencedFiles(paths);
}
