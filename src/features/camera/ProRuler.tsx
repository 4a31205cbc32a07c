import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useLayoutSize } from '@/components/useLayoutSize';
import { getStopIndex } from '@/domain/camera/proControls';
import { clamp } from '@/domain/geometry';
import { darkColors, radius, spacing, TOUCH_TARGET } from '@/theme';

const TICK_INDICES = Array.from({ length: 13 }, (_, index) => index);
const MAJOR_TICK_INTERVAL = 3;
const END_MARGIN = spacing.lg;
const MARKER_WIDTH = 4;

interface ProRulerProps {
  label: string;
  valueText: string;
  stopCount: number;
  selectedIndex: number;
  onSelect: (index: number) => void;
}

/** A slider over `stopCount` evenly spaced stops. */
export function ProRuler({ label, valueText, stopCount, selectedIndex, onSelect }: ProRulerProps) {
  const [size, handleLayout] = useLayoutSize();
  const selectAtPosition = ({ x }: { x: number }) => {
    if (size) onSelect(getStopIndex((x - END_MARGIN) / (size.width - 2 * END_MARGIN), stopCount));
  };
  const drag = Gesture.Pan()
    .withTestId('pro-ruler')
    .runOnJS(true)
    .minDistance(0)
    .onBegin(selectAtPosition)
    .onUpdate(selectAtPosition);

  return (
    <GestureDetector gesture={drag}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={stopCount - 1}
        aria-valuenow={selectedIndex}
        aria-valuetext={valueText}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) => {
          const step = nativeEvent.actionName === 'increment' ? 1 : -1;
          onSelect(clamp(selectedIndex + step, 0, stopCount - 1));
        }}
        onLayout={handleLayout}
      >
        <View style={styles.scale}>
          {TICK_INDICES.map((index) => (
            <View
              key={index}
              style={[styles.tick, index % MAJOR_TICK_INTERVAL === 0 && styles.majorTick]}
            />
          ))}
          <View style={[styles.marker, { left: `${(selectedIndex / (stopCount - 1)) * 100}%` }]} />
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  scale: {
    alignItems: 'center',
    flexDirection: 'row',
    height: TOUCH_TARGET,
    justifyContent: 'space-between',
    marginHorizontal: END_MARGIN,
    pointerEvents: 'none',
  },
  tick: { backgroundColor: darkColors.secondaryText, height: 10, marginHorizontal: -1, width: 2 },
  majorTick: { height: 18 },
  marker: {
    backgroundColor: darkColors.accent,
    borderRadius: radius.full,
    height: 28,
    marginLeft: -MARKER_WIDTH / 2,
    position: 'absolute',
    width: MARKER_WIDTH,
  },
});
