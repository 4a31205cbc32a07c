import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { StoredImage } from '@/components/StoredImage';
import { useLayoutSize } from '@/components/useLayoutSize';
import { WatermarkOverlay } from '@/components/WatermarkOverlay';
import { findLatestUnstampedPhoto } from '@/data/captureRepository';
import { createWatermark } from '@/domain/watermark';
import type { WatermarkPreset } from '@/domain/watermarkPreset';
import { useCurrentTime } from '@/store/useCurrentTime';
import { useDatabaseQuery } from '@/store/useDatabaseQuery';
import { radius, spacing } from '@/theme';

import { SampleLandscape } from './SampleLandscape';

/** The sample never reads the real location: that happens only while the camera is visible. */
const EXAMPLE_LOCATION = {
  fix: {
    latitude: 51.47788,
    longitude: -0.00147,
    accuracyMeters: 6,
    timestampMs: 0,
    isMocked: false,
  },
  placeName: 'Greenwich Park, London',
};
const SHARE_OF_WINDOW_HEIGHT = 0.26;

export function WatermarkSample({ preset }: { preset: WatermarkPreset }) {
  const height = useWindowDimensions().height * SHARE_OF_WINDOW_HEIGHT;
  const [size, handleLayout] = useLayoutSize();
  const photo = useDatabaseQuery('captures', findLatestUnstampedPhoto).data;
  const watermark = createWatermark(preset, useCurrentTime(true), EXAMPLE_LOCATION);
  return (
    <View onLayout={handleLayout} style={[styles.sample, { height }]}>
      {photo && <StoredImage path={photo.localUri} style={StyleSheet.absoluteFill} />}
      {photo === null && size && <SampleLandscape size={size} />}
      {watermark && <WatermarkOverlay watermark={watermark} />}
    </View>
  );
}

const styles = StyleSheet.create({
  sample: {
    borderRadius: radius.card,
    marginBottom: spacing.sm,
    marginHorizontal: spacing.lg,
    marginTop: spacing.xs,
    overflow: 'hidden',
  },
});
