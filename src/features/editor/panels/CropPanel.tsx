import { StyleSheet, View } from 'react-native';

import { Chip, ChipRow } from '@/components/Chip';
import { applyCropAspect, rotateClockwise } from '@/domain/editor/crop';
import type { CropAspect } from '@/domain/editor/recipe';
import { spacing } from '@/theme';

import type { RecipeEditor } from '../useRecipeEditor';
import { PanelHint } from './PanelHint';
import { RecipeSlider } from './RecipeSlider';

const CROP_ASPECTS: CropAspect[] = ['free', '1:1', '4:3', '3:4', '16:9', '9:16'];

export function CropPanel({ editor }: { editor: RecipeEditor }) {
  const { recipe, change } = editor;
  if (recipe.template === 'grid') {
    return <PanelHint text="A grid can’t be cropped. Move and zoom its photos under Templates." />;
  }
  return (
    <>
      <RecipeSlider editor={editor} field="straightenDegrees" />
      <View role="radiogroup" aria-label="Aspect ratio">
        <ChipRow>
          {CROP_ASPECTS.map((aspect) => (
            <Chip
              key={aspect}
              label={aspect === 'free' ? 'Free' : aspect}
              isSelected={aspect === recipe.cropAspect}
              onPress={() => change(applyCropAspect(recipe, aspect))}
            />
          ))}
        </ChipRow>
      </View>
      <View style={styles.actions}>
        <Chip label="Rotate" icon="sync-outline" onPress={() => change(rotateClockwise(recipe))} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', paddingHorizontal: spacing.lg },
});
