import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radius, spacing } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text, useColor, type ColorName } from './Text';

interface PillProps {
  text: string;
  icon?: IconName;
  color?: ColorName;
  iconColor?: ColorName;
  backgroundColor?: ColorName;
  style?: StyleProp<ViewStyle>;
}

/** A short status, legible over any photo. */
export function Pill(props: PillProps) {
  const { text, icon, color = 'white', iconColor = color, backgroundColor = 'overlay' } = props;
  return (
    <View style={[styles.pill, { backgroundColor: useColor(backgroundColor) }, props.style]}>
      {icon && <Icon name={icon} size={15} color={iconColor} />}
      <Text variant="label" color={color} numberOfLines={1} isCompact style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignItems: 'center',
    borderRadius: radius.full,
    flexDirection: 'row',
    gap: 6,
    minHeight: 32,
    paddingHorizontal: spacing.md,
  },
  text: { flexShrink: 1 },
});
