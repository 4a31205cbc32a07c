import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { Button } from '@/components/Button';
import { CameraErrorState } from '@/components/CameraGate';
import { HintPill } from '@/components/HintPill';
import { Pill } from '@/components/Pill';
import { Touchable } from '@/components/Touchable';
import type { CameraCapabilities } from '@/services/Camera';
import { useServices } from '@/services/ServicesProvider';
import { useIsScreenVisible } from '@/store/useIsForeground';
import { spacing, TOUCH_TARGET } from '@/theme';

import type { ScannerTabProps } from '../scannerTab';
import { Reticle } from './Reticle';
import type { CodeInView, useCodeScanning } from './useCodeScanning';
import { useCodeZoom } from './useCodeZoom';

const HINTS: Record<CodeInView, string> = {
  none: 'Point at a QR code or barcode',
  scanned: 'You’ve just scanned this code',
  unreadable: 'This code holds no readable text',
};

interface CodeViewfinderProps extends ScannerTabProps {
  scanning: ReturnType<typeof useCodeScanning>;
}

export function CodeViewfinder(props: CodeViewfinderProps) {
  const { scanning, isTorchOn, onTorchAvailabilityChange } = props;
  const { Viewfinder } = useServices().camera;
  const isVisible = useIsScreenVisible();
  const [maximumZoom, setMaximumZoom] = useState(1);
  const [hasFailed, setHasFailed] = useState(false);
  const [isInterrupted, setIsInterrupted] = useState(false);
  const { zoom, settledZoom, pinch, stepZoom } = useCodeZoom(maximumZoom);

  if (hasFailed) return <CameraErrorState onRetry={() => setHasFailed(false)} />;

  const handleReady = ({ hasTorch, zoomRange }: CameraCapabilities) => {
    onTorchAvailabilityChange(hasTorch);
    setMaximumZoom(zoomRange.maximum);
    setIsInterrupted(false);
    scanning.handleCameraReady();
  };
  const handleError = () => {
    onTorchAvailabilityChange(false);
    setHasFailed(true);
  };
  const zoomLabel = `${Number(settledZoom.toFixed(1))}×`;

  return (
    <GestureDetector gesture={pinch}>
      <View style={styles.frame}>
        <Viewfinder
          style={StyleSheet.absoluteFill}
          configuration={{ type: 'code', onCodesDetected: scanning.handleCodesDetected }}
          position="back"
          isActive={isVisible && !scanning.isImporting}
          isTorchOn={isTorchOn}
          zoom={zoom}
          onReady={handleReady}
          onError={handleError}
          onInterruptionChange={setIsInterrupted}
        />
        <Reticle />
        <HintPill text={isInterrupted ? 'The camera is paused' : HINTS[scanning.codeInView]} />
        <View style={styles.controls}>
          {scanning.codeInView === 'scanned' && (
            <Button label="Scan again" icon="refresh" size="pill" onPress={scanning.allowRescan} />
          )}
          {maximumZoom > 1 && (
            <Touchable label={`Zoom, ${zoomLabel}`} onPress={stepZoom}>
              <Pill text={zoomLabel} style={styles.zoomPill} />
            </Touchable>
          )}
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    flex: 1,
    justifyContent: 'space-between',
    overflow: 'hidden',
    padding: spacing.lg,
  },
  controls: { flexDirection: 'row', gap: spacing.md },
  zoomPill: { justifyContent: 'center', minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
});
