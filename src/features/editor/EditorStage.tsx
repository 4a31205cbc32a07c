import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { IconButton } from '@/components/IconButton';
import { Pill } from '@/components/Pill';
import { useLayoutSize } from '@/components/useLayoutSize';
import { hasChanges } from '@/domain/editor/history';
import { getOriginalRecipe } from '@/domain/editor/recipe';
import { fixedColors, spacing } from '@/theme';

import { CropOverlay } from './CropOverlay';
import { EditPreview } from './EditPreview';
import { GridOverlay } from './GridOverlay';
import type { Tool } from './ToolTabs';
import type { EditorAssets } from './useEditorAssets';
import type { RecipeEditor } from './useRecipeEditor';

const COMPARE_DELAY_MS = 200;
/** Leaves room for the crop handles, clear of the system's edge gestures. */
const STAGE_PADDING = 20;

interface EditorStageProps {
  editor: RecipeEditor;
  assets: EditorAssets;
  tool: Tool;
  isSaving: boolean;
}

/** The photo, with the direct manipulation of the current tool or else the comparison. */
export function EditorStage({ editor, assets, tool, isSaving }: EditorStageProps) {
  const { recipe, draft } = editor;
  const [size, handleLayout] = useLayoutSize();
  const [isCompareOn, setIsCompareOn] = useState(false);
  const isGrid = recipe.template === 'grid';
  const isCropping = tool === 'crop' && !isGrid;
  const isArranging = tool === 'templates' && isGrid;
  const canCompare = !isCropping && !isArranging && hasChanges(recipe) && !isSaving;
  const isComparing = isCompareOn && canCompare;

  // A change must be visible, so it ends the comparison.
  useAnimatedReaction(
    () => draft.get(),
    (current, previous) => {
      if (isCompareOn && previous && current !== previous) scheduleOnRN(setIsCompareOn, false);
    },
  );

  return (
    <View style={styles.stage}>
      <View onLayout={handleLayout} style={styles.viewport}>
        {size && (
          <Pressable
            role="img"
            aria-label={isComparing ? 'Original photo' : 'Edited photo'}
            delayLongPress={COMPARE_DELAY_MS}
            onLongPress={() => setIsCompareOn(canCompare)}
            onPressOut={() => setIsCompareOn(false)}
            style={StyleSheet.absoluteFill}
          >
            <EditPreview
              editor={editor}
              assets={assets}
              size={size}
              isUncropped={isCropping}
              replacement={isComparing ? getOriginalRecipe(recipe) : null}
            />
          </Pressable>
        )}
        {size && isCropping && <CropOverlay editor={editor} size={size} />}
        {size && isArranging && <GridOverlay editor={editor} size={size} />}
      </View>
      <View aria-live="polite" style={styles.status}>
        {isComparing && <Pill text="Original" />}
        {isSaving && <Pill icon="download-outline" text="Saving…" />}
      </View>
      {canCompare && (
        <IconButton
          icon="invert-mode"
          label="Show original"
          isOn={isComparing}
          onPress={() => setIsCompareOn(!isComparing)}
          style={[styles.compare, !isComparing && { backgroundColor: fixedColors.overlay }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, paddingHorizontal: STAGE_PADDING, paddingVertical: spacing.md },
  viewport: { flex: 1 },
  status: { alignSelf: 'center', pointerEvents: 'none', position: 'absolute', top: spacing.xl },
  compare: { position: 'absolute', right: spacing.sm, top: spacing.xs },
});
