import {
  captureTable,
  findCapture,
  listIdsQueuedForLibrary,
  resetInterruptedLibraryStatuses,
} from '@/data/captureRepository';
import type { Capture } from '@/domain/capture';
import { getErrorCode } from '@/domain/errors';

import type { AppContext, LibraryProblem } from '../appContext';
import { addToLibrary } from './addToLibrary';

/** Add-only access cannot list the library, so the row journals the copy to keep it single. */
async function copyCapture(context: AppContext, id: string): Promise<void> {
  const updateCapture = (changes: Partial<Capture>, changedTables = ['captures']) =>
    context.database.write(changedTables, (transaction) =>
      captureTable.update(transaction, id, changes),
    );
  const capture = await findCapture(context.database, id);
  if (!capture) return;
  if ((await context.services.fileStorage.getByteCount(capture.localUri)) === null) {
    await updateCapture({ libraryStatus: 'unconfirmed' });
    return;
  }

  await updateCapture({ libraryStatus: 'copying' }, []);
  const assetIds = await addToLibrary(context, capture).catch(async (error) => {
    await updateCapture({
      libraryStatus: getErrorCode(error) === 'timeout' ? 'unconfirmed' : 'queued',
    });
    throw error;
  });
  await updateCapture({ ...assetIds, libraryStatus: 'copied' });
}

async function copyQueuedCaptures(
  context: AppContext,
  mayPrompt: boolean,
): Promise<LibraryProblem> {
  const ids = await listIdsQueuedForLibrary(context.database);
  if (ids.length === 0) return null;

  const { permission } = context.services.photoLibrary;
  let status = await permission.getStatus();
  if (status === 'undetermined' && mayPrompt) status = await permission.request();
  if (status !== 'granted') return 'no_access';

  let problem: LibraryProblem = null;
  for (const id of ids) {
    await copyCapture(context, id).catch(() => (problem = 'copy_failed'));
  }
  return problem;
}

/** Copies each kept capture to the library, once. Reports through `libraryProblem`. */
export function syncPhotoLibrary(
  context: AppContext,
  options: { mayPrompt: boolean },
): Promise<void> {
  return context.libraryQueue.enqueue(async () => {
    const problem = await copyQueuedCaptures(context, options.mayPrompt).catch(
      (): LibraryProblem => 'copy_failed',
    );
    context.libraryProblem.setState(problem, true);
  });
}

/** Prompts again, or opens the system settings where the system no longer prompts. */
export async function requestLibraryAccess(context: AppContext): Promise<void> {
  const { photoLibrary, system } = context.services;
  if ((await photoLibrary.permission.getStatus()) === 'blocked') await system.openSettings();
  else await photoLibrary.permission.request();
  await syncPhotoLibrary(context, { mayPrompt: false });
}

export async function recoverLibraryCopies(context: AppContext): Promise<void> {
  await context.database.write(['captures'], resetInterruptedLibraryStatuses);
  await syncPhotoLibrary(context, { mayPrompt: false });
}
