import { router } from 'expo-router';
import { useEffect, useRef, useState } from 'react';

import { readCodes, readCodesInPickedImage, type ReadCode } from '@/application/scans/readCodes';
import { saveCodeScan } from '@/application/scans/saveCodeScan';
import { createRescanGuard, RESCAN_ABSENCE_MS } from '@/domain/codes/rescanGuard';
import type { DetectedCode } from '@/services/CodeDetector';
import { useAppContext } from '@/store/AppContextProvider';
import { showToast } from '@/store/toastStore';
import { useAsyncAction } from '@/store/useAsyncAction';
import { useIsScreenVisible } from '@/store/useIsForeground';

const SAVE_FAILURE_MESSAGE = 'Couldn’t save this scan.';

/** `scanned`: the nearest code was just scanned. `unreadable`: it holds no text. */
export type CodeInView = 'none' | 'scanned' | 'unreadable';

export function useCodeScanning() {
  const context = useAppContext();
  const isVisible = useIsScreenVisible();
  const { isRunning, run } = useAsyncAction();
  const [guard] = useState(createRescanGuard);
  const [codeInView, setCodeInView] = useState<CodeInView>('none');
  const [isImporting, setIsImporting] = useState(false);
  const absenceTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  // Frames keep arriving between the navigation to a result and the loss of focus.
  const acceptsFrames = useRef(false);

  useEffect(() => {
    guard.resume(Date.now());
    acceptsFrames.current = isVisible;
    return () => {
      acceptsFrames.current = false;
      clearTimeout(absenceTimer.current);
    };
  }, [guard, isVisible]);

  const openResult = async (code: ReadCode) => {
    const scan = await saveCodeScan(context, code);
    context.services.haptics.play('success');
    acceptsFrames.current = false;
    router.push(`/code/${scan.id}`);
  };

  // iOS sends no frames while there is no code, so absence is measured with a timer.
  const reportCodeInView = (status: CodeInView) => {
    setCodeInView(status);
    clearTimeout(absenceTimer.current);
    absenceTimer.current = setTimeout(() => setCodeInView('none'), RESCAN_ABSENCE_MS);
  };

  const handleCodesDetected = (detectedCodes: DetectedCode[]) => {
    if (!acceptsFrames.current || detectedCodes.length === 0) return;
    const codes = readCodes(detectedCodes);
    const payloads = codes.map(({ payload }) => payload);
    guard.observe(payloads, Date.now());
    if (codes.length === 0) return reportCodeInView('unreadable');
    if (guard.isBlocked(payloads[0])) return isRunning ? undefined : reportCodeInView('scanned');
    void run(() => {
      guard.block(payloads[0], Date.now());
      return openResult(codes[0]);
    }, SAVE_FAILURE_MESSAGE);
  };

  const scanPickedImage = async () => {
    const codes = await readCodesInPickedImage(context);
    if (!codes) return;
    if (codes.length > 0) return openResult(codes[0]);
    showToast({ message: 'No code found in that picture. Try a closer or sharper one.' });
  };

  return {
    codeInView,
    isImporting,
    handleCodesDetected,
    handleCameraReady() {
      guard.resume(Date.now());
      setCodeInView('none');
    },
    allowRescan() {
      guard.clear();
      setCodeInView('none');
    },
    importImage: () =>
      run(() => {
        setIsImporting(true);
        return scanPickedImage().finally(() => setIsImporting(false));
      }, 'Couldn’t read that picture. Try another one.'),
  };
}
