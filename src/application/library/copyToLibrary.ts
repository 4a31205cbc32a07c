import { captureTable, findCapture } from '@/data/captureRepository';
import { createAppError } from '@/domain/errors';

import type { AppContext } from '../appContext';
import { requestLibraryAccess, syncPhotoLibrary } from './syncPhotoLibrary';

/**
 * Copies one capture at the user's request, also one whose earlier copy is unconfirmed.
 * @throws `missing_file` when the capture's file is gone.
 */
export async function copyToLibrary(
  context: AppContext,
  id: string,
): Promise<'copied' | 'no_access' | 'copy_failed'> {
  const { fileStorage, photoLibrary } = context.services;
  const capture = await findCapture(context.database, id);
  if (!capture || (await fileStorage.getByteCount(capture.localUri)) === null) {
    throw createAppError('missing_file', `Capture ${id} has no file.`);
  }
  if (capture.libraryStatus === 'unconfirmed') {
    await context.database.write(['captures'], (transaction) =>
      captureTable.update(transaction, id, { libraryStatus: 'queued' }),
    );
  }
  const hasAccess = (await photoLibrary.permission.getStatus()) === 'granted';
  await (hasAccess
    ? syncPhotoLibrary(context, { mayPrompt: false })
    : requestLibraryAccess(context));
  if ((await findCapture(context.database, id))?.libraryStatus === 'copied') return 'copied';
  return context.libraryProblem.getState() ?? 'copy_failed';
}
