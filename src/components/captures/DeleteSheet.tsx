import { useState } from 'react';

import { deleteCaptures } from '@/application/capture/deleteCaptures';
import type { SelectionSummary } from '@/data/galleryRepository';
import { formatCount } from '@/domain/text';
import { useAppContext } from '@/store/AppContextProvider';
import { showToast } from '@/store/toastStore';
import { useAsyncAction } from '@/store/useAsyncAction';

import { RowGroup } from '../Card';
import { ConfirmSheet } from '../ConfirmSheet';
import { SwitchRow } from '../Row';
import { formatSelection } from './captureLabels';

const LIBRARY_MESSAGES = {
  library_refused: 'Nothing deleted: removing from your photo library wasn’t allowed.',
  library_failed: 'Nothing deleted: removing from your photo library failed.',
};

interface DeleteSheetProps {
  ids: string[];
  summary: SelectionSummary;
  onDeleted: () => void;
  onClose: () => void;
}

function formatWarning({ itemCount, libraryCount }: SelectionSummary): string {
  const uncopiedCount = itemCount - libraryCount;
  if (uncopiedCount === 0) return 'This can’t be undone.';
  const subject = itemCount === 1 ? 'It' : formatCount(uncopiedCount, 'item');
  return `${subject} may exist only in Jotlens. This can’t be undone.`;
}

export function DeleteSheet({ ids, summary, onDeleted, onClose }: DeleteSheetProps) {
  const context = useAppContext();
  const action = useAsyncAction();
  const [includesLibrary, setIncludesLibrary] = useState(false);
  const copies = summary.libraryCount === 1 ? 'the copy there' : 'the copies there';

  async function deleteSelection() {
    const outcome = await deleteCaptures(context, ids, { includesLibrary });
    if (outcome !== 'deleted') {
      showToast({ message: LIBRARY_MESSAGES[outcome], tone: 'error' });
      return;
    }
    showToast({ message: `${formatSelection(summary)} deleted`, tone: 'success' });
    onDeleted();
  }

  return (
    <ConfirmSheet
      title={`Delete ${formatSelection(summary)}?`}
      message={formatWarning(summary)}
      confirmLabel="Delete"
      isBusy={action.isRunning}
      onConfirm={() => action.run(deleteSelection, 'Deleting failed. Try again.')}
      onClose={onClose}
    >
      {summary.libraryCount > 0 && (
        <RowGroup>
          <SwitchRow
            icon="images-outline"
            title="Also remove from photo library"
            subtitle={includesLibrary ? `On: deletes ${copies}` : `Off: keeps ${copies}`}
            isOn={includesLibrary}
            onChange={setIncludesLibrary}
          />
        </RowGroup>
      )}
    </ConfirmSheet>
  );
}
