import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';

import { Slider } from '@/components/Slider';
import { Text } from '@/components/Text';
import type { Recipe } from '@/domain/editor/recipe';
import { spacing } from '@/theme';

import type { RecipeEditor } from '../useRecipeEditor';

interface DraftSliderProps extends Omit<ComponentProps<typeof Slider>, 'onChangeEnd'> {
  editor: RecipeEditor;
  getChangesWorklet: (value: number) => Partial<Recipe>;
}

/** Changes the draft during a drag, and adds one undo step at its end. */
export function DraftSlider({ editor, getChangesWorklet, ...slider }: DraftSliderProps) {
  const { draft, change } = editor;
  const liveValue = useSharedValue(slider.value);
  useAnimatedReaction(
    () => liveValue.get(),
    (value, previousValue) => {
      if (previousValue === null || value === previousValue) return;
      draft.set({ ...draft.get(), ...getChangesWorklet(value) });
    },
  );
  return (
    <View style={styles.row}>
      <Text variant="secondary" color="secondaryText" isCompact aria-hidden style={styles.label}>
        {slider.label}
      </Text>
      <Slider
        {...slider}
        liveValue={liveValue}
        onChangeEnd={(value) => change(getChangesWorklet(value))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', paddingHorizontal: spacing.lg },
  label: { minWidth: 72 },
});
