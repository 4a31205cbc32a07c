import { captureTable } from '@/data/captureRepository';
import type { Transaction } from '@/data/database';
import { getFileExtension, type Capture } from '@/domain/capture';
import type { StampFields } from '@/domain/stamp';

import type { AppContext } from '../appContext';
import { syncPhotoLibrary } from '../library/syncPhotoLibrary';
import { removeCaptures } from './removeCaptures';

type RequiredFields = StampFields &
  Pick<Capture, 'id' | 'kind' | 'status' | 'width' | 'height' | 'byteCount'>;

export function createCapture(
  fields: RequiredFields & Partial<Capture>,
  fileName = fields.id,
): Capture {
  return {
    localUri: `captures/${fileName}.${getFileExtension(fields)}`,
    thumbnailUri: `thumbnails/${fileName}.jpg`,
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
  /** Runs in the transaction that makes the capture visible. */
  onPublish?: (transaction: Transaction) => Promise<unknown>;
}

/**
 * Journals the row, writes the files, then publishes the row. A failure leaves neither; after a
 * process end, `recoverCaptures` completes or removes the save.
 */
export async function storeCapture(context: AppContext, request: StoreRequest): Promise<void> {
  const { capture, writeFiles, onInsert, onPublish } = request;
  await context.database.write([], async (transaction) => {
    await captureTable.insert(transaction, { ...capture, status: 'saving' });
    await onInsert?.(transaction, capture);
  });
  try {
    await writeFiles();
    await context.database.write(['captures'], async (transaction) => {
      await captureTable.update(transaction, capture.id, { status: capture.status });
      await onPublish?.(transaction);
    });
  } catch (error) {
    await Promise.allSettled([removeCaptures(context, [capture.id])]);
    throw error;
  }
  if (capture.status === 'kept') void syncPhotoLibrary(context, { mayPrompt: true });
}
