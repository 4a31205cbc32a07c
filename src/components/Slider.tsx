import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { clamp } from '@/domain/geometry';
import { useServices } from '@/services/ServicesProvider';
import { fixedColors, radius, shadows, spacing, TOUCH_TARGET, useColors } from '@/theme';

import { Text } from './Text';

const THUMB_SIZE = 26;
/** The share of the range around `detent` that snaps to it. */
const DETENT_FRACTION = 0.02;
const ACCESSIBILITY_STEP_COUNT = 20;

interface SliderProps {
  label: string;
  value: number;
  minimum: number;
  maximum: number;
  step?: number;
  /** A value that attracts the thumb with a haptic, and from which the track fills. */
  detent?: number;
  formatValue?: (value: number) => string;
  /** Follows the drag on the UI thread, so that a preview needs no React render. */
  liveValue?: SharedValue<number>;
  /** Called for each step of a drag. */
  onChange?: (value: number) => void;
  /** Called once, when the drag ends. */
  onChangeEnd: (value: number) => void;
}

export function Slider(props: SliderProps) {
  const { label, value, minimum, maximum, step = 1, detent, onChange, onChangeEnd } = props;
  const { formatValue = String } = props;
  const { haptics } = useServices();
  const colors = useColors();
  const ownValue = useSharedValue(value);
  const liveValue = props.liveValue ?? ownValue;
  const trackWidth = useSharedValue(0);
  const [draggedValue, setDraggedValue] = useState<number | null>(null);
  const range = maximum - minimum;

  // During a drag, `value` lags behind the UI thread and would pull the thumb back.
  const isDragging = draggedValue !== null;
  useEffect(() => {
    if (!isDragging) liveValue.set(value);
  }, [isDragging, liveValue, value]);

  const reportStep = (nextValue: number) => {
    if (nextValue === detent) haptics.play('selection');
    setDraggedValue(nextValue);
    onChange?.(nextValue);
  };
  const reportEnd = (finalValue: number) => {
    setDraggedValue(null);
    onChangeEnd(finalValue);
  };
  const moveThumb = ({ x }: { x: number }) => {
    'worklet';
    const exact = minimum + clamp((x - THUMB_SIZE / 2) / trackWidth.get(), 0, 1) * range;
    const isAtDetent = detent !== undefined && Math.abs(exact - detent) <= range * DETENT_FRACTION;
    const nextValue = isAtDetent ? detent : Math.round(exact / step) * step;
    if (nextValue === liveValue.get()) return;
    liveValue.set(nextValue);
    scheduleOnRN(reportStep, nextValue);
  };
  const drag = Gesture.Pan()
    .withTestId(`${label} slider`)
    .activeOffsetX([-2, 2])
    .failOffsetY([-12, 12])
    .onUpdate(moveThumb)
    .onEnd(() => scheduleOnRN(reportEnd, liveValue.get()));
  const tap = Gesture.Tap().onEnd((event, hasSucceeded) => {
    if (!hasSucceeded) return;
    moveThumb(event);
    scheduleOnRN(reportEnd, liveValue.get());
  });

  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: ((liveValue.get() - minimum) / range) * trackWidth.get() }],
  }));
  const fillStyle = useAnimatedStyle(() => {
    const origin = (((detent ?? minimum) - minimum) / range) * trackWidth.get();
    const end = ((liveValue.get() - minimum) / range) * trackWidth.get();
    return { left: Math.min(origin, end), width: Math.abs(end - origin) };
  });

  const adjustValue = (direction: number) => {
    const increment = Math.max(1, Math.round(range / ACCESSIBILITY_STEP_COUNT / step)) * step;
    onChangeEnd(clamp(value + direction * increment, minimum, maximum));
  };

  return (
    <View style={styles.slider}>
      <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
        <View
          accessible
          accessibilityRole="adjustable"
          aria-label={label}
          aria-valuemin={Math.round(minimum)}
          aria-valuemax={Math.round(maximum)}
          aria-valuenow={Math.round(value)}
          aria-valuetext={formatValue(value)}
          accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
          onAccessibilityAction={({ nativeEvent }) =>
            adjustValue(nativeEvent.actionName === 'increment' ? 1 : -1)
          }
          onLayout={({ nativeEvent }) => trackWidth.set(nativeEvent.layout.width - THUMB_SIZE)}
          style={styles.target}
        >
          <View style={[styles.track, { backgroundColor: colors.border }]}>
            <Animated.View style={[styles.fill, { backgroundColor: colors.accent }, fillStyle]} />
          </View>
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      </GestureDetector>
      <Text variant="label" isTabular isCompact aria-hidden style={styles.value}>
        {formatValue(draggedValue ?? value)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  slider: {
    alignItems: 'center',
    flexDirection: 'row',
    flexGrow: 1,
    flexShrink: 1,
    gap: spacing.xs,
  },
  target: { flex: 1, height: TOUCH_TARGET, justifyContent: 'center', minWidth: 120 },
  track: { borderRadius: radius.full, height: 4, marginHorizontal: THUMB_SIZE / 2 },
  fill: { borderRadius: radius.full, height: 4, position: 'absolute' },
  thumb: {
    backgroundColor: fixedColors.white,
    borderRadius: radius.full,
    boxShadow: shadows.thumb,
    height: THUMB_SIZE,
    position: 'absolute',
    width: THUMB_SIZE,
  },
  value: { minWidth: 40, textAlign: 'right' },
});
