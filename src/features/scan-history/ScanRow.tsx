import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { IconTile } from '@/components/Icon';
import { PAYLOAD_ICONS } from '@/components/payloadIcons';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { FORMAT_LABELS, TYPE_LABELS } from '@/domain/codes/describeCode';
import type { ScanSummary } from '@/domain/scan';
import { formatCount } from '@/domain/text';
import { formatTime } from '@/domain/time';
import { fixedColors, radius, spacing, useColors, useIsTextLarge } from '@/theme';

import type { ScanItem } from './historyItems';

const DOCUMENT_ICON = { name: 'document-text-outline', tone: 'accent' } as const;
const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }];

function getSubtitle(scan: ScanSummary): string {
  const { payloadType, codeFormat, pageCount, preview, title } = scan;
  if (payloadType && codeFormat)
    return `${TYPE_LABELS[payloadType]} · ${FORMAT_LABELS[codeFormat]}`;
  // A document's default title is its first line, which the preview need not repeat.
  const text = `${preview} `.startsWith(`${title} `) ? preview.slice(title.length + 1) : preview;
  return [formatCount(pageCount, 'page'), text].filter(Boolean).join(' · ');
}

interface ScanRowProps {
  item: ScanItem;
  /** Whether the row is swiped aside to show Delete. */
  isSwiped: boolean;
  onSwipe: () => void;
  onSwipeClose: () => void;
  onPress: () => void;
  onDelete: () => void;
}

export function ScanRow({
  item,
  isSwiped,
  onSwipe,
  onSwipeClose,
  onPress,
  onDelete,
}: ScanRowProps) {
  const { scan, isFirstOfDay, isLastOfDay } = item;
  const colors = useColors();
  const isTextLarge = useIsTextLarge();
  const isLink = scan.payloadType === 'link';
  const swipeable = useRef<SwipeableMethods>(null);
  const subtitle = getSubtitle(scan);
  const time = formatTime(item.time, 'HH:mm');

  // The list recycles this row for other scans, which must not inherit its offset.
  useEffect(() => swipeable.current?.reset(), [scan.id]);
  useEffect(() => {
    const row = swipeable.current;
    if (isSwiped) return () => row?.close();
  }, [isSwiped]);

  const renderDeleteButton = () => (
    <View style={styles.actions}>
      {isSwiped && (
        <Touchable label="Delete" onPress={onDelete} style={styles.deleteButton}>
          <Text variant="button" color="white" isCompact>
            Delete
          </Text>
        </Touchable>
      )}
    </View>
  );

  return (
    <View
      style={[
        styles.card,
        { borderColor: colors.border },
        isFirstOfDay && styles.first,
        isLastOfDay && styles.last,
      ]}
    >
      <Swipeable
        ref={swipeable}
        overshootRight={false}
        renderRightActions={renderDeleteButton}
        onSwipeableOpenStartDrag={onSwipe}
        onSwipeableClose={onSwipeClose}
        childrenContainerStyle={{ backgroundColor: colors.card }}
      >
        <Touchable
          label={`${scan.title}, ${subtitle}, ${time}`}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            nativeEvent.actionName === 'delete' && onDelete()
          }
          onPress={isSwiped ? undefined : onPress}
          style={styles.row}
        >
          {!isTextLarge && (
            <IconTile {...(scan.payloadType ? PAYLOAD_ICONS[scan.payloadType] : DOCUMENT_ICON)} />
          )}
          <View style={styles.texts}>
            <Text
              variant="rowTitle"
              numberOfLines={isTextLarge && !isLink ? 2 : 1}
              ellipsizeMode={isLink ? 'head' : 'tail'}
            >
              {scan.title}
            </Text>
            <Text variant="secondary" color="secondaryText" numberOfLines={1}>
              {subtitle}
            </Text>
          </View>
          <Text variant="secondary" color="secondaryText" isTabular isCompact>
            {time}
          </Text>
        </Touchable>
      </Swipeable>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderLeftWidth: 1, borderRightWidth: 1, borderTopWidth: 1, overflow: 'hidden' },
  first: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: {
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
    borderBottomWidth: 1,
  },
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  texts: { flex: 1 },
  actions: { backgroundColor: fixedColors.filledButton, width: 88 },
  deleteButton: { alignItems: 'center', flex: 1, justifyContent: 'center' },
});
