import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import {
  GALLERY_PAGE_SIZE,
  listGalleryItems,
  type GalleryFilter,
  type GalleryItem,
} from '@/data/galleryRepository';
import { formatDayLabel, getCreationTime, type ZonedTime } from '@/domain/time';
import { useDatabaseQuery } from '@/store/useDatabaseQuery';
import { useToday } from '@/store/useToday';
import { radius, spacing, TOUCH_TARGET } from '@/theme';

import { LoadFailedState, LoadingState } from '../EmptyState';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { CaptureTile } from './CaptureTile';
import { COLUMN_COUNT, createGridRows, type DayRow, type TileRow } from './gridRows';

const TILE_GAP = 3;

interface CaptureGridProps {
  filter: GalleryFilter;
  onPressItem: (id: string) => void;
  onLongPressItem?: (id: string) => void;
  /** Turns the tiles into checkboxes. */
  selectedIds?: ReadonlySet<string>;
  /** Numbers the selected tiles in the iteration order of `selectedIds`. */
  isSelectionOrdered?: boolean;
  /** Adds a control for the whole day to each heading during a selection. */
  onSelectDay?: (dayKey: string, isSelected: boolean) => void;
  header?: ReactElement;
  emptyState: ReactElement;
}

function DayHeading(props: { row: DayRow; today: ZonedTime; grid: CaptureGridProps }) {
  const { row, today } = props;
  const { selectedIds, onSelectDay } = props.grid;
  const dayLabel = formatDayLabel(getCreationTime(row.items[0]), today);
  const isSelected = row.items.every((item) => selectedIds?.has(item.id));
  const actionLabel = isSelected ? 'Deselect all' : 'Select all';
  return (
    <View style={styles.heading}>
      <Text variant="section" role="heading" style={styles.fill}>
        {dayLabel}
      </Text>
      {selectedIds && onSelectDay && (
        <Touchable
          label={`${actionLabel}, ${dayLabel}`}
          onPress={() => onSelectDay(row.key, !isSelected)}
          style={styles.dayAction}
        >
          <Text variant="label" color="accent" isCompact>
            {actionLabel}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

/** Rounds the corners of a tile that lie on the outline of its day. */
function getCornerStyle(row: TileRow, columnIndex: number): ViewStyle {
  const isLeftmost = columnIndex === 0;
  const isRightmost = columnIndex === row.items.length - 1;
  const isLowest = columnIndex >= row.nextRowItemCount;
  return {
    borderTopLeftRadius: row.isFirstOfDay && isLeftmost ? radius.card : 0,
    borderTopRightRadius: row.isFirstOfDay && isRightmost ? radius.card : 0,
    borderBottomLeftRadius: isLowest && isLeftmost ? radius.card : 0,
    borderBottomRightRadius: isLowest && isRightmost ? radius.card : 0,
  };
}

function Tiles({ row, grid }: { row: TileRow; grid: CaptureGridProps }) {
  const { selectedIds, isSelectionOrdered, onPressItem, onLongPressItem } = grid;
  const orderedIds = isSelectionOrdered && selectedIds ? [...selectedIds] : [];
  return (
    <View style={styles.tiles}>
      {Array.from({ length: COLUMN_COUNT }, (_, columnIndex) => {
        const item: GalleryItem | undefined = row.items[columnIndex];
        if (!item) return <View key={columnIndex} style={styles.fill} />;
        return (
          <CaptureTile
            key={columnIndex}
            item={item}
            isSelected={selectedIds?.has(item.id)}
            selectionNumber={orderedIds.indexOf(item.id) + 1}
            onPress={() => onPressItem(item.id)}
            onLongPress={onLongPressItem && (() => onLongPressItem(item.id))}
            style={getCornerStyle(row, columnIndex)}
          />
        );
      })}
    </View>
  );
}

function FilteredGrid(props: CaptureGridProps) {
  const { filter, header, emptyState } = props;
  const today = useToday();
  // One query holds all loaded rows, so a write cannot leave a gap or a duplicate between pages.
  // Doubling the limit keeps the total cost of scrolling linear.
  const [limit, setLimit] = useState(GALLERY_PAGE_SIZE);
  const query = useDatabaseQuery('captures', (reader) => listGalleryItems(reader, filter, limit), [
    limit,
  ]);
  const items = query.data;

  if (query.hasFailed) return <LoadFailedState subject="your photos" onRetry={query.retry} />;
  if (!items) return <LoadingState />;
  if (items.length === 0) {
    return (
      <>
        {header}
        {emptyState}
      </>
    );
  }
  return (
    <FlashList
      data={createGridRows(items)}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      renderItem={({ item: row }) =>
        row.type === 'day' ? (
          <DayHeading row={row} today={today} grid={props} />
        ) : (
          <Tiles row={row} grid={props} />
        )
      }
      ListHeaderComponent={header}
      onEndReached={() => setLimit(Math.max(limit, items.length * 2))}
      onEndReachedThreshold={1.5}
      // The default would leave a new day scrolled out of view above the previous one.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
}

/** The kept captures that match `filter`, grouped by day and paged from the database. */
export function CaptureGrid(props: CaptureGridProps) {
  return <FilteredGrid key={props.filter} {...props} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { paddingBottom: spacing.lg },
  heading: {
    alignItems: 'center',
    flexDirection: 'row',
    minHeight: TOUCH_TARGET,
    paddingLeft: spacing.lg,
  },
  dayAction: { justifyContent: 'center', minHeight: TOUCH_TARGET, paddingHorizontal: spacing.lg },
  tiles: {
    flexDirection: 'row',
    gap: TILE_GAP,
    paddingBottom: TILE_GAP,
    paddingHorizontal: spacing.lg,
  },
});
