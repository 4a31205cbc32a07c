import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { radius, spacing, useColors } from '@/theme';

const LINE_WIDTHS = ['100%', '92%', '100%', '70%', '100%', '88%', '96%', '55%'] as const;

/** A printed page behind a QR code. */
export function ScansIllustration() {
  const colors = useColors();
  return (
    <View aria-hidden style={styles.frame}>
      <Card style={styles.page}>
        <View style={[styles.heading, { backgroundColor: colors.accent }]} />
        {LINE_WIDTHS.map((width, index) => (
          <View key={index} style={[styles.line, { backgroundColor: colors.track, width }]} />
        ))}
      </Card>
      <Card style={styles.code}>
        <Icon name="qr-code" size={72} />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: 144, width: 172 },
  page: {
    gap: 7,
    height: 136,
    padding: spacing.md,
    transform: [{ rotate: '-8deg' }],
    width: 100,
  },
  heading: { borderRadius: radius.full, height: 7, marginBottom: 2, width: '60%' },
  line: { borderRadius: radius.full, height: 4 },
  code: {
    bottom: 0,
    padding: 10,
    position: 'absolute',
    right: 0,
    transform: [{ rotate: '7deg' }],
  },
});
