import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { ANIMATION_MS, darkColors } from '@/theme';

import { useCameraController } from './useCamera';

/** Darkens the frame for a moment at each exposure. */
export function ShutterFlash() {
  const { controls } = useCameraController();
  const opacity = useSharedValue(0);
  useEffect(
    () =>
      controls.subscribe((current, previous) => {
        if (current.shutterCount === previous.shutterCount) return;
        opacity.set(
          withSequence(withTiming(1, { duration: 0 }), withTiming(0, { duration: ANIMATION_MS })),
        );
      }),
    [controls, opacity],
  );
  const style = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return <Animated.View style={[styles.flash, style]} />;
}

const styles = StyleSheet.create({
  flash: { ...StyleSheet.absoluteFill, backgroundColor: darkColors.page, pointerEvents: 'none' },
});
