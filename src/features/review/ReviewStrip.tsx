import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';

import { CheckCircle } from '@/components/CheckCircle';
import { Icon } from '@/components/Icon';
import { StoredImage } from '@/components/StoredImage';
import { Touchable } from '@/components/Touchable';
import type { Capture } from '@/domain/capture';
import { fixedColors, radius, spacing, TOUCH_TARGET } from '@/theme';

import type { ReviewSelection } from './useReviewSelection';

const CELL_SIZE = { width: 76, height: 96 };

function StripCell(props: { capture: Capture; index: number; selection: ReviewSelection }) {
  const { capture, index, selection } = props;
  const name = `${capture.burstGroupId ? 'frame' : 'item'} ${index + 1}`;
  const isSharpest = selection.sharpestIds.has(capture.id);
  const isSelected = selection.isSelected(capture);
  return (
    <View style={[styles.cell, capture.id === selection.shownCapture.id && styles.shownCell]}>
      <Touchable
        label={`Show ${name}${isSharpest ? ', the sharpest' : ''}`}
        onPress={() => selection.showCapture(capture)}
        style={styles.fill}
      >
        <StoredImage path={capture.thumbnailUri} style={styles.thumbnail} />
        {(isSharpest || capture.kind === 'video') && (
          <View style={styles.badge}>
            <Icon name={isSharpest ? 'sparkles' : 'play'} size={12} color="white" />
          </View>
        )}
      </Touchable>
      <Touchable
        label={`Keep ${name}`}
        role="checkbox"
        aria-checked={isSelected}
        onPress={() => selection.toggleCapture(capture)}
        style={styles.checkbox}
      >
        <CheckCircle isChecked={isSelected} />
      </Touchable>
    </View>
  );
}

export function ReviewStrip(props: { captures: Capture[]; selection: ReviewSelection }) {
  const { captures, selection } = props;
  return (
    <View style={styles.strip}>
      <FlashList
        horizontal
        data={captures}
        extraData={selection}
        keyExtractor={(capture) => capture.id}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.content}
        renderItem={({ item, index }) => (
          <StripCell capture={item} index={index} selection={selection} />
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { height: CELL_SIZE.height, marginTop: spacing.md },
  content: { paddingHorizontal: spacing.md },
  cell: {
    ...CELL_SIZE,
    borderColor: 'transparent',
    borderRadius: radius.card,
    borderWidth: 2,
    padding: 2,
  },
  shownCell: { borderColor: fixedColors.white },
  fill: { flex: 1 },
  thumbnail: { borderRadius: radius.tile, flex: 1 },
  badge: {
    backgroundColor: fixedColors.overlay,
    borderRadius: radius.full,
    bottom: spacing.xs,
    left: spacing.xs,
    padding: spacing.xs,
    position: 'absolute',
  },
  checkbox: {
    alignItems: 'flex-end',
    height: TOUCH_TARGET,
    padding: 6,
    position: 'absolute',
    right: 0,
    top: 0,
    width: TOUCH_TARGET,
  },
});
