import { StyleSheet, View } from 'react-native';

import { fixedColors, radius } from '@/theme';

const CORNER_SIZE = 44;
const CORNERS = [
  { left: 0, top: 0, transform: [{ rotate: '0deg' }] },
  { right: 0, top: 0, transform: [{ rotate: '90deg' }] },
  { right: 0, bottom: 0, transform: [{ rotate: '180deg' }] },
  { left: 0, bottom: 0, transform: [{ rotate: '270deg' }] },
];

/** Marks the centre of its parent, and dims the rest. The parent must clip its content. */
export function Reticle() {
  return (
    <View style={styles.layer}>
      <View style={styles.window}>
        {CORNERS.map((corner, index) => (
          <View key={index} style={[styles.corner, corner]} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  window: {
    aspectRatio: 1,
    borderRadius: radius.sheet,
    boxShadow: `0 0 0 600px ${fixedColors.scrim}`,
    width: '66%',
  },
  corner: {
    borderColor: fixedColors.white,
    borderLeftWidth: 4,
    borderTopLeftRadius: radius.sheet,
    borderTopWidth: 4,
    height: CORNER_SIZE,
    position: 'absolute',
    width: CORNER_SIZE,
  },
});
