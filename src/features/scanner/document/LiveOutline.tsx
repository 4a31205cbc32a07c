import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  useAnimatedReaction,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { QuadOutline } from '@/components/QuadOutline';
import type { Quad, Size } from '@/domain/geometry';
import { ANIMATION_MS } from '@/theme';

/** Slightly longer than the interval between analyzed frames, so that the motion is continuous. */
const GLIDE_TIMING = { duration: 130, easing: Easing.linear };

// At module level, because React Compiler would move these callbacks out of a component's worklet.
function flattenQuad(quad: Quad): number[] {
  'worklet';
  return quad.flatMap(({ x, y }) => [x, y]);
}

function unflattenQuad(values: number[]): Quad {
  'worklet';
  return [0, 2, 4, 6].map((index) => ({ x: values[index], y: values[index + 1] })) as Quad;
}

export function LiveOutline({ outline, size }: { outline: SharedValue<Quad | null>; size: Size }) {
  const coordinates = useSharedValue([0, 0, 0, 0, 0, 0, 0, 0]);
  const opacity = useSharedValue(0);

  useAnimatedReaction(
    () => outline.get(),
    (quad, previousQuad) => {
      if (!quad !== !previousQuad)
        opacity.set(withTiming(quad ? 1 : 0, { duration: ANIMATION_MS }));
      if (!quad) return;
      const target = flattenQuad(quad);
      coordinates.set(previousQuad ? withTiming(target, GLIDE_TIMING) : target);
    },
  );
  const quad = useDerivedValue(() => unflattenQuad(coordinates.get()));
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <Animated.View style={[StyleSheet.absoluteFill, fadeStyle]}>
      <QuadOutline quad={quad} size={size} />
    </Animated.View>
  );
}
