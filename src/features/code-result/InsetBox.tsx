import { StyleSheet, View, type ViewProps } from 'react-native';

import { radius, spacing, useColors } from '@/theme';

export function InsetBox({ style, ...rest }: ViewProps) {
  return <View {...rest} style={[styles.box, { backgroundColor: useColors().inset }, style]} />;
}

const styles = StyleSheet.create({
  box: { borderRadius: radius.button, padding: spacing.md },
});
