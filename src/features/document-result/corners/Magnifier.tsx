import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { StoredImage } from '@/components/StoredImage';
import { scaleSize, type Quad, type Size } from '@/domain/geometry';
import { darkColors, fixedColors, radius } from '@/theme';

const LENS_SIZE = 112;
const MAGNIFICATION = 3;
const CROSSHAIR_LENGTH = 28;
/** Leaves room for the fingertip between the corner and the lens. */
const FINGER_CLEARANCE = 44;

interface MagnifierProps {
  path: string;
  quad: SharedValue<Quad>;
  draggedIndex: SharedValue<number>;
  imageSize: Size;
}

/** Shows what the finger covers: above the corner, or beside it where there is no room above. */
export function Magnifier({ path, quad, draggedIndex, imageSize }: MagnifierProps) {
  const magnifiedSize = scaleSize(imageSize, MAGNIFICATION);

  const lensStyle = useAnimatedStyle(() => {
    const { x, y } = quad.get()[Math.max(0, draggedIndex.get())];
    const top = y * imageSize.height - FINGER_CLEARANCE - LENS_SIZE;
    const sideOffset = (x < 0.5 ? 1 : -1) * (FINGER_CLEARANCE + LENS_SIZE / 2);
    const left = x * imageSize.width - LENS_SIZE / 2 + (top < 0 ? sideOffset : 0);
    return {
      opacity: draggedIndex.get() < 0 ? 0 : 1,
      transform: [
        { translateX: Math.min(imageSize.width - LENS_SIZE, Math.max(0, left)) },
        { translateY: Math.max(0, top) },
      ],
    };
  });
  const contentStyle = useAnimatedStyle(() => {
    const { x, y } = quad.get()[Math.max(0, draggedIndex.get())];
    return {
      transform: [
        { translateX: LENS_SIZE / 2 - x * magnifiedSize.width },
        { translateY: LENS_SIZE / 2 - y * magnifiedSize.height },
      ],
    };
  });

  return (
    <Animated.View aria-hidden style={[styles.lens, lensStyle]}>
      <Animated.View style={[styles.content, contentStyle]}>
        <StoredImage path={path} contentFit="fill" style={magnifiedSize} />
      </Animated.View>
      <View style={[styles.crosshair, { height: 2, width: CROSSHAIR_LENGTH }]} />
      <View style={[styles.crosshair, { height: CROSSHAIR_LENGTH, width: 2 }]} />
      <View style={styles.rim} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  lens: {
    alignItems: 'center',
    backgroundColor: darkColors.page,
    borderRadius: radius.full,
    height: LENS_SIZE,
    justifyContent: 'center',
    left: 0,
    overflow: 'hidden',
    pointerEvents: 'none',
    position: 'absolute',
    top: 0,
    width: LENS_SIZE,
  },
  content: { left: 0, position: 'absolute', top: 0 },
  crosshair: { backgroundColor: darkColors.accent, position: 'absolute' },
  rim: {
    ...StyleSheet.absoluteFill,
    borderColor: fixedColors.white,
    borderRadius: radius.full,
    borderWidth: 3,
  },
});
