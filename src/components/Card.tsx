import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { radius, shadows, spacing, useColors } from '@/theme';

import { Text } from './Text';

export function Card({ style, ...rest }: ViewProps) {
  const { card, border } = useColors();
  return (
    <View {...rest} style={[styles.card, { backgroundColor: card, borderColor: border }, style]} />
  );
}

/** A card of rows with dividers, under an optional heading. */
export function RowGroup({ title, children }: { title?: string; children: ReactNode }) {
  const divider = { borderTopColor: useColors().border, borderTopWidth: 1 };
  return (
    <View style={styles.group}>
      {title && (
        <Text variant="section" role="heading">
          {title}
        </Text>
      )}
      <Card>
        {Children.toArray(children).map((row, index) => (
          <View key={isValidElement(row) ? row.key : index} style={index > 0 && divider}>
            {row}
          </View>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, borderWidth: 1, boxShadow: shadows.card },
  group: { gap: spacing.sm },
});
