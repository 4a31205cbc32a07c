import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  FadeOut,
  useSharedValue,
  ZoomIn,
  type SharedValue,
} from 'react-native-reanimated';

import { clamp, type Point, type Size } from '@/domain/geometry';
import { ANIMATION_MS, fixedColors, radius } from '@/theme';

import { useCameraController, useCameraControls, useCameraState } from './useCamera';
import { useModeSelection } from './useModeSelection';

const MARKER_SIZE = 80;
const MARKER_DURATION_MS = 1200;
const CENTER = { x: 0.5, y: 0.5 };
const FIXED_ZOOM_RANGE = { minimum: 1, maximum: 1 };

function usePinchZoom(zoom: SharedValue<number>) {
  const zoomRange = useCameraControls((controls) => controls.capabilities?.zoomRange);
  const { minimum, maximum } = zoomRange ?? FIXED_ZOOM_RANGE;
  const startZoom = useSharedValue(1);
  return Gesture.Pinch()
    .withTestId('viewfinder-pinch')
    .onStart(() => startZoom.set(zoom.get()))
    .onUpdate(({ scale }) => zoom.set(clamp(startZoom.get() * scale, minimum, maximum)));
}

/** Covers the frame: tap to focus, hold to lock, pinch to zoom and swipe to change the mode. */
export function ViewfinderGestures({ size, zoom }: { size: Size; zoom: SharedValue<number> }) {
  const { dispatch } = useCameraController();
  const capabilities = useCameraControls((controls) => controls.capabilities);
  const lockPoint = useCameraState((state) => state.lockPoint);
  const [focusPoint, setFocusPoint] = useState<Point | null>(null);
  const { swipe } = useModeSelection('viewfinder-swipe');
  const pinch = usePinchZoom(zoom);

  useEffect(() => {
    if (!focusPoint) return;
    const timer = setTimeout(() => setFocusPoint(null), MARKER_DURATION_MS);
    return () => clearTimeout(timer);
  }, [focusPoint]);

  const focusAtPoint = (point: Point) => {
    if (!capabilities?.canFocus) return;
    setFocusPoint(point);
    dispatch({ type: 'focusRequested', point });
  };
  const lockAtPoint = (point: Point) => {
    if (capabilities?.canLock) dispatch({ type: 'lockRequested', point });
  };
  const normalizePoint = ({ x, y }: Point) => ({
    x: clamp(x / size.width, 0, 1),
    y: clamp(y / size.height, 0, 1),
  });
  const tap = Gesture.Tap()
    .withTestId('viewfinder-tap')
    .runOnJS(true)
    .maxDistance(12)
    .onStart((event) => focusAtPoint(normalizePoint(event)));
  const hold = Gesture.LongPress()
    .withTestId('viewfinder-hold')
    .runOnJS(true)
    .onStart((event) => lockAtPoint(normalizePoint(event)));

  const markerPoint = lockPoint ?? focusPoint;
  return (
    <GestureDetector gesture={Gesture.Race(pinch, swipe, hold, tap)}>
      <View
        accessible
        role="button"
        aria-label={lockPoint ? 'Unlock exposure and focus' : 'Focus'}
        accessibilityActions={[
          { name: 'activate' },
          { name: 'lock', label: 'Lock exposure and focus' },
        ]}
        onAccessibilityAction={({ nativeEvent }) =>
          nativeEvent.actionName === 'lock' ? lockAtPoint(CENTER) : focusAtPoint(CENTER)
        }
        style={StyleSheet.absoluteFill}
      >
        {markerPoint && (
          <Animated.View
            key={`${markerPoint.x},${markerPoint.y}`}
            entering={ZoomIn.duration(ANIMATION_MS)}
            exiting={FadeOut.duration(ANIMATION_MS)}
            style={[
              styles.marker,
              {
                borderColor: lockPoint ? fixedColors.lock : fixedColors.white,
                left: markerPoint.x * size.width - MARKER_SIZE / 2,
                top: markerPoint.y * size.height - MARKER_SIZE / 2,
              },
            ]}
          />
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  marker: {
    borderRadius: radius.tile,
    borderWidth: 2,
    height: MARKER_SIZE,
    pointerEvents: 'none',
    position: 'absolute',
    width: MARKER_SIZE,
  },
});
