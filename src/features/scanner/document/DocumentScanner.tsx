import { router } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { CameraErrorState } from '@/components/CameraGate';
import { HintPill } from '@/components/HintPill';
import { IconButton } from '@/components/IconButton';
import { Pill } from '@/components/Pill';
import { ProgressSheet } from '@/components/ProgressSheet';
import { ShutterButton } from '@/components/ShutterButton';
import { useLayoutSize } from '@/components/useLayoutSize';
import { MAX_PAGE_COUNT } from '@/domain/documents/page';
import { fitRect } from '@/domain/geometry';
import { formatCount } from '@/domain/text';
import { PAGE_ANALYSIS_SIDE } from '@/imaging/pageDetection/detectPageInFrame';
import type { CameraSession } from '@/services/Camera';
import { useServices } from '@/services/ServicesProvider';
import { useIsScreenVisible } from '@/store/useIsForeground';
import { useSettings, useUpdateSettings } from '@/store/usePreferences';
import { fixedColors, spacing } from '@/theme';

import type { ScannerTabProps } from '../scannerTab';
import { AutoCaptureSwitch } from './AutoCaptureSwitch';
import { LastPageButton } from './LastPageButton';
import { LiveOutline } from './LiveOutline';
import { usePageCapture } from './usePageCapture';
import { usePageTracking, type TrackingStatus } from './usePageTracking';
import { useScanSession } from './useScanSession';

type CameraState = 'starting' | 'ready' | 'interrupted' | 'failed';

const FRAME_ASPECT = { width: 3, height: 4 };

const HINTS: Record<TrackingStatus, string> = {
  searching: 'Point at a page',
  too_far: 'Move closer',
  holding: 'Page found. Hold still',
  duplicate: 'Scanned. Next page',
  found: 'Tap the shutter',
};

