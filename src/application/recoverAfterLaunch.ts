import { listUnreferencedFiles } from '@/data/unreferencedFileRepository';

import type { AppContext } from './appContext';
import { recoverCaptures } from './capture/recoverCaptures';
import { resumeProcessing } from './documents/processPages';
import { recoverLibraryCopies } from './library/syncPhotoLibrary';
import { purgeDeletedScans } from './scans/deleteScans';
import { recoverRecordings } from './video/exportRecording';

async function removeOrphanFiles(context: AppContext): Promise<void> {
  await context.mediaStore.removeUnreferencedFiles(await listUnreferencedFiles(context.database));
}

/**
 * Finishes what earlier launches left. Call it before any other use case, without waiting: each
 * step queues its first query at once, so it never sees the work of this launch. A step that
 * fails is repeated at the next launch.
 */
export async function recoverAfterLaunch(context: AppContext): Promise<void> {
  const captureRecovery = recoverCaptures(context);
  await Promise.allSettled([
    captureRecovery,
    recoverRecordings(context, captureRecovery),
    removeOrphanFiles(context),
    recoverLibraryCopies(context),
    purgeDeletedScans(context),
    resumeProcessing(context),
    context.mediaStore.removeStaleTemporaryFiles(),
  ]);
}
