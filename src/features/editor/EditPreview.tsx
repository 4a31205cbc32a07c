import { Canvas, Picture } from '@shopify/react-native-skia';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';

import { getUncroppedRecipe, type Recipe } from '@/domain/editor/recipe';
import type { Size } from '@/domain/geometry';
import { layOutCaption } from '@/imaging/editor/caption';
import { recordPreview } from '@/imaging/editor/preview';

import type { EditorAssets } from './useEditorAssets';
import type { RecipeEditor } from './useRecipeEditor';

interface EditPreviewProps {
  editor: RecipeEditor;
  assets: EditorAssets;
  size: Size;
  isUncropped: boolean;
  /** Drawn instead of the draft. */
  replacement: Recipe | null;
}

/** Redraws on the UI thread whenever the draft changes, without a React render. */
export function EditPreview({ editor, assets, size, isUncropped, replacement }: EditPreviewProps) {
  const { recipe, draft } = editor;
  const { images, fonts } = assets;
  // The UI thread may still draw an earlier caption, so the garbage collector frees them.
  const caption = layOutCaption(fonts, recipe);
  const picture = useDerivedValue(() => {
    const current = replacement ?? draft.get();
    return recordPreview(
      isUncropped ? getUncroppedRecipe(current) : current,
      size,
      images,
      caption,
    );
  });
  return (
    <View style={styles.preview}>
      <Canvas colorSpace="srgb" style={size}>
        <Picture picture={picture} />
      </Canvas>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { pointerEvents: 'none' },
});
