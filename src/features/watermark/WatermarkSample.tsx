import { StyleSheet, View } from 'react-native';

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

/** Shows the top or bottom edge of an upright photo, so that the stamp is large enough to read. */
export function WatermarkSample({ preset }: { preset: WatermarkPreset }) {
  const [size, handleLayout] = useLayoutSize();
  const photo = useDatabaseQuery('captures', findLatestUnstampedPhoto).data;
  const watermark = createWatermark(preset, useCurrentTime(true), EXAMPLE_LOCATION);
  return (
    <View onLayout={handleLayout} style={styles.sample}>
      {photo && <StoredImage path={photo.localUri} style={StyleSheet.absoluteFill} />}
      {photo === null && size && <SampleLandscape size={size} />}
      {watermark && (
        <View
          style={[styles.frame, preset.position.startsWith('top') ? styles.top : styles.bottom]}
        >
          <WatermarkOverlay watermark={watermark} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  sample: {
    borderRadius: radius.card,
    // A share of the space above the keyboard, so that the fields stay visible while typing.
    height: '26%',
    marginBottom: spacing.sm,
    marginHorizontal: spacing.lg,
    marginTop: spacing.xs,
    overflow: 'hidden',
  },
  frame: { aspectRatio: 1, position: 'absolute', width: '100%' },
  top: { top: 0 },
  bottom: { bottom: 0 },
});
