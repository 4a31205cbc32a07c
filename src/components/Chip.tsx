import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { radius, spacing, TOUCH_TARGET, useColors } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  icon?: IconName;
  /** Makes the chip one of a set of choices. Without it, the chip is a button. */
  isSelected?: boolean;
  onPress: () => void;
}

export function Chip({ label, icon, isSelected, onPress }: ChipProps) {
  const colors = useColors();
  const contentColor = isSelected ? 'onEmphasis' : 'text';
  const surface = isSelected
    ? { backgroundColor: colors.emphasis, borderColor: colors.emphasis }
    : { backgroundColor: colors.card, borderColor: colors.border };
  return (
    <Touchable
      label={label}
      {...(isSelected !== undefined && { role: 'radio', 'aria-checked': isSelected })}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, surface]}>
        {icon && <Icon name={icon} size={16} color={contentColor} />}
        <Text variant="label" color={contentColor} numberOfLines={1} isCompact style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** Scrolls from edge to edge of the screen, so its parent must have no horizontal padding. */
export function ChipRow({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: { height: TOUCH_TARGET, justifyContent: 'center', maxWidth: 240 },
  chip: {
    alignItems: 'center',
    borderRadius: radius.full,
    borderWidth: 1,
    flexDirection: 'row',
    gap: spacing.xs,
    height: 36,
    paddingHorizontal: 14,
  },
  label: { flexShrink: 1 },
  row: { flexGrow: 0, flexShrink: 0 },
  rowContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
