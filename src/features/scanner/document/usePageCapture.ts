import { router, useNavigation } from 'expo-router';
import { useEffect, useRef, useState, type RefObject } from 'react';
import { AccessibilityInfo } from 'react-native';

import { CAMERA_TIMEOUT_MS } from '@/application/camera/operations';
import { addPage, type AddedPage, type AnalyzedFrame } from '@/application/documents/addPage';
import { importPages, type ImportResult } from '@/application/documents/importPages';
import { rejectAfterTimeout } from '@/domain/async';
import { getErrorCode, getUserMessage } from '@/domain/errors';
import { MAX_IMPORT_PIXEL_COUNT } from '@/domain/importLimits';
import { formatCount } from '@/domain/text';
import type { CameraSession } from '@/services/Camera';
import { useAppContext } from '@/store/AppContextProvider';
import { showToast } from '@/store/toastStore';
import { useAsyncAction } from '@/store/useAsyncAction';

import type { ScanSession } from './useScanSession';

const IMPORT_FAILURE_MESSAGE = 'The picture couldn’t be imported. Try again.';

function describeImportFailure({ pages, errors }: ImportResult): string {
  const cause =
    getErrorCode(errors[0]) === 'image_too_large'
      ? `This picture is too large. The limit is ${MAX_IMPORT_PIXEL_COUNT / 1e6} megapixels.`
      : getUserMessage(errors[0], IMPORT_FAILURE_MESSAGE);
  const isSingleImage = pages.length + errors.length === 1;
  return isSingleImage ? cause : `${formatCount(errors.length, 'picture')} left out. ${cause}`;
}

/** Adds pages from the camera and the picker, one action at a time. */
export function usePageCapture(session: ScanSession, cameraRef: RefObject<CameraSession | null>) {
  const context = useAppContext();
  const navigation = useNavigation();
  const action = useAsyncAction();
  const [hasFailed, setHasFailed] = useState(false);
  const [isExposing, setIsExposing] = useState(false);
  const [importProgress, setImportProgress] = useState<{
    completedCount: number;
    totalCount: number;
  }>();
  const importControllerRef = useRef<AbortController>(undefined);
  useEffect(() => () => importControllerRef.current?.abort(), []);

  function openCorners({ pageId }: AddedPage) {
    if (!navigation.isFocused()) return;
    const href = { pathname: '/document/corners', params: { pageId } } as const;
    if (session.replacedPageId) router.replace(href);
    else router.push({ ...href, params: { pageId, isNewPage: 'true' } });
  }

  async function takePhoto(): Promise<Uint8Array> {
    if (!cameraRef.current) throw new Error('cameraRef is not attached to a viewfinder.');
    await context.mediaStore.requireFreeSpace();
    const playsSound = context.preferences.getState().settings.shutterSound;
    const photo = cameraRef.current.capturePhoto({ flash: 'off', playsSound });
    return (await rejectAfterTimeout(photo, CAMERA_TIMEOUT_MS)).bytes;
  }

  const capturePage = (trigger: 'automatic' | 'manual', liveFrame: AnalyzedFrame | undefined) =>
    action.run(async () => {
      const target = session.claimTarget();
      setIsExposing(true);
      const page = await takePhoto()
        .finally(() => setIsExposing(false))
        .then((imageBytes) => {
          context.services.haptics.play('impact');
          return addPage(context, { ...target, imageBytes, liveFrame });
        })
        .catch((error) => {
          setHasFailed(getErrorCode(error) !== 'cancelled');
          throw error;
        });
      setHasFailed(false);
      if (trigger === 'manual' || !page.isPageDetected) openCorners(page);
      else AccessibilityInfo.announceForAccessibility(`Page ${session.pages.length + 1} added`);
    }, 'The page couldn’t be scanned. Try again.');

  const importImages = () =>
    action.run(async () => {
      const target = { ...session.claimTarget(), maximumCount: session.availablePageCount };
      const controller = new AbortController();
      importControllerRef.current = controller;
      const result = await importPages(context, target, {
        signal: controller.signal,
        onProgress(completedCount, totalCount) {
          if (totalCount > 1) setImportProgress({ completedCount, totalCount });
        },
      }).finally(() => setImportProgress(undefined));
      if (result.errors.length > 0) {
        showToast({ message: describeImportFailure(result), tone: 'error' });
      } else if (result.pages.length === 1) openCorners(result.pages[0]);
    }, IMPORT_FAILURE_MESSAGE);

  return {
    isBusy: action.isRunning,
    /** The camera is taking the photo, so the page must not move yet. */
    isExposing,
    /** The last capture failed. Automatic capture pauses, so that the failure does not loop. */
    hasFailed,
    clearFailure: () => setHasFailed(false),
    importProgress,
    capturePage,
    importImages,
    cancelImport: () => importControllerRef.current?.abort(),
  };
}
