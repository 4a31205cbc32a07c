import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { ANIMATION_MS, fixedColors, radius, shadows, useColors } from '@/theme';

const THUMB_TRAVEL = 18;

/** The visual part of a switch. `SwitchRow` makes the whole row its touch target. */
export function Switch({ isOn }: { isOn: boolean }) {
  const { track } = useColors();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: ANIMATION_MS }) }],
  }));
  return (
    <View style={[styles.track, { backgroundColor: isOn ? fixedColors.filledButton : track }]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radius.full, padding: 2, width: 28 + THUMB_TRAVEL },
  thumb: {
    backgroundColor: fixedColors.white,
    borderRadius: radius.full,
    boxShadow: shadows.thumb,
    height: 24,
    width: 24,
  },
});
