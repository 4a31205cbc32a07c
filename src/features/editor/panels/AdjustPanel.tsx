import type { RecipeEditor } from '../useRecipeEditor';
import { RecipeSlider } from './RecipeSlider';

export function AdjustPanel({ editor }: { editor: RecipeEditor }) {
  return (
    <>
      <RecipeSlider editor={editor} field="brightness" />
      <RecipeSlider editor={editor} field="contrast" />
      <RecipeSlider editor={editor} field="saturation" />
    </>
  );
}
