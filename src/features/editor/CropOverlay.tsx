import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { dragCropCorner, findCropCorner, moveCrop, scaleCrop } from '@/domain/editor/crop';
import { getUncroppedRecipe } from '@/domain/editor/recipe';
import type { Size } from '@/domain/geometry';
import { getPreviewBounds } from '@/imaging/editor/preview';
import { fixedColors, spacing } from '@/theme';

import { createNudgeActions } from './nudgeActions';
import type { RecipeEditor } from './useRecipeEditor';

/** How far from a corner a drag still resizes, and how far the target extends past the photo. */
const HANDLE_REACH = 36;
const TARGET_OUTSET = spacing.md;
const HANDLE_THICKNESS = 3;
const NUDGE_FRACTION = 0.05;

/** The crop frame. Dragging a corner resizes it, and dragging elsewhere moves it. */
export function CropOverlay({ editor, size }: { editor: RecipeEditor; size: Size }) {
  const { recipe, draft, change } = editor;
  const { crop } = recipe;
  const bounds = getPreviewBounds(getUncroppedRecipe(recipe), size);
  const { width, height } = bounds;
  const touchOrigin = useSharedValue({ x: 0, y: 0 });

  const drag = Gesture.Pan()
    .withTestId('Crop area')
    .minDistance(1)
    .maxPointers(1)
    .onBegin(({ x, y }) => touchOrigin.set({ x: x - TARGET_OUTSET, y: y - TARGET_OUTSET }))
    .onUpdate(({ translationX, translationY }) => {
      const corner = findCropCorner(crop, bounds, touchOrigin.get(), HANDLE_REACH);
      const offset = { x: translationX / width, y: translationY / height };
      const dragged = corner ? dragCropCorner(recipe, corner, offset) : moveCrop(crop, offset);
      draft.set({ ...draft.get(), crop: dragged });
    })
    .onEnd(() => scheduleOnRN(change, { crop: draft.get().crop }));

  const frameStyle = useAnimatedStyle(() => {
    const live = draft.get().crop;
    return {
      left: TARGET_OUTSET + live.x * width,
      top: TARGET_OUTSET + live.y * height,
      width: live.width * width,
      height: live.height * height,
    };
  });
  // The borders cover what the crop removes.
  const scrimStyle = useAnimatedStyle(() => {
    const live = draft.get().crop;
    return {
      borderLeftWidth: live.x * width,
      borderTopWidth: live.y * height,
      borderRightWidth: Math.max(0, 1 - live.x - live.width) * width,
      borderBottomWidth: Math.max(0, 1 - live.y - live.height) * height,
    };
  });

  const nudgeActions = createNudgeActions({
    onMove: ({ x, y }) =>
      change({ crop: moveCrop(crop, { x: x * NUDGE_FRACTION, y: y * NUDGE_FRACTION }) }),
    onScale: (scale) => change({ crop: scaleCrop(crop, scale) }),
  });
  const targetRect = {
    left: bounds.x - TARGET_OUTSET,
    top: bounds.y - TARGET_OUTSET,
    width: width + 2 * TARGET_OUTSET,
    height: height + 2 * TARGET_OUTSET,
  };

  return (
    <GestureDetector gesture={drag}>
      <View
        accessible
        role="group"
        aria-label={`Crop area, ${Math.round(crop.width * 100)}% wide, ${Math.round(crop.height * 100)}% high`}
        {...nudgeActions}
        style={[styles.target, targetRect]}
      >
        <Animated.View style={[styles.scrim, scrimStyle]} />
        <Animated.View style={[styles.frame, frameStyle]}>
          <View style={[styles.guides, styles.columnGuides]} />
          <View style={[styles.guides, styles.rowGuides]} />
          <View style={[styles.handle, styles.top, styles.left]} />
          <View style={[styles.handle, styles.top, styles.right]} />
          <View style={[styles.handle, styles.bottom, styles.left]} />
          <View style={[styles.handle, styles.bottom, styles.right]} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: { position: 'absolute' },
  scrim: { borderColor: fixedColors.overlay, inset: TARGET_OUTSET, position: 'absolute' },
  frame: { borderColor: fixedColors.white, borderWidth: 1, position: 'absolute' },
  guides: { ...StyleSheet.absoluteFill, borderColor: fixedColors.white, opacity: 0.4 },
  columnGuides: { borderLeftWidth: 1, borderRightWidth: 1, left: '33.3%', right: '33.3%' },
  rowGuides: { borderBottomWidth: 1, borderTopWidth: 1, bottom: '33.3%', top: '33.3%' },
  handle: { borderColor: fixedColors.white, height: 22, position: 'absolute', width: 22 },
  top: { borderTopWidth: HANDLE_THICKNESS, top: -HANDLE_THICKNESS },
  bottom: { borderBottomWidth: HANDLE_THICKNESS, bottom: -HANDLE_THICKNESS },
  left: { borderLeftWidth: HANDLE_THICKNESS, left: -HANDLE_THICKNESS },
  right: { borderRightWidth: HANDLE_THICKNESS, right: -HANDLE_THICKNESS },
});