export function DocumentScanner({ isTorchOn, onTorchAvailabilityChange }: ScannerTabProps) {
  const { camera, pageDetector, system } = useServices();
  const { documentAutoCapture } = useSettings();
  const updateSettings = useUpdateSettings();
  const isVisible = useIsScreenVisible();
  const cameraRef = useRef<CameraSession>(null);
  const zoom = useSharedValue(1);
  const [cameraState, setCameraState] = useState<CameraState>('starting');
  const [stageSize, handleStageLayout] = useLayoutSize();
  if (!isVisible && cameraState === 'ready') setCameraState('starting');

  // Automatic capture needs no touch, so the screen would lock during a long document.
  useEffect(() => (isVisible ? system.keepScreenAwake() : undefined), [isVisible, system]);

  const session = useScanSession();
  const { pages, replacedPageId, unfinishedDocument } = session;
  const capture = usePageCapture(session, cameraRef);
  const isFull = session.availablePageCount <= 0;
  const canCapture = cameraState === 'ready' && !capture.isBusy && !isFull;
  // A retake replaces a page for good, so only the shutter starts it.
  const isAutomatic = documentAutoCapture && !replacedPageId && !capture.hasFailed;
  const tracking = usePageTracking({
    canAutoCapture: isAutomatic && canCapture && isVisible && session.isLoaded,
    previousSignature: session.previousSignature,
    onHoldComplete: (frame) => capture.capturePage('automatic', frame),
  });

  function getHint(): string {
    if (isFull) return `${MAX_PAGE_COUNT} pages is the limit`;
    if (cameraState === 'interrupted') return 'The camera is paused';
    if (capture.isExposing) return 'Hold still';
    if (capture.isBusy) return 'Saving the page…';
    return HINTS[tracking.status];
  }

  const frame = stageSize && fitRect(FRAME_ASPECT, stageSize);
  const frameSize = frame && { width: frame.width, height: frame.height };
  const lastPage = replacedPageId ? undefined : pages.at(-1);
  const replacedPageNumber = pages.findIndex(({ id }) => id === replacedPageId) + 1;

  return (
    <>
      <View style={styles.stage} onLayout={handleStageLayout}>
        {cameraState === 'failed' && (
          <CameraErrorState onRetry={() => setCameraState('starting')} />
        )}
        {cameraState !== 'failed' && frameSize && (
          <View style={frameSize}>
            <camera.Viewfinder
              ref={cameraRef}
              style={StyleSheet.absoluteFill}
              configuration={{
                type: 'document',
                detectPage: pageDetector.detectInFrame,
                analysisSide: PAGE_ANALYSIS_SIDE,
                onFrameAnalyzed: tracking.handleFrame,
              }}
              position="back"
              isActive={isVisible}
              isTorchOn={isTorchOn}
              zoom={zoom}
              onReady={({ hasTorch }) => {
                setCameraState('ready');
                onTorchAvailabilityChange(hasTorch);
              }}
              onError={() => {
                setCameraState('failed');
                onTorchAvailabilityChange(false);
              }}
              onInterruptionChange={(isInterrupted) =>
                setCameraState(isInterrupted ? 'interrupted' : 'ready')
              }
            />
            <LiveOutline outline={tracking.outline} size={frameSize} />
            <View style={styles.topOverlay}>
              {replacedPageNumber > 0 && (
                <Pill text={`Retake page ${replacedPageNumber}`} style={styles.retakeLabel} />
              )}
              {!replacedPageId && (
                <AutoCaptureSwitch
                  isOn={isAutomatic}
                  onChange={(isOn) => {
                    capture.clearFailure();
                    void updateSettings({ documentAutoCapture: isOn });
                  }}
                />
              )}
              {unfinishedDocument && (
                <Banner
                  icon="documents-outline"
                  tone="blue"
                  title="Unfinished scan"
                  message={formatCount(unfinishedDocument.pageCount, 'page')}
                  action={{
                    label: 'Continue',
                    onPress: () => session.selectDocument(unfinishedDocument.id),
                  }}
                />
              )}
            </View>
            <View style={styles.hint}>
              <HintPill text={getHint()} />
            </View>
            {lastPage && (
              <View style={styles.lastPage}>
                <LastPageButton key={lastPage.id} page={lastPage} pageNumber={pages.length} />
              </View>
            )}
          </View>
        )}
      </View>

      <View style={styles.controls}>
        <View style={styles.side}>
          <IconButton
            icon="image-outline"
            label="Import pictures"
            isFilled
            disabled={capture.isBusy || isFull}
            onPress={capture.importImages}
          />
        </View>
        <ShutterButton
          label="Scan page"
          disabled={!canCapture}
          aria-busy={capture.isBusy}
          onPress={() => capture.capturePage('manual', tracking.getLatestFrame())}
        >
          {capture.isBusy && <ActivityIndicator color={fixedColors.navy} aria-hidden />}
        </ShutterButton>
        <View style={[styles.side, styles.endSide]}>
          {lastPage && (
            <Button
              label={`Done (${pages.length})`}
              size="small"
              onPress={() => router.dismissTo(`/document/${session.documentId}`)}
              style={styles.done}
            />
          )}
        </View>
      </View>

      {capture.importProgress && (
        <ProgressSheet
          title="Importing pictures"
          {...capture.importProgress}
          onCancel={capture.cancelImport}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  stage: { alignItems: 'center', flex: 1, justifyContent: 'center' },
  topOverlay: { gap: spacing.xs, paddingHorizontal: spacing.md, paddingTop: spacing.xs },
  retakeLabel: { alignSelf: 'center', marginTop: spacing.sm },
  hint: { alignItems: 'center', bottom: spacing.md, left: 0, position: 'absolute', right: 0 },
  lastPage: { bottom: spacing.md, left: spacing.sm, position: 'absolute' },
  controls: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm, padding: spacing.lg },
  side: { flex: 1, flexDirection: 'row' },
  endSide: { justifyContent: 'flex-end' },
  done: { flexShrink: 1, paddingHorizontal: spacing.md },
});
