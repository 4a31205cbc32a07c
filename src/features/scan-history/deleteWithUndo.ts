import type { AppContext } from '@/application/appContext';
import { beginScanDeletion } from '@/application/scans/deleteScans';
import { showErrorToast, showToast, useToastStore } from '@/store/toastStore';

const RESTORE_FAILURE_MESSAGE = 'Couldn’t restore this scan.';

/** The scan can be restored for exactly as long as the toast that offers Undo is shown. */
export async function deleteWithUndo(context: AppContext, id: string): Promise<void> {
  const deletion = await beginScanDeletion(context, id);
  let isUndoRequested = false;
  const undoDeletion = () => {
    isUndoRequested = true;
    deletion.undo().then(
      (isRestored) => isRestored || showToast({ message: RESTORE_FAILURE_MESSAGE, tone: 'error' }),
      (error) => showErrorToast(error, RESTORE_FAILURE_MESSAGE),
    );
  };
  showToast({
    message: 'Scan deleted',
    tone: 'success',
    action: { label: 'Undo', onPress: undoDeletion },
  });

  // This resumes after the current event, in which a press of Undo hides the toast first.
  await new Promise<void>((resolve) => {
    const unsubscribe = useToastStore.subscribe(() => {
      unsubscribe();
      resolve();
    });
  });
  // After a failure the scan stays hidden, and the next launch removes it.
  if (!isUndoRequested) await Promise.allSettled([deletion.commit()]);
}
