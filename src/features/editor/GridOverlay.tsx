import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

import { Pill } from '@/components/Pill';
import {
  layOutGrid,
  moveGridPhoto,
  replaceGridPhoto,
  swapGridPhotos,
  zoomGridPhoto,
} from '@/domain/editor/grid';
import type { GridPhoto } from '@/domain/editor/recipe';
import { fitRect, type Rect, type Size } from '@/domain/geometry';
import { spacing, useColors } from '@/theme';

import { createNudgeActions } from './nudgeActions';
import type { RecipeEditor } from './useRecipeEditor';

const NUDGE_FRACTION = 0.1;

interface GridCellProps {
  editor: RecipeEditor;
  index: number;
  rect: Rect;
  isSelected: boolean;
  onPress: () => void;
}

function GridCell({ editor, index, rect, isSelected, onPress }: GridCellProps) {
  const { recipe, draft, change } = editor;
  const { accent } = useColors();
  const photo = recipe.gridPhotos[index];

  const updateDraft = (update: (livePhoto: GridPhoto) => GridPhoto) => {
    'worklet';
    const { gridPhotos } = draft.get();
    const updated = replaceGridPhoto(gridPhotos, index, update(gridPhotos[index]));
    draft.set({ ...draft.get(), gridPhotos: updated });
  };
  const commitDraft = () => {
    'worklet';
    scheduleOnRN(change, { gridPhotos: draft.get().gridPhotos });
  };
  const drag = Gesture.Pan()
    .maxPointers(1)
    .onChange(({ changeX, changeY }) =>
      updateDraft((live) => moveGridPhoto(live, rect, { x: changeX, y: changeY })),
    )
    .onEnd(commitDraft);
  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange }) =>
      updateDraft((live) => zoomGridPhoto(live, live.zoom * scaleChange)),
    )
    .onEnd(commitDraft);
  const tap = Gesture.Tap().onEnd((_, hasSucceeded) => {
    if (hasSucceeded) scheduleOnRN(onPress);
  });

  const changePhoto = (changed: GridPhoto) =>
    change({ gridPhotos: replaceGridPhoto(recipe.gridPhotos, index, changed) });
  const distance = rect.width * NUDGE_FRACTION;
  const nudgeActions = createNudgeActions({
    onActivate: onPress,
    onMove: ({ x, y }) =>
      changePhoto(moveGridPhoto(photo, rect, { x: x * distance, y: y * distance })),
    onScale: (scale) => changePhoto(zoomGridPhoto(photo, photo.zoom * scale)),
  });
  const frame = { left: rect.x, top: rect.y, width: rect.width, height: rect.height };

  return (
    <GestureDetector gesture={Gesture.Race(drag, pinch, tap)}>
      <View
        accessible
        role="checkbox"
        aria-label={`Grid photo ${index + 1}`}
        aria-checked={isSelected}
        accessibilityHint="Select two photos to swap them"
        {...nudgeActions}
        style={[styles.cell, frame, isSelected && { borderColor: accent, borderWidth: 3 }]}
      />
    </GestureDetector>
  );
}

/** Dragging moves a photo in its cell, pinching zooms it, and tapping two photos swaps them. */
export function GridOverlay({ editor, size }: { editor: RecipeEditor; size: Size }) {
  const { recipe, selectedIndex, selectGridPhoto } = editor;
  const { gridPhotos } = recipe;
  const layout = layOutGrid(gridPhotos);
  const bounds = fitRect(layout.size, size);
  const scale = bounds.width / layout.size.width;

  function selectPhoto(index: number) {
    if (selectedIndex === null) return selectGridPhoto(index);
    selectGridPhoto(null);
    editor.change({ gridPhotos: swapGridPhotos(gridPhotos, selectedIndex, index) });
  }

  return (
    <>
      {layout.rects.map((rect, index) => (
        <GridCell
          key={index}
          editor={editor}
          index={index}
          rect={{
            x: bounds.x + rect.x * scale,
            y: bounds.y + rect.y * scale,
            width: rect.width * scale,
            height: rect.height * scale,
          }}
          isSelected={index === selectedIndex}
          onPress={() => selectPhoto(index)}
        />
      ))}
      {selectedIndex !== null && (
        <Pill icon="swap-horizontal" text="Tap another photo to swap" style={styles.hint} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  cell: { position: 'absolute' },
  hint: { alignSelf: 'center', pointerEvents: 'none', position: 'absolute', top: spacing.md },
});
