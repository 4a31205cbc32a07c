import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, useColors, type Tone } from '@/theme';

import { useColor, type ColorName } from './Text';

export type IconName = ComponentProps<typeof Ionicons>['name'];

export const iconFontAssets = Ionicons.font;

/** Decorative: the control around it carries the label. */
export function Icon(props: { name: IconName; size?: number; color?: ColorName }) {
  const { name, size = 22, color = 'text' } = props;
  return <Ionicons name={name} size={size} color={useColor(color)} aria-hidden />;
}

export function IconTile(props: { name: IconName; tone?: Tone; size?: number }) {
  const { name, tone = 'accent', size = 34 } = props;
  const backgroundColor = useColors()[`${tone}Tint`];
  const borderRadius = Math.max(radius.tile, size * 0.28);
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius, backgroundColor }]}>
      <Icon name={name} size={Math.round(size * 0.53)} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
