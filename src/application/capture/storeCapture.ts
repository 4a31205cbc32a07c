import { captureTable } from '@/data/captureRepository';
import type { Transaction } from '@/data/database';
import type { Capture } from '@/domain/capture';

import type { AppContext } from '../appContext';
import { syncPhotoLibrary } from '../library/syncPhotoLibrary';
import type { StampFields } from './captureContext';
import { removeCaptures } from './removeCaptures';

type RequiredFields = StampFields &
  Pick<Capture, 'id' | 'kind' | 'status' | 'width' | 'height' | 'byteCount'>;

export function createCapture(fields: RequiredFields & Partial<Capture>): Capture {
  return {
    localUri: `captures/${fields.id}.${fields.kind === 'video' ? 'mp4' : 'jpg'}`,
    thumbnailUri: `thumbnails/${fields.id}.jpg`,
    clipUri: null,
    libraryStatus: 'queued',
    libraryAssetId: null,
    libraryClipAssetId: null,
    burstGroupId: null,
    sharpness: null,
    durationMs: null,
    isEdit: false,
    ...fields,
  };
}

export interface StoreRequest {
  capture: Capture;
  /** Creates the capture's files atomically, `localUri` last: recovery takes it as complete. */
  writeFiles: () => Promise<void>;
  /** Adds related rows in the capture's own transaction. */
  onInsert?: (transaction: Transaction, capture: Capture) => Promise<unknown>;
}

/**
 * Journals the row, writes the files, then publishes the row. A failure leaves neither; after a
 * process end, `recoverCaptures` completes or removes the save.
 */
export async function storeCapture(context: AppContext, request: StoreRequest): Promise<void> {
  const { capture, writeFiles, onInsert } = request;
  await context.database.write([], async (transaction) => {
    await captureTable.insert(transaction, { ...capture, status: 'saving' });
    await onInsert?.(transaction, capture);
  });
  try {
    await writeFiles();
    await context.database.write(['captures'], (transaction) =>
      captureTable.update(transaction, capture.id, { status: capture.status }),
    );
  } catch (error) {
    await Promise.allSettled([removeCaptures(context, [capture.id])]);
    throw error;
  }
  if (capture.status === 'kept') void syncPhotoLibrary(context, { mayPrompt: true });
}
