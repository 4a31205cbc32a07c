import { useEffect, useRef } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { StoredImage } from '@/components/StoredImage';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { isPageBusy, MAX_PAGE_COUNT, type ScanPage } from '@/domain/documents/page';
import { fixedColors, radius, spacing, useColors } from '@/theme';

const MAX_THUMBNAIL_HEIGHT = 190;
const THUMBNAIL_ASPECT_RATIO = 0.715;

const STATUS_LABELS: Record<ScanPage['status'], string> = {
  rendering: ', being prepared',
  recognizing: ', being read',
  ready: '',
  render_failed: ', couldn’t be prepared',
  recognition_failed: ', couldn’t be read',
};

function PageBadge({ page, pageNumber }: { page: ScanPage; pageNumber: number }) {
  const hasFailed = page.status === 'render_failed' || page.status === 'recognition_failed';
  return (
    <View style={styles.badge}>
      {isPageBusy(page) && <Icon name="hourglass" size={12} color="white" />}
      {hasFailed && <Icon name="warning" size={13} color="lock" />}
      <Text variant="caption" color="white" isTabular isCompact>
        {pageNumber}
      </Text>
    </View>
  );
}

interface PageStripProps {
  pages: ScanPage[];
  selectedIndex: number;
  onPressPage: (index: number) => void;
  onAdd: () => void;
}

export function PageStrip({ pages, selectedIndex, onPressPage, onAdd }: PageStripProps) {
  const colors = useColors();
  const listRef = useRef<FlatList<ScanPage>>(null);
  const height = Math.round(Math.min(MAX_THUMBNAIL_HEIGHT, useWindowDimensions().height * 0.21));
  const width = Math.round(height * THUMBNAIL_ASPECT_RATIO);
  const pitch = width + spacing.sm;
  const isFull = pages.length >= MAX_PAGE_COUNT;

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: Math.max(0, (selectedIndex - 1) * pitch) });
  }, [selectedIndex, pitch]);

  const renderPage = ({ item: page, index }: { item: ScanPage; index: number }) => {
    const isSelected = index === selectedIndex;
    const borderColor = isSelected ? colors.accent : colors.border;
    return (
      <Touchable
        label={`Page ${index + 1}${STATUS_LABELS[page.status]}`}
        role="radio"
        aria-checked={isSelected}
        accessibilityHint={isSelected ? 'Shows the page at full size.' : undefined}
        onPress={() => onPressPage(index)}
        style={[styles.page, { width, height, borderColor, backgroundColor: colors.inset }]}
      >
        <StoredImage
          path={page.image?.thumbnailUri ?? page.source.uri}
          contentFit="contain"
          style={styles.thumbnail}
        />
        <PageBadge page={page} pageNumber={index + 1} />
        {isSelected && (
          <View style={[styles.badge, styles.expandBadge]}>
            <Icon name="expand" size={13} color="white" />
          </View>
        )}
      </Touchable>
    );
  };

  return (
    <View style={styles.strip}>
      <FlatList
        ref={listRef}
        horizontal
        data={pages}
        renderItem={renderPage}
        keyExtractor={(page) => page.id}
        getItemLayout={(_, index) => ({ index, length: pitch, offset: index * pitch })}
        initialNumToRender={4}
        windowSize={5}
        showsHorizontalScrollIndicator={false}
        style={styles.list}
        contentContainerStyle={styles.listContent}
      />
      <Touchable
        label={isFull ? `${MAX_PAGE_COUNT} pages is the limit` : 'Add page'}
        disabled={isFull}
        onPress={onAdd}
        style={[styles.add, { borderColor: colors.track }]}
      >
        <Icon name="add" size={24} color="secondaryText" />
        <Text variant="secondary" color="secondaryText" isCentered isCompact>
          {isFull ? `${MAX_PAGE_COUNT} max` : 'Add'}
        </Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', marginLeft: -spacing.lg },
  list: { flexGrow: 0, flexShrink: 1 },
  listContent: { paddingLeft: spacing.lg },
  page: { borderRadius: radius.tile, borderWidth: 2, marginRight: spacing.sm },
  thumbnail: { borderRadius: radius.tile - 2, flex: 1 },
  badge: {
    alignItems: 'center',
    backgroundColor: fixedColors.navy,
    borderRadius: radius.full,
    bottom: 6,
    flexDirection: 'row',
    gap: spacing.xs,
    justifyContent: 'center',
    left: 6,
    minHeight: 22,
    minWidth: 22,
    paddingHorizontal: spacing.xs,
    position: 'absolute',
  },
  expandBadge: { left: 'auto', right: 6 },
  add: {
    alignItems: 'center',
    borderRadius: radius.tile,
    borderStyle: 'dashed',
    borderWidth: 1,
    justifyContent: 'center',
    marginLeft: spacing.xs,
    width: 64,
  },
});
