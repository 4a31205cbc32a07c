import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { CameraGate } from '@/components/CameraGate';
import { NoteSheet } from '@/components/NoteSheet';
import { Screen } from '@/components/Screen';
import { useBackButton } from '@/components/useBackButton';
import { isIdleOrInterrupted } from '@/domain/camera/cameraState';
import type { InterfaceRotation } from '@/services/Camera';

import { BottomControls } from './BottomControls';
import { CameraStage } from './CameraStage';
import { OptionsRow } from './OptionsRow';
import { RotationContext } from './RotatingView';
import { TopBar } from './TopBar';
import { useBriefLabel } from './useBriefLabel';
import {
  CameraControllerContext,
  selectIsLongCapture,
  useCameraController,
  useCameraControls,
  useCameraState,
  useNewCameraController,
} from './useCamera';

function CameraLayout() {
  const { dispatch } = useCameraController();
  const isNoteSheetOpen = useCameraState((state) => state.isNoteSheetOpen);
  const isLongCapture = useCameraState((state) => state.isVisible && selectIsLongCapture(state));
  const isPortraitAtRest = useCameraState(
    (state) => state.mode === 'portrait' && isIdleOrInterrupted(state.phase),
  );
  const isPortraitAvailable = useCameraControls((controls) => controls.isPortraitAvailable);
  const zoom = useSharedValue(1);
  const [rotation, setRotation] = useState<InterfaceRotation>(0);
  const [briefLabel, showBriefLabel] = useBriefLabel();
  const [isProPanelOpen, setIsProPanelOpen] = useState(true);
  useBackButton(isLongCapture, () => dispatch({ type: 'cancelRequested' }));

  useEffect(() => {
    if (isPortraitAtRest && !isPortraitAvailable) dispatch({ type: 'modeSelected', mode: 'photo' });
  }, [dispatch, isPortraitAtRest, isPortraitAvailable]);

  return (
    <RotationContext value={rotation}>
      <TopBar onChange={showBriefLabel} />
      <View style={styles.stage}>
        <CameraGate>
          <CameraStage
            zoom={zoom}
            rotation={rotation}
            briefLabel={briefLabel}
            isProPanelOpen={isProPanelOpen}
            onRotationChange={setRotation}
          />
        </CameraGate>
      </View>
      <OptionsRow
        zoom={zoom}
        isProPanelOpen={isProPanelOpen}
        onProPanelToggle={setIsProPanelOpen}
      />
      <BottomControls zoom={zoom} />
      {isNoteSheetOpen && (
        <NoteSheet onClose={() => dispatch({ type: 'noteSheetToggled', isOpen: false })} />
      )}
    </RotationContext>
  );
}

export function CameraScreen() {
  const controller = useNewCameraController();
  return (
    <CameraControllerContext value={controller}>
      <Screen variant="immersive">
        <CameraLayout />
      </Screen>
    </CameraControllerContext>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1 },
});
