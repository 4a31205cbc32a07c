import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Touchable } from '@/components/Touchable';
import { moveCorner } from '@/domain/documents/moveCorner';
import type { Quad, Size } from '@/domain/geometry';
import { darkColors, fixedColors, radius, shadows } from '@/theme';

export const HANDLE_SIZE = 48;
export const CORNER_NAMES = ['Top left', 'Top right', 'Bottom right', 'Bottom left'];

interface CornerHandleProps {
  index: number;
  quad: SharedValue<Quad>;
  /** The corner under the finger, or -1. */
  draggedIndex: SharedValue<number>;
  imageSize: Size;
  isSelected: boolean;
  onSelect: (index: number) => void;
  onDragEnd: (quad: Quad) => void;
}

/** Its parent extends half a handle beyond the image, so that a corner at the edge is touchable. */
export function CornerHandle(props: CornerHandleProps) {
  const { index, quad, draggedIndex, imageSize, isSelected, onSelect, onDragEnd } = props;
  const dragStart = useSharedValue({ x: 0, y: 0 });
  const label = `${CORNER_NAMES[index]} corner`;

  const drag = Gesture.Pan()
    .withTestId(label)
    .minDistance(0)
    .onBegin(() => {
      dragStart.set(quad.get()[index]);
      draggedIndex.set(index);
      scheduleOnRN(onSelect, index);
    })
    .onUpdate(({ translationX, translationY }) => {
      const x = dragStart.get().x + translationX / imageSize.width;
      const y = dragStart.get().y + translationY / imageSize.height;
      quad.set(moveCorner(quad.get(), index, { x, y }));
    })
    .onFinalize(() => {
      draggedIndex.set(-1);
      scheduleOnRN(onDragEnd, quad.get());
    });
  const positionStyle = useAnimatedStyle(() => {
    const { x, y } = quad.get()[index];
    return {
      transform: [{ translateX: x * imageSize.width }, { translateY: y * imageSize.height }],
    };
  });

  return (
    <GestureDetector gesture={drag}>
      <Animated.View style={[styles.handle, positionStyle]}>
        <Touchable
          label={label}
          role="radio"
          aria-checked={isSelected}
          accessibilityHint="Select it, then use the arrow buttons."
          onPress={() => onSelect(index)}
          style={styles.target}
        >
          <View style={[styles.ring, isSelected && styles.selectedRing]} />
        </Touchable>
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  handle: { left: 0, position: 'absolute', top: 0 },
  target: {
    alignItems: 'center',
    height: HANDLE_SIZE,
    justifyContent: 'center',
    width: HANDLE_SIZE,
  },
  ring: {
    borderColor: fixedColors.white,
    borderRadius: radius.full,
    borderWidth: 3,
    boxShadow: shadows.thumb,
    height: 26,
    width: 26,
  },
  selectedRing: { backgroundColor: darkColors.accent },
});
