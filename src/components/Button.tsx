import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import {
  BUTTON_HEIGHT,
  fixedColors,
  radius,
  spacing,
  TOUCH_TARGET,
  useColors,
  useIsDark,
} from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text, useColor } from './Text';
import { Touchable } from './Touchable';

const LABEL_COLORS = { primary: 'white', secondary: 'text', plain: 'accent' } as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LABEL_COLORS;
  /** `small` is for bars and banners, and `pill` for page headers. */
  size?: 'regular' | 'small' | 'pill';
  icon?: IconName;
  isBusy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button(props: ButtonProps) {
  const { label, onPress, variant = 'primary', size = 'regular', icon, isBusy, disabled } = props;
  const colors = useColors();
  const labelColor = LABEL_COLORS[variant];
  const spinnerColor = useColor(labelColor);
  const surfaces = {
    primary: { backgroundColor: fixedColors.filledButton },
    // In the dark theme, a border alone would not set it off from a sheet.
    secondary: {
      backgroundColor: useIsDark() ? colors.border : colors.card,
      borderColor: colors.border,
      borderWidth: 1,
    },
    plain: { paddingHorizontal: spacing.md },
  };
  return (
    <Touchable
      label={label}
      onPress={isBusy ? undefined : onPress}
      disabled={disabled}
      aria-busy={isBusy}
      style={[styles.button, styles[size], surfaces[variant], props.style]}
    >
      {isBusy && <ActivityIndicator size="small" color={spinnerColor} aria-hidden />}
      {!isBusy && icon && <Icon name={icon} size={19} color={labelColor} />}
      <Text
        variant={size === 'pill' ? 'label' : 'button'}
        color={labelColor}
        isCentered
        isCompact={size !== 'regular'}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: radius.button,
    flexDirection: 'row',
    gap: spacing.sm,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  regular: { minHeight: BUTTON_HEIGHT },
  small: { minHeight: TOUCH_TARGET },
  pill: { borderRadius: radius.full, minHeight: TOUCH_TARGET },
  label: { flexShrink: 1 },
});
