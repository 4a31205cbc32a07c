import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { IconButton } from '@/components/IconButton';
import { isIdleOrInterrupted } from '@/domain/camera/cameraState';
import { spacing, TOUCH_TARGET } from '@/theme';

import { GalleryButton } from './GalleryButton';
import { ModeStrip } from './ModeStrip';
import { RotatingView } from './RotatingView';
import { Shutter } from './Shutter';
import {
  selectIsLongCapture,
  useCameraController,
  useCameraControls,
  useCameraState,
} from './useCamera';

function SideButtons({ zoom }: { zoom: SharedValue<number> }) {
  const controller = useCameraController();
  const isFront = useCameraState((state) => state.position === 'front');
  const canSwitchPosition = useCameraControls((values) => values.capabilities?.canSwitchPosition);

  // Both would take the camera from a still that is being exposed.
  const isCameraFree = () => isIdleOrInterrupted(controller.state.getState().phase);
  const openScanner = () => {
    if (isCameraFree()) router.navigate('/scanner');
  };
  const togglePosition = () => {
    if (!isCameraFree()) return;
    zoom.set(1);
    controller.dispatch({ type: 'positionToggled' });
  };
  return (
    <>
      <RotatingView>
        <IconButton label="Scanner" icon="scan-outline" isFilled onPress={openScanner} />
      </RotatingView>
      <RotatingView>
        <IconButton
          label={isFront ? 'Switch to the back camera' : 'Switch to the front camera'}
          icon="sync-outline"
          isFilled
          disabled={!canSwitchPosition}
          onPress={togglePosition}
        />
      </RotatingView>
    </>
  );
}

/** The rows keep their heights while their controls are put away, so the viewfinder never moves. */
export function BottomControls({ zoom }: { zoom: SharedValue<number> }) {
  const isLongCapture = useCameraState(selectIsLongCapture);
  const isSaving = useCameraState((state) => state.runningSaveCount > 0);
  return (
    <View style={styles.controls}>
      <View style={styles.row}>{!isLongCapture && <ModeStrip />}</View>
      <View style={styles.shutterRow}>
        <View style={styles.side}>
          {!isLongCapture && (
            <RotatingView>
              <GalleryButton isSaving={isSaving} />
            </RotatingView>
          )}
        </View>
        <Shutter />
        <View style={[styles.side, styles.end]}>
          {!isLongCapture && <SideButtons zoom={zoom} />}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { paddingBottom: spacing.sm },
  row: { height: TOUCH_TARGET },
  shutterRow: {
    alignItems: 'center',
    flexDirection: 'row',
    paddingHorizontal: '6%',
    paddingTop: spacing.xs,
  },
  side: { flex: 1, flexDirection: 'row', gap: 6 },
  end: { justifyContent: 'flex-end' },
});
