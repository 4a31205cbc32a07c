import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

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

/** A horizon line between two fixed marks; with the phone lying flat, two crosses to align. */
export function Level() {
  const reading = useLevelReading();
  const colorStyle = useAnimatedStyle(() => ({
    backgroundColor: reading.get()?.isLevel ? fixedColors.level : fixedColors.white,
  }));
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

  const renderCross = (testID?: string) => (
    <>
      <Animated.View testID={testID} style={[styles.crossRow, colorStyle]} />
      <Animated.View style={[styles.crossColumn, colorStyle]} />
    </>
  );
  return (
    <View aria-hidden style={styles.layer}>
      <Animated.View style={[styles.marks, marksStyle]}>
        <Animated.View style={[styles.mark, colorStyle]} />
        <Animated.View style={[styles.mark, colorStyle]} />
      </Animated.View>
      <Animated.View testID="level-line" style={[styles.line, horizonStyle, colorStyle]} />
      <Animated.View testID="flat-level" style={[styles.layer, flatStyle]}>
        {renderCross()}
        <Animated.View style={[styles.layer, bubbleStyle]}>
          {renderCross('level-cross')}
        </Animated.View>
      </Animated.View>
    </View>
  );
}

const stroke = { borderRadius: THICKNESS, boxShadow: shadows.thumb, height: THICKNESS } as const;

const styles = StyleSheet.create({
  layer: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  line: { ...stroke, position: 'absolute', width: LINE_LENGTH },
  marks: { flexDirection: 'row', gap: LINE_LENGTH + 2 * MARK_GAP, position: 'absolute' },
  mark: { ...stroke, width: MARK_LENGTH },
  crossRow: { ...stroke, position: 'absolute', width: CROSS_SIZE },
  crossColumn: { ...stroke, height: CROSS_SIZE, position: 'absolute', width: THICKNESS },
});
