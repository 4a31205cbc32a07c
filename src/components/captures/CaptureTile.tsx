import { StyleSheet, View, type ViewStyle } from 'react-native';

import type { GalleryItem } from '@/data/galleryRepository';
import { formatDuration } from '@/domain/time';
import { fixedColors, radius, spacing, useColors } from '@/theme';

import { CheckCircle } from '../CheckCircle';
import { Icon } from '../Icon';
import { StoredImage } from '../StoredImage';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { formatTileLabel, listBadges } from './captureLabels';

interface CaptureTileProps {
  item: GalleryItem;
  /** Makes the tile a checkbox. */
  isSelected?: boolean;
  /** Replaces the check mark, in an ordered selection. */
  selectionNumber?: number;
  onPress: () => void;
  onLongPress?: () => void;
  style: ViewStyle;
}

function TileBadges({ item }: { item: GalleryItem }) {
  const badges = listBadges(item);
  if (badges.length === 0) return null;
  return (
    <View style={styles.badges}>
      {badges.map(({ icon }) => (
        <Icon key={icon} name={icon} size={11} color="white" />
      ))}
      {item.kind === 'video' && (
        <Text variant="caption" color="white" isTabular isCompact>
          {formatDuration(item.durationMs ?? 0)}
        </Text>
      )}
    </View>
  );
}

export function CaptureTile(props: CaptureTileProps) {
  const { item, isSelected, selectionNumber, style, ...handlers } = props;
  return (
    <Touchable
      label={formatTileLabel(item)}
      {...(isSelected !== undefined && { role: 'checkbox', 'aria-checked': isSelected })}
      {...handlers}
      style={[styles.tile, { backgroundColor: useColors().border }, style]}
    >
      <StoredImage
        path={item.thumbnailUri}
        style={[StyleSheet.absoluteFill, item.watermarkPresetId !== null && styles.stampedImage]}
      />
      <TileBadges item={item} />
      {selectionNumber ? (
        <View style={[styles.mark, styles.number]}>
          <Text variant="caption" color="white" isCompact>
            {selectionNumber}
          </Text>
        </View>
      ) : (
        isSelected !== undefined && <CheckCircle isChecked={isSelected} style={styles.mark} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { aspectRatio: 1, flex: 1, overflow: 'hidden' },
  // A centred crop would cut through a stamp at the bottom, just behind the badges.
  stampedImage: { bottom: '-34%' },
  badges: {
    alignItems: 'center',
    backgroundColor: fixedColors.overlay,
    borderRadius: radius.full,
    bottom: 6,
    flexDirection: 'row',
    gap: spacing.xs,
    height: 22,
    left: 6,
    paddingHorizontal: 7,
    position: 'absolute',
  },
  mark: { position: 'absolute', right: 6, top: 6 },
  number: {
    alignItems: 'center',
    backgroundColor: fixedColors.filledButton,
    borderColor: fixedColors.white,
    borderRadius: radius.full,
    borderWidth: 2,
    height: 24,
    justifyContent: 'center',
    width: 24,
  },
});
