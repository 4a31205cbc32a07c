import { Canvas, Picture } from '@shopify/react-native-skia';
import { useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { Recipe } from '@/domain/editor/recipe';
import { recordThumbnails, type PreviewImages } from '@/imaging/editor/preview';
import { radius, spacing, useColors } from '@/theme';

/** A tile holds a thumbnail and, around it, the ring that marks the selection. */
const TILE_SIDE = 70;
const RING_INSET = 4;

export interface ThumbnailOption {
  label: string;
  recipe: Recipe;
  isSelected: boolean;
  onPress: () => void;
}

interface ThumbnailStripProps {
  label: string;
  options: ThumbnailOption[];
  images: PreviewImages;
  /** Shows each edit whole on a card, so that its corners are not rounded off. */
  isMatted?: boolean;
}

/** A scrolling choice of edits of the user's own photo. One canvas draws all thumbnails. */
export function ThumbnailStrip({ label, options, images, isMatted }: ThumbnailStripProps) {
  const colors = useColors();
  const size = { width: options.length * TILE_SIDE, height: TILE_SIDE };
  const inset = isMatted ? RING_INSET + 5 : RING_INSET;
  const side = TILE_SIDE - 2 * inset;
  const thumbnails = options.map(({ recipe }, index) => ({
    recipe,
    rect: { x: index * TILE_SIDE + inset, y: inset, width: side, height: side },
    cornerRadius: isMatted ? 1 : radius.tile,
  }));
  const scrollView = useRef<ScrollView>(null);

  function revealSelection() {
    const selectedIndex = options.findIndex((option) => option.isSelected);
    scrollView.current?.scrollTo({
      x: Math.max(0, selectedIndex - 2) * TILE_SIDE,
      animated: false,
    });
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      ref={scrollView}
      onContentSizeChange={revealSelection}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      <View role="radiogroup" aria-label={label} style={styles.options}>
        {options.map(({ label: name, isSelected, onPress }) => (
          <Touchable
            key={name}
            label={name}
            role="radio"
            aria-checked={isSelected}
            onPress={onPress}
            style={styles.option}
          >
            <View style={[styles.ring, isSelected && { borderColor: colors.accent }]}>
              <View style={[styles.mat, { backgroundColor: colors.card }]} />
            </View>
            <Text
              variant="caption"
              color={isSelected ? 'accent' : 'secondaryText'}
              isCentered
              isCompact
              numberOfLines={1}
            >
              {name}
            </Text>
          </Touchable>
        ))}
      </View>
      <View style={styles.thumbnails}>
        <Canvas colorSpace="srgb" style={size}>
          <Picture picture={recordThumbnails(thumbnails, size, images)} />
        </Canvas>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0 },
  content: { paddingHorizontal: spacing.md },
  options: { flexDirection: 'row' },
  option: { gap: spacing.xs, width: TILE_SIDE },
  ring: {
    borderColor: 'transparent',
    borderRadius: radius.tile + RING_INSET,
    borderWidth: RING_INSET / 2,
    height: TILE_SIDE,
    padding: RING_INSET / 2,
  },
  mat: { borderRadius: radius.tile, flex: 1 },
  thumbnails: { left: spacing.md, pointerEvents: 'none', position: 'absolute', top: 0 },
});
