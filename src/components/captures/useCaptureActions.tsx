import { useState, type ReactNode } from 'react';

import type { ExportFormat } from '@/application/sharing/exportLimits';
import { shareArchive } from '@/application/sharing/shareArchive';
import { shareCaptures } from '@/application/sharing/shareCaptures';
import { shareReport } from '@/application/sharing/shareReport';
import { summarizeSelection, type SelectionSummary } from '@/data/galleryRepository';
import { useAppContext } from '@/store/AppContextProvider';
import { showErrorToast } from '@/store/toastStore';

import { useExport } from '../useExport';
import { DeleteSheet } from './DeleteSheet';
import { ShareSheet } from './ShareSheet';

const EXPORTS = {
  files: { share: shareCaptures, title: 'Preparing to share' },
  report: { share: shareReport, title: 'Making the report' },
  archive: { share: shareArchive, title: 'Making the ZIP' },
};

interface OpenSheet {
  type: 'share' | 'delete';
  ids: string[];
  summary: SelectionSummary;
}

export interface CaptureActions {
  openSheet(type: OpenSheet['type'], ids: string[]): void;
  /** Render it anywhere in the screen. */
  sheet: ReactNode;
}

/** Sharing and deleting captures, for the Gallery and the viewer. */
export function useCaptureActions(onDeleted?: (ids: string[]) => void): CaptureActions {
  const context = useAppContext();
  const { startExport, progressSheet } = useExport();
  const [openedSheet, setOpenedSheet] = useState<OpenSheet | null>(null);
  const closeSheet = () => setOpenedSheet(null);

  function openSheet(type: OpenSheet['type'], ids: string[]) {
    summarizeSelection(context.database, ids).then(
      (summary) => setOpenedSheet({ type, ids, summary }),
      (error) => showErrorToast(error, 'Couldn’t read your photos. Try again.'),
    );
  }

  function renderSheet({ type, ids, summary }: OpenSheet) {
    function shareAs(format: ExportFormat, includesLocation: boolean) {
      closeSheet();
      void startExport({
        title: EXPORTS[format].title,
        failureMessage: 'Sharing failed. Nothing was sent.',
        run: (options) => EXPORTS[format].share(context, ids, { ...options, includesLocation }),
      });
    }
    function finishDeletion() {
      closeSheet();
      onDeleted?.(ids);
    }
    return type === 'share' ? (
      <ShareSheet summary={summary} onShare={shareAs} onClose={closeSheet} />
    ) : (
      <DeleteSheet ids={ids} summary={summary} onDeleted={finishDeletion} onClose={closeSheet} />
    );
  }

  return { openSheet, sheet: openedSheet ? renderSheet(openedSheet) : progressSheet };
}
