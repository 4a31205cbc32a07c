import { StyleSheet, View } from 'react-native';

import { SegmentedControl } from '@/components/SegmentedControl';
import { Text } from '@/components/Text';
import { useSettings, useUpdateSettings } from '@/store/usePreferences';
import { spacing } from '@/theme';

const BLUR_OPTIONS = [
  { value: 'low', label: 'Low' },
  { value: 'medium', label: 'Medium' },
  { value: 'high', label: 'High' },
] as const;

export function BlurPicker() {
  const { portraitBlur } = useSettings();
  const updateSettings = useUpdateSettings();
  return (
    <View style={styles.picker}>
      <Text variant="label" isCompact aria-hidden>
        Blur
      </Text>
      <SegmentedControl
        label="Background blur"
        options={BLUR_OPTIONS}
        value={portraitBlur}
        onChange={(value) => updateSettings({ portraitBlur: value })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm },
});
