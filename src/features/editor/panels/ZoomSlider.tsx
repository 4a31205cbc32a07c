import { MAX_GRID_ZOOM, replaceGridPhoto, zoomGridPhoto } from '@/domain/editor/grid';
import type { Recipe } from '@/domain/editor/recipe';

import type { RecipeEditor } from '../useRecipeEditor';
import { DraftSlider } from './DraftSlider';

/** Zooms the grid photo at `index`, in percent. */
export function ZoomSlider({ editor, index }: { editor: RecipeEditor; index: number }) {
  const { gridPhotos } = editor.recipe;
  const getChanges = (percent: number): Partial<Recipe> => {
    'worklet';
    const photo = zoomGridPhoto(gridPhotos[index], percent / 100);
    return { gridPhotos: replaceGridPhoto(gridPhotos, index, photo) };
  };
  return (
    <DraftSlider
      label="Zoom"
      editor={editor}
      value={Math.round(gridPhotos[index].zoom * 100)}
      minimum={100}
      maximum={MAX_GRID_ZOOM * 100}
      formatValue={(percent) => `${(percent / 100).toFixed(1)}×`}
      getChangesWorklet={getChanges}
    />
  );
}
