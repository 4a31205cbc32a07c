import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, useIsTextLarge, type Tone } from '@/theme';

import { Icon, IconTile, type IconName } from './Icon';
import { Switch } from './Switch';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface RowContentProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
}

function RowContent({ title, subtitle, icon, tone }: RowContentProps) {
  const isTextLarge = useIsTextLarge();
  return (
    <View style={styles.content}>
      {icon && !isTextLarge && <IconTile name={icon} tone={tone} />}
      <View style={styles.texts}>
        <Text variant="rowTitle">{title}</Text>
        {subtitle ? (
          <Text variant="secondary" color="secondaryText">
            {subtitle}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

interface RowProps extends RowContentProps {
  value?: string;
  /** A control at the end of the row. It moves below the title when the two do not fit. */
  children?: ReactNode;
  onPress?: () => void;
  disabled?: boolean;
}

export function Row({ value, children, onPress, disabled, ...content }: RowProps) {
  const valueText = value ? (
    <Text variant="secondary" color="secondaryText" style={styles.value}>
      {value}
    </Text>
  ) : null;
  if (!onPress) {
    return (
      <View style={[styles.row, children !== undefined && styles.wrapping]}>
        <RowContent {...content} />
        {valueText}
        {children}
      </View>
    );
  }
  const label = [content.title, value, content.subtitle].filter(Boolean).join(', ');
  return (
    <Touchable label={label} onPress={onPress} disabled={disabled} style={styles.row}>
      <RowContent {...content} />
      {valueText}
      {children ?? <Icon name="chevron-forward" size={18} color="secondaryText" />}
    </Touchable>
  );
}

export function SwitchRow(
  props: RowContentProps & { isOn: boolean; onChange(isOn: boolean): void },
) {
  const { isOn, onChange, ...content } = props;
  return (
    <Touchable
      label={content.title}
      accessibilityHint={content.subtitle}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <RowContent {...content} />
      <Switch isOn={isOn} />
    </Touchable>
  );
}

export function RadioRow(props: RowContentProps & { isSelected: boolean; onSelect(): void }) {
  const { isSelected, onSelect, ...content } = props;
  return (
    <Touchable
      label={content.title}
      accessibilityHint={content.subtitle}
      role="radio"
      aria-checked={isSelected}
      onPress={onSelect}
      style={styles.row}
    >
      <RowContent {...content} />
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        color={isSelected ? 'accent' : 'track'}
        size={24}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    columnGap: spacing.md,
    flexDirection: 'row',
    minHeight: 54,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
  },
  wrapping: { flexWrap: 'wrap', justifyContent: 'flex-end' },
  content: {
    alignItems: 'center',
    flexDirection: 'row',
    flexGrow: 1,
    flexShrink: 1,
    gap: spacing.md,
    paddingVertical: 5,
  },
  texts: { flexShrink: 1 },
  value: { maxWidth: '45%', textAlign: 'right' },
});
