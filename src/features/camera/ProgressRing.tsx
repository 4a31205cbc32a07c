import { Canvas, Path } from '@shopify/react-native-skia';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';

import { useAnnouncement } from '@/components/useAnnouncement';
import { darkColors, fixedColors, radius } from '@/theme';

const SIZE = 104;
const STROKE_WIDTH = 5;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const HALF_CIRCLE = `a${RADIUS} ${RADIUS} 0 0 1 0`;
/** Clockwise from the top. */
const CIRCLE_PATH = `M${SIZE / 2} ${STROKE_WIDTH / 2} ${HALF_CIRCLE} ${2 * RADIUS} ${HALF_CIRCLE} ${-2 * RADIUS}`;

interface ProgressRingProps {
  label: string;
  /** The ring starts empty, and reaches each new `fraction` in `stepDurationMs`. */
  fraction: number;
  stepDurationMs: number;
  children: ReactNode;
}

export function ProgressRing({ label, fraction, stepDurationMs, children }: ProgressRingProps) {
  useAnnouncement(label);
  const end = useSharedValue(0);
  useEffect(
    () => end.set(withTiming(fraction, { duration: stepDurationMs, easing: Easing.linear })),
    [end, fraction, stepDurationMs],
  );
  const stroke = { path: CIRCLE_PATH, style: 'stroke', strokeWidth: STROKE_WIDTH } as const;
  return (
    <View accessible role="timer" aria-label={label} style={styles.ring}>
      <Canvas style={styles.canvas}>
        <Path {...stroke} color={darkColors.track} />
        <Path {...stroke} color={darkColors.accent} strokeCap="round" end={end} />
      </Canvas>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    alignItems: 'center',
    backgroundColor: fixedColors.overlay,
    borderRadius: radius.full,
    height: SIZE,
    justifyContent: 'center',
    pointerEvents: 'none',
    width: SIZE,
  },
  canvas: { height: SIZE, position: 'absolute', width: SIZE },
});
