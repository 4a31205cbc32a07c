import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/Banner';
import { FailedRecordingBanner } from '@/components/FailedRecordingBanner';
import { LibraryBanner } from '@/components/LibraryBanner';
import { formatCount } from '@/domain/text';
import { spacing } from '@/theme';

export function GalleryBanners({ pendingCount }: { pendingCount: number }) {
  return (
    <View style={styles.banners}>
      {pendingCount > 0 && (
        <Banner
          icon="time-outline"
          tone="blue"
          title={`${formatCount(pendingCount, 'capture')} to review`}
          message="Choose what to keep."
          action={{ label: 'Review', onPress: () => router.navigate('/review') }}
        />
      )}
      <FailedRecordingBanner />
      <LibraryBanner />
    </View>
  );
}

const styles = StyleSheet.create({
  banners: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
