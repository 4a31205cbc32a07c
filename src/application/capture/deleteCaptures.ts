import { listCapturesById } from '@/data/captureRepository';
import type { Capture } from '@/domain/capture';

import type { AppContext } from '../appContext';
import { removeCaptures } from './removeCaptures';

export type DeletionOutcome = 'deleted' | 'library_refused' | 'library_failed';

function listLibraryAssetIds(captures: Capture[]): string[] {
  return captures
    .flatMap((capture) => [capture.libraryAssetId, capture.libraryClipAssetId])
    .filter((assetId) => assetId !== null);
}

/**
 * Deletes captures from the app and, with `includesLibrary`, from the photo library first.
 * Unless the library's copies are deleted as requested, the app's are kept too.
 */
export function deleteCaptures(
  context: AppContext,
  ids: string[],
  { includesLibrary }: { includesLibrary: boolean },
): Promise<DeletionOutcome> {
  // A copy in progress finishes first, so its asset id is known and its file is not removed.
  return context.libraryQueue.enqueue(async () => {
    const captures = await listCapturesById(context.database, ids);
    const assetIds = includesLibrary ? listLibraryAssetIds(captures) : [];
    if (assetIds.length > 0) {
      const result = await context.services.photoLibrary.deleteAssets(assetIds).catch(() => null);
      if (result !== 'deleted') return result === 'refused' ? 'library_refused' : 'library_failed';
    }
    await removeCaptures(context, ids);
    return 'deleted';
  });
}
