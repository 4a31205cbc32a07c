import { waitForMs } from '@/domain/async';
import { hideToast, useToastStore } from '@/store/toastStore';
import { createTestContext, listFilePaths } from '@tests/support/testContext';
import { listScanTitles, saveTestDocument } from '@tests/support/testScans';

import { deleteWithUndo } from './deleteWithUndo';

async function startDeletion() {
  const context = await createTestContext();
  await saveTestDocument(context, 'lease');
  const completion = deleteWithUndo(context, 'lease');
  await waitForMs(0);
  return { context, completion };
}

test('the files are removed only when the toast ends', async () => {
  const { context, completion } = await startDeletion();
  expect(listFilePaths(context)).toHaveLength(1);

  hideToast();
  await completion;

  expect(listFilePaths(context)).toEqual([]);
});

test('Undo restores the scan, although its press hides the toast first', async () => {
  const { context, completion } = await startDeletion();
  const { action } = useToastStore.getState().toast;

  hideToast();
  action.onPress();
  await completion;

  expect(await listScanTitles(context)).toEqual(['lease']);
  expect(listFilePaths(context)).toHaveLength(1);
});
