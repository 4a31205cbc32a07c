import { StyleSheet, View } from 'react-native';

import { fixedColors, radius, shadows, spacing, TOUCH_TARGET, useColors, useIsDark } from '@/theme';

import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Stretches the segments to fill it. Without it, the control is as wide as its labels. */
  width?: number;
}

export function SegmentedControl<Value>(props: SegmentedControlProps<Value>) {
  const { label, options, value, onChange, width } = props;
  const colors = useColors();
  const backgroundColor = useIsDark() ? colors.border : colors.inset;
  return (
    <View role="radiogroup" aria-label={label} style={[styles.control, { width }]}>
      <View style={[styles.track, { backgroundColor }]} />
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            label={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.target, width !== undefined && styles.stretched]}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text variant="label" color={isSelected ? 'navy' : 'secondaryText'} isCompact>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: 'row', paddingHorizontal: 3 },
  track: { borderRadius: radius.tile, bottom: 4, left: 0, position: 'absolute', right: 0, top: 4 },
  target: { height: TOUCH_TARGET, justifyContent: 'center', minWidth: TOUCH_TARGET },
  // Unlike CSS, Yoga widens a row without a width to its parent's as soon as a child can grow.
  stretched: { flexGrow: 1 },
  segment: {
    alignItems: 'center',
    borderRadius: spacing.sm,
    height: 30,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
  },
  selected: { backgroundColor: fixedColors.white, boxShadow: shadows.thumb },
});
