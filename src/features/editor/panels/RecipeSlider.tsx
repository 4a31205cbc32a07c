import { MAX_STRAIGHTEN_DEGREES, type Recipe } from '@/domain/editor/recipe';

import type { RecipeEditor } from '../useRecipeEditor';
import { DraftSlider } from './DraftSlider';

function formatSigned(value: number): string {
  return value > 0 ? `+${value}` : String(value).replace('-', '−');
}

const ADJUSTMENT = { minimum: -100, maximum: 100, detent: 0, formatValue: formatSigned };
const SLIDERS = {
  filterIntensity: { label: 'Intensity', minimum: 0, maximum: 100 },
  brightness: { label: 'Brightness', ...ADJUSTMENT },
  contrast: { label: 'Contrast', ...ADJUSTMENT },
  saturation: { label: 'Saturation', ...ADJUSTMENT },
  straightenDegrees: {
    label: 'Straighten',
    minimum: -MAX_STRAIGHTEN_DEGREES,
    maximum: MAX_STRAIGHTEN_DEGREES,
    step: 0.5,
    detent: 0,
    formatValue: (degrees: number) => `${formatSigned(degrees)}°`,
  },
};

export function RecipeSlider(props: { editor: RecipeEditor; field: keyof typeof SLIDERS }) {
  const { editor, field } = props;
  const getChanges = (value: number): Partial<Recipe> => {
    'worklet';
    return { [field]: value };
  };
  return (
    <DraftSlider
      {...SLIDERS[field]}
      editor={editor}
      value={editor.recipe[field]}
      getChangesWorklet={getChanges}
    />
  );
}
