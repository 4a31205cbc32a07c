import { Pressable, StyleSheet, View } from 'react-native';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { HintPill } from '@/components/HintPill';
import { useLayoutSize } from '@/components/useLayoutSize';
import { getOriginalRecipe } from '@/domain/editor/recipe';
import { spacing } from '@/theme';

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
  isComparing: boolean;
  onCompareChange: (isComparing: boolean) => void;
}

/** The photo, with the direct manipulation of the current tool. Holding it shows the original. */
export function EditorStage(props: EditorStageProps) {
  const { editor, assets, tool, isSaving, isComparing, onCompareChange } = props;
  const { recipe, draft } = editor;
  const [size, handleLayout] = useLayoutSize();
  const isGrid = recipe.template === 'grid';
  const isCropping = tool === 'crop' && !isGrid && !isComparing;
  const isArranging = tool === 'templates' && isGrid && !isComparing;

  // A change must be visible, so it ends the comparison.
  useAnimatedReaction(
    () => draft.get(),
    (current, previous) => {
      if (isComparing && previous && current !== previous) scheduleOnRN(onCompareChange, false);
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
            onLongPress={() => onCompareChange(true)}
            onPressOut={() => onCompareChange(false)}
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
      <View style={styles.status}>
        {isComparing && <HintPill text="Original" />}
        {isSaving && <HintPill icon="download-outline" text="Saving…" />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, paddingHorizontal: STAGE_PADDING, paddingVertical: spacing.md },
  viewport: { flex: 1 },
  status: { alignSelf: 'center', pointerEvents: 'none', position: 'absolute', top: spacing.xl },
});
