import { StyleSheet, View } from 'react-native';

const LINE_COLOR = 'rgba(255, 255, 255, 0.4)';
const THIRDS = ['33.33%', '66.67%'] as const;

export function FramingGrid() {
  return (
    <View testID="framing-grid" style={styles.grid}>
      {THIRDS.map((left) => (
        <View key={left} style={[styles.column, { left }]} />
      ))}
      {THIRDS.map((top) => (
        <View key={top} style={[styles.row, { top }]} />
      ))}
    </View>
  );
}

const line = { backgroundColor: LINE_COLOR, position: 'absolute' } as const;

const styles = StyleSheet.create({
  grid: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  column: { ...line, height: '100%', width: StyleSheet.hairlineWidth },
  row: { ...line, height: StyleSheet.hairlineWidth, width: '100%' },
});
