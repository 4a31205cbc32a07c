import { StyleSheet, View } from 'react-native';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';

import { Slider } from '@/components/Slider';
import { Text } from '@/components/Text';
import { MAX_STRAIGHTEN_DEGREES } from '@/domain/editor/recipe';
import { spacing } from '@/theme';

import type { RecipeEditor } from '../useRecipeEditor';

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

/** Changes the draft during a drag, and adds one undo step at its end. */
export function RecipeSlider({
  editor,
  field,
}: {
  editor: RecipeEditor;
  field: keyof typeof SLIDERS;
}) {
  const { recipe, draft, change } = editor;
  const liveValue = useSharedValue(recipe[field]);
  useAnimatedReaction(
    () => liveValue.get(),
    (value) => {
      if (value !== draft.get()[field]) draft.set({ ...draft.get(), [field]: value });
    },
  );
  return (
    <View style={styles.row}>
      <Text variant="secondary" color="secondaryText" isCompact aria-hidden style={styles.label}>
        {SLIDERS[field].label}
      </Text>
      <Slider
        {...SLIDERS[field]}
        value={recipe[field]}
        liveValue={liveValue}
        onChangeEnd={(value) => change({ [field]: value })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', paddingHorizontal: spacing.lg },
  label: { minWidth: 72 },
});
