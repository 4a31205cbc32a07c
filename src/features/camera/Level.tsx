import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';

import { updateLevel, type LevelReading, type LevelState } from '@/domain/camera/level';
import { useServices } from '@/services/ServicesProvider';
import { fixedColors, shadows } from '@/theme';

const LINE_LENGTH = 132;
const MARK_LENGTH = 28;
const MARK_GAP = 6;
const CROSS_SIZE = 48;
const THICKNESS = 2;
const POINTS_PER_DEGREE = 4;

/** Sensor samples go to a shared value, so they cause no React render. */
function useLevelReading() {
  const { motionSensor, haptics } = useServices();
  const reading = useSharedValue<LevelReading | null>(null);
  useEffect(() => {
    let level: LevelState | null = null;
    return motionSensor.subscribe(({ gravity }) => {
      const hadReachedLevel = level?.hasReachedLevel;
      level = updateLevel(level, gravity);
      reading.set(level.reading);
      if (level.hasReachedLevel && !hadReachedLevel) {
        haptics.play('selection');
        AccessibilityInfo.announceForAccessibility('Level');
      }
    });
  }, [motionSensor, haptics, reading]);
  return reading;
}

interface StrokeProps {
  reading: SharedValue<LevelReading | null>;
  style: ViewStyle;
  testID?: string;
}

function Stroke({ reading, style, testID }: StrokeProps) {
  const colorStyle = useAnimatedStyle(() => ({
    backgroundColor: reading.get()?.isLevel ? fixedColors.level : fixedColors.white,
  }));
  return <Animated.View testID={testID} style={[styles.stroke, style, colorStyle]} />;
}

function Cross(props: Omit<StrokeProps, 'style'>) {
  return (
    <>
      <Stroke {...props} style={styles.crossRow} />
      <Stroke reading={props.reading} style={styles.crossColumn} />
    </>
  );
}

/** A horizon line between two fixed marks; with the phone lying flat, two crosses to align. */
export function Level() {
  const reading = useLevelReading();
  const horizonStyle = useAnimatedStyle(() => {
    const { isFlat = true, isLevel, horizonDegrees = 0, referenceDegrees } = reading.get() ?? {};
    const degrees = isLevel ? referenceDegrees : horizonDegrees;
    return { opacity: isFlat ? 0 : 1, transform: [{ rotate: `${degrees}deg` }] };
  });
  const marksStyle = useAnimatedStyle(() => {
    const { isFlat = true, referenceDegrees = 0 } = reading.get() ?? {};
    return { opacity: isFlat ? 0 : 1, transform: [{ rotate: `${referenceDegrees}deg` }] };
  });
  const flatStyle = useAnimatedStyle(() => ({ opacity: reading.get()?.isFlat ? 1 : 0 }));
  const bubbleStyle = useAnimatedStyle(() => {
    const { isLevel, rightTiltDegrees = 0, topTiltDegrees = 0 } = reading.get() ?? {};
    const scale = isLevel ? 0 : POINTS_PER_DEGREE;
    return {
      transform: [
        { translateX: rightTiltDegrees * scale },
        { translateY: -topTiltDegrees * scale },
      ],
    };
  });

  return (
    <View aria-hidden style={styles.layer}>
      <Animated.View style={[styles.marks, marksStyle]}>
        <Stroke reading={reading} style={styles.mark} />
        <Stroke reading={reading} style={styles.mark} />
      </Animated.View>
      <Animated.View testID="horizon" style={horizonStyle}>
        <Stroke testID="horizon-line" reading={reading} style={styles.line} />
      </Animated.View>
      <Animated.View testID="flat-level" style={[styles.layer, flatStyle]}>
        <Cross reading={reading} />
        <Animated.View style={[styles.layer, bubbleStyle]}>
          <Cross testID="flat-level-cross" reading={reading} />
        </Animated.View>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  stroke: { borderRadius: THICKNESS, boxShadow: shadows.thumb, height: THICKNESS },
  line: { width: LINE_LENGTH },
  marks: { flexDirection: 'row', gap: LINE_LENGTH + 2 * MARK_GAP, position: 'absolute' },
  mark: { width: MARK_LENGTH },
  crossRow: { position: 'absolute', width: CROSS_SIZE },
  crossColumn: { height: CROSS_SIZE, position: 'absolute', width: THICKNESS },
});
