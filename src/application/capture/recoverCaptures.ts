import { captureTable, listCapturesByStatus } from '@/data/captureRepository';

import type { AppContext } from '../appContext';
import { removeCaptures } from './removeCaptures';

/** Sends each interrupted save whose file is complete to Review, and removes the others. */
export async function recoverCaptures(context: AppContext): Promise<void> {
  for (const capture of await listCapturesByStatus(context.database, 'saving')) {
    if ((await context.services.fileStorage.getByteCount(capture.localUri)) === null) {
      await removeCaptures(context, [capture.id]);
    } else {
      await context.database.write(['captures'], (transaction) =>
        captureTable.update(transaction, capture.id, { status: 'pending' }),
      );
    }
  }
}
