import { StyleSheet } from 'react-native';

import { radius, spacing, TOUCH_TARGET, useColors } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** Makes the button a toggle, tinted while it is on. */
  isOn?: boolean;
  isFilled?: boolean;
}

export function IconButton({ icon, isOn, isFilled, style, ...rest }: IconButtonProps) {
  const colors = useColors();
  return (
    <Touchable
      {...(isOn !== undefined && { role: 'switch', 'aria-checked': isOn })}
      {...rest}
      style={[
        styles.circle,
        isFilled && { backgroundColor: colors.card },
        isOn && { backgroundColor: colors.accentTint },
        style,
      ]}
    >
      <Icon name={icon} color={isOn ? 'accent' : 'text'} />
    </Touchable>
  );
}

interface ToolButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  isHighlighted?: boolean;
}

/** An icon above its label, for tool bars and tab bars. */
export function ToolButton({ icon, isHighlighted, style, ...rest }: ToolButtonProps) {
  const defaultColor = isHighlighted === undefined ? 'text' : 'secondaryText';
  const color = isHighlighted ? 'accent' : defaultColor;
  return (
    <Touchable {...rest} style={[styles.tool, style]}>
      <Icon name={icon} size={23} color={color} />
      <Text variant="caption" color={color} isCentered isCompact>
        {rest.label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    borderRadius: radius.full,
    height: TOUCH_TARGET,
    justifyContent: 'center',
    width: TOUCH_TARGET,
  },
  tool: { alignItems: 'center', flex: 1, gap: spacing.xs, justifyContent: 'center', minHeight: 56 },
});
