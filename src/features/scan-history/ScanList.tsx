import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/Banner';
import { Text } from '@/components/Text';
import type { ScanFilter } from '@/data/scanRepository';
import { MAX_SCAN_COUNT, SCAN_COUNT_WARNING_THRESHOLD, type ScanSummary } from '@/domain/scan';
import { formatCount } from '@/domain/text';
import { formatDayLabel, type ZonedTime } from '@/domain/time';
import { useAppContext } from '@/store/AppContextProvider';
import { showErrorToast } from '@/store/toastStore';
import { useToday } from '@/store/useToday';
import { spacing } from '@/theme';

import { deleteWithUndo } from './deleteWithUndo';
import { createHistoryItems, type HistoryItem } from './historyItems';
import { ScanRow } from './ScanRow';

/** Lets the last row scroll clear of the Scan button. */
const BOTTOM_CLEARANCE = 84;

function DayHeading({ time }: { time: ZonedTime }) {
  const today = useToday();
  return (
    <Text variant="section" role="heading" style={styles.day}>
      {formatDayLabel(time, today)}
    </Text>
  );
}

function LimitBanner({ scanCount }: { scanCount: number }) {
  return (
    <Banner
      icon="time-outline"
      title={scanCount < MAX_SCAN_COUNT ? 'Your history is nearly full' : 'Your history is full'}
      message={`After ${formatCount(MAX_SCAN_COUNT, 'scan')}, each new one removes the oldest.`}
    />
  );
}

interface ScanListProps {
  scans: ScanSummary[];
  scanCount: number;
  filter: ScanFilter;
  onEndReached: () => void;
}

export function ScanList({ scans, scanCount, filter, onEndReached }: ScanListProps) {
  const context = useAppContext();
  const list = useRef<FlashListRef<HistoryItem>>(null);
  const [swipedId, setSwipedId] = useState<string | null>(null);

  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filter]);

  const deleteRow = (id: string) => {
    setSwipedId(null);
    deleteWithUndo(context, id).catch((error) =>
      showErrorToast(error, 'Couldn’t delete this scan.'),
    );
  };

  const renderItem = ({ item }: { item: HistoryItem }) => {
    if (item.kind === 'day') return <DayHeading time={item.time} />;
    const { id, type } = item.scan;
    return (
      <ScanRow
        item={item}
        isSwiped={id === swipedId}
        onSwipe={() => setSwipedId(id)}
        onSwipeClose={() => setSwipedId((currentId) => (currentId === id ? null : currentId))}
        onPress={() => {
          setSwipedId(null);
          router.navigate(`/${type}/${id}`);
        }}
        onDelete={() => deleteRow(id)}
      />
    );
  };

  return (
    <FlashList
      ref={list}
      data={createHistoryItems(scans)}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.kind}
      ListHeaderComponent={
        scanCount >= SCAN_COUNT_WARNING_THRESHOLD ? <LimitBanner scanCount={scanCount} /> : null
      }
      ListHeaderComponentStyle={styles.header}
      // A new or restored scan at the top must come into view.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={() => setSwipedId(null)}
      onEndReached={onEndReached}
      onEndReachedThreshold={2}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: BOTTOM_CLEARANCE, paddingHorizontal: spacing.lg },
  header: { paddingTop: spacing.sm },
  day: { paddingBottom: spacing.sm, paddingTop: spacing.md },
});
