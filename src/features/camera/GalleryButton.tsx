import { router } from 'expo-router';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { StoredImage } from '@/components/StoredImage';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { countCaptures, findLatestCapture } from '@/data/captureRepository';
import { useDatabaseQuery } from '@/store/useDatabaseQuery';
import { darkColors, fixedColors, radius, spacing } from '@/theme';

const THUMBNAIL_SIZE = 52;
const MAX_BADGE_COUNT = 99;

/** The latest capture, with the count of those that wait for Review. */
export function GalleryButton({ isSaving }: { isSaving: boolean }) {
  const { data } = useDatabaseQuery('captures', async (reader) => ({
    latestCapture: await findLatestCapture(reader),
    pendingCount: await countCaptures(reader, 'pending'),
  }));
  const pendingCount = data?.pendingCount ?? 0;
  return (
    <Touchable
      label={pendingCount > 0 ? `Gallery, ${pendingCount} to review` : 'Gallery'}
      aria-busy={isSaving}
      onPress={() => router.navigate('/gallery')}
    >
      <View style={styles.thumbnail}>
        {data?.latestCapture ? (
          <StoredImage path={data.latestCapture.thumbnailUri} style={StyleSheet.absoluteFill} />
        ) : (
          !isSaving && <Icon name="images-outline" />
        )}
        {isSaving && (
          <ActivityIndicator aria-label="Saving" color={fixedColors.white} style={styles.spinner} />
        )}
      </View>
      {pendingCount > 0 && (
        <View style={styles.badge}>
          <Text variant="caption" color="white" isCompact isTabular>
            {pendingCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : pendingCount}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    alignItems: 'center',
    backgroundColor: darkColors.card,
    borderRadius: radius.tile,
    height: THUMBNAIL_SIZE,
    justifyContent: 'center',
    overflow: 'hidden',
    width: THUMBNAIL_SIZE,
  },
  spinner: { ...StyleSheet.absoluteFill, backgroundColor: fixedColors.scrim },
  badge: {
    alignItems: 'center',
    backgroundColor: fixedColors.filledButton,
    borderRadius: radius.full,
    justifyContent: 'center',
    minHeight: 22,
    minWidth: 22,
    paddingHorizontal: spacing.xs,
    position: 'absolute',
    right: -spacing.sm,
    top: -spacing.sm,
  },
});
