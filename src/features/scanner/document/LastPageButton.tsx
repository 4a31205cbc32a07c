import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { Icon } from '@/components/Icon';
import { StoredImage } from '@/components/StoredImage';
import { Touchable } from '@/components/Touchable';
import type { ScanPage } from '@/domain/documents/page';
import { ANIMATION_MS, fixedColors, radius, shadows } from '@/theme';

/** Shows the page that was just scanned, and opens its corners. */
export function LastPageButton({ page, pageNumber }: { page: ScanPage; pageNumber: number }) {
  return (
    <Animated.View entering={ZoomIn.duration(ANIMATION_MS)}>
      <Touchable
        label={`Adjust corners of page ${pageNumber}`}
        onPress={() =>
          router.navigate({ pathname: '/document/corners', params: { pageId: page.id } })
        }
      >
        <StoredImage path={page.image?.thumbnailUri ?? page.source.uri} style={styles.image} />
        <View style={styles.badge}>
          <Icon name="crop" size={14} color="white" />
        </View>
      </Touchable>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  image: {
    backgroundColor: fixedColors.white,
    borderColor: fixedColors.white,
    borderRadius: 6,
    borderWidth: 2,
    boxShadow: shadows.thumb,
    height: 62,
    width: 46,
  },
  badge: {
    alignItems: 'center',
    backgroundColor: fixedColors.navy,
    borderRadius: radius.full,
    height: 24,
    justifyContent: 'center',
    position: 'absolute',
    right: -8,
    top: -8,
    width: 24,
  },
});
