import { createContext, use, type ReactNode } from 'react';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import type { InterfaceRotation } from '@/services/Camera';
import { ANIMATION_MS } from '@/theme';

export const RotationContext = createContext<InterfaceRotation>(0);

/** Keeps its content upright for the user, while the layout stays portrait. */
export function RotatingView({ children }: { children: ReactNode }) {
  const rotation = use(RotationContext);
  // From upright, −90° is the shorter way to 270°.
  const degrees = rotation === 270 ? -90 : rotation;
  const style = useAnimatedStyle(() => ({
    transform: [{ rotate: withTiming(`${degrees}deg`, { duration: ANIMATION_MS }) }],
  }));
  return <Animated.View style={style}>{children}</Animated.View>;
}
