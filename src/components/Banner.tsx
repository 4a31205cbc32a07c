import { StyleSheet, View } from 'react-native';

import { radius, spacing, useColors, type Tone } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface BannerProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
}

/** A lasting notice within a page, with at most one action. */
export function Banner({ icon, title, message, tone = 'amber', action }: BannerProps) {
  const colors = useColors();
  return (
    <View style={[styles.banner, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Icon name={icon} color={tone} />
      <View style={styles.texts}>
        <Text variant="label">{title}</Text>
        {message ? <Text variant="secondary">{message}</Text> : null}
      </View>
      {action && (
        <Touchable label={action.label} onPress={action.onPress} style={styles.action}>
          <Text variant="button" color={tone} isCompact>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    alignItems: 'center',
    borderRadius: radius.card,
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: 14,
  },
  texts: { flex: 1, paddingVertical: 10 },
  action: { alignItems: 'flex-end', justifyContent: 'center', minHeight: 52, minWidth: 44 },
});
