import { applyCropAspect } from '@/domain/editor/crop';
import { FILTER_IDS, FILTERS } from '@/domain/editor/filters';
import { createRecipe, NEUTRAL_COLORS } from '@/domain/editor/recipe';
import type { PreviewImages } from '@/imaging/editor/preview';

import type { RecipeEditor } from '../useRecipeEditor';
import { PanelHint } from './PanelHint';
import { RecipeSlider } from './RecipeSlider';
import { ThumbnailStrip } from './ThumbnailStrip';

export function FilterPanel({ editor, images }: { editor: RecipeEditor; images: PreviewImages }) {
  const { recipe, change } = editor;
  const photo = recipe.template === 'grid' ? createRecipe(recipe.gridPhotos[0].source) : recipe;
  const square = { ...photo, ...applyCropAspect(photo, '1:1'), ...NEUTRAL_COLORS };
  const options = [null, ...FILTER_IDS].map((filterId) => ({
    label: filterId ? FILTERS[filterId].name : 'Original',
    recipe: { ...square, template: 'none' as const, filterId },
    isSelected: filterId === recipe.filterId,
    onPress() {
      if (filterId === recipe.filterId) return;
      change({ filterId, filterIntensity: NEUTRAL_COLORS.filterIntensity });
    },
  }));
  return (
    <>
      {recipe.filterId ? (
        <RecipeSlider editor={editor} field="filterIntensity" />
      ) : (
        <PanelHint text="Pick a filter. Hold the photo to compare." />
      )}
      <ThumbnailStrip label="Filter" options={options} images={images} />
    </>
  );
}
