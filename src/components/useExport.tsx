import { useEffect, useRef, useState, type ReactNode } from 'react';

import { UnreadableCaptureError } from '@/application/sharing/exportErrors';
import type { ExportOptions } from '@/application/sharing/shareExport';
import { hideToast, showErrorToast, showToast } from '@/store/toastStore';

import { formatCaptureTitle } from './captures/captureLabels';
import { ProgressSheet } from './ProgressSheet';

interface ExportTask {
  /** Heads the progress sheet. */
  title: string;
  failureMessage: string;
  run: (options: ExportOptions) => Promise<unknown>;
}

export interface ExportControl {
  /** Resolves whether the export was shared. Ignores the call while an earlier export runs. */
  startExport(task: ExportTask): Promise<boolean>;
  /** Render it anywhere in the screen. */
  progressSheet: ReactNode;
}

function showExportFailure(error: unknown, failureMessage: string): void {
  if (!(error instanceof UnreadableCaptureError)) return showErrorToast(error, failureMessage);
  const title = formatCaptureTitle(error.capture);
  showToast({ message: `Nothing shared: “${title}” is missing or damaged.`, tone: 'error' });
}

/** Runs an export with a progress sheet, and reports its failure or cancellation. */
export function useExport(): ExportControl {
  const controllerRef = useRef<AbortController | null>(null);
  const [progress, setProgress] = useState<{
    title: string;
    completedCount: number;
    totalCount: number;
  } | null>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  function finishExport() {
    controllerRef.current = null;
    setProgress(null);
  }

  // A native step cannot be interrupted, so the sheet closes now and the export ends after it.
  function cancelExport() {
    controllerRef.current?.abort();
    finishExport();
    showToast({ message: 'Cancelled. Nothing was shared.' });
  }

  async function startExport({ title, failureMessage, run }: ExportTask) {
    if (controllerRef.current) return false;
    const controller = new AbortController();
    const { signal } = controller;
    controllerRef.current = controller;
    hideToast();
    const wasShared = await run({
      signal,
      onProgress(completedCount, totalCount) {
        if (!signal.aborted) setProgress({ title, completedCount, totalCount });
      },
      onPrepared: () => setProgress(null),
    }).then(
      () => true,
      (error) => {
        if (!signal.aborted) showExportFailure(error, failureMessage);
        return false;
      },
    );
    if (!signal.aborted) finishExport();
    return wasShared;
  }

  return {
    startExport,
    progressSheet: progress && <ProgressSheet {...progress} onCancel={cancelExport} />,
  };
}
