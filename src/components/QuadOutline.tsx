import { Canvas, Path } from '@shopify/react-native-skia';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';

import type { Quad, Size } from '@/domain/geometry';
import { darkColors } from '@/theme';

/** Draws a page's outline over an image of `size`. It follows `quad` on the UI thread. */
export function QuadOutline({ quad, size }: { quad: DerivedValue<Quad>; size: Size }) {
  const path = useDerivedValue(() => {
    const points = quad.get().map(({ x, y }) => `${x * size.width} ${y * size.height}`);
    return `M${points.join('L')}Z`;
  });
  return (
    <View style={styles.layer}>
      <Canvas style={size}>
        <Path path={path} color={darkColors.accent} opacity={0.14} />
        <Path
          path={path}
          color={darkColors.accent}
          style="stroke"
          strokeWidth={3}
          strokeJoin="round"
        />
      </Canvas>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
