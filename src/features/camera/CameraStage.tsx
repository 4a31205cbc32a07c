import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { CameraErrorState } from '@/components/CameraGate';
import { LiveWatermark } from '@/components/LiveWatermark';
import { useLayoutSize } from '@/components/useLayoutSize';
import { fitRect } from '@/domain/geometry';
import type { InterfaceRotation } from '@/services/Camera';
import { useServices } from '@/services/ServicesProvider';
import { useCaptureLocation } from '@/store/useCaptureLocation';
import { useIsScreenVisible } from '@/store/useIsForeground';
import { useSettings } from '@/store/usePreferences';
import { darkColors } from '@/theme';

import { CaptureProgress } from './CaptureProgress';
import { FramingGrid } from './FramingGrid';
import { Level } from './Level';
import { ProPanel } from './ProPanel';
import { ShutterFlash } from './ShutterFlash';
import { StatusPills } from './StatusPills';
import {
  selectIsLongCapture,
  useAppliedProSettings,
  useCameraController,
  useCameraControls,
  useCameraState,
} from './useCamera';
import { ViewfinderGestures } from './ViewfinderGestures';

const STILL_ASPECT = { width: 3, height: 4 };
const VIDEO_ASPECT = { width: 9, height: 16 };

interface CameraStageProps {
  zoom: SharedValue<number>;
  rotation: InterfaceRotation;
  briefLabel: string | null;
  isProPanelOpen: boolean;
  onRotationChange: (rotation: InterfaceRotation) => void;
}

function CameraPreview(props: Pick<CameraStageProps, 'zoom' | 'onRotationChange'>) {
  const { Viewfinder } = useServices().camera;
  const { dispatch, setSession, reportSessionStart } = useCameraController();
  const setup = useCameraState((state) => state.setup);
  const isTorchOn = useCameraControls((controls) => controls.isTorchOn);
  const proSettings = useAppliedProSettings();
  return (
    <Viewfinder
      ref={(session) => setSession(session)}
      style={StyleSheet.absoluteFill}
      configuration={setup.configuration}
      position={setup.position}
      isActive={setup.isActive}
      isTorchOn={isTorchOn}
      zoom={props.zoom}
      proSettings={setup.isPro ? proSettings : undefined}
      onReady={reportSessionStart}
      onError={() => dispatch({ type: 'sessionFailed' })}
      onInterruptionChange={(isInterrupted) =>
        dispatch({ type: 'interruptionChanged', isInterrupted })
      }
      onRotationChange={props.onRotationChange}
    />
  );
}

/** A video keeps the time and the orientation of its start, so its live watermark does too. */
function FrameWatermark({ rotation }: { rotation: InterfaceRotation }) {
  const isVisible = useCameraState((state) => state.isVisible);
  const isRecording = useCameraState((state) => state.phase.type === 'recording');
  const [shownRotation, setShownRotation] = useState(rotation);
  if (!isRecording && shownRotation !== rotation) setShownRotation(rotation);
  return <LiveWatermark isRunning={isVisible && !isRecording} rotation={shownRotation} />;
}

/** The viewfinder and all that lies over it. It is mounted only with camera access. */
export function CameraStage(props: CameraStageProps) {
  const { zoom, rotation, briefLabel, isProPanelOpen, onRotationChange } = props;
  const { dispatch } = useCameraController();
  const { gridOn, levelOn } = useSettings();
  const isVisible = useIsScreenVisible();
  const hasFailed = useCameraState((state) => state.sessionStatus === 'failed');
  const isVideo = useCameraState((state) => state.setup.configuration.type === 'video');
  const isProModeAtRest = useCameraState(
    (state) => state.mode === 'pro' && !selectIsLongCapture(state),
  );
  const capabilities = useCameraControls((controls) => controls.capabilities);
  const [stageSize, handleLayout] = useLayoutSize();
  useCaptureLocation(isVisible);

  useEffect(() => {
    if (!isVisible) return;
    dispatch({ type: 'visibilityChanged', isVisible: true });
    return () => dispatch({ type: 'visibilityChanged', isVisible: false });
  }, [dispatch, isVisible]);

  if (hasFailed) return <CameraErrorState onRetry={() => dispatch({ type: 'retryRequested' })} />;

  const aspect = isVideo ? VIDEO_ASPECT : STILL_ASPECT;
  const { width, height } = stageSize ? fitRect(aspect, stageSize) : { width: 0, height: 0 };
  return (
    <View onLayout={handleLayout} style={styles.stage}>
      {/* The overlays use the stage's width, which exceeds the frame's on a small phone. */}
      <View style={[styles.band, { height }]}>
        <View style={[styles.frame, { width, height }]}>
          <CameraPreview zoom={zoom} onRotationChange={onRotationChange} />
          {gridOn && <FramingGrid />}
          {levelOn && isVisible && <Level />}
          <ViewfinderGestures size={{ width, height }} zoom={zoom} />
          <FrameWatermark rotation={rotation} />
          <ShutterFlash />
        </View>
        <StatusPills briefLabel={briefLabel} />
        {isProPanelOpen && isProModeAtRest && capabilities && (
          <ProPanel capabilities={capabilities} />
        )}
        <CaptureProgress />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, justifyContent: 'center' },
  band: { alignItems: 'center' },
  frame: { backgroundColor: darkColors.inset, overflow: 'hidden' },
});
