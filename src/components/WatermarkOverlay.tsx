import { Canvas, Picture, Skia, type SkPicture } from '@shopify/react-native-skia';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Size } from '@/domain/geometry';
import type { FontSet } from '@/domain/imagingContext';
import { getWatermarkLines, type Watermark } from '@/domain/watermark';
import { drawWatermark } from '@/imaging/watermark';
import type { InterfaceRotation } from '@/services/Camera';
import { useServices } from '@/services/ServicesProvider';
import { useResolvedValue } from '@/store/useResolvedValue';

import { useLayoutSize } from './useLayoutSize';

interface WatermarkOverlayProps {
  watermark: Watermark;
  rotation?: InterfaceRotation;
}

function recordWatermark(props: WatermarkOverlayProps, size: Size, fonts: FontSet): SkPicture {
  const { watermark, rotation = 0 } = props;
  const frame = rotation % 180 === 0 ? size : { width: size.height, height: size.width };
  const recorder = Skia.PictureRecorder();
  const canvas = recorder.beginRecording({ x: 0, y: 0, ...size });
  canvas.translate(size.width / 2, size.height / 2);
  canvas.rotate(rotation, 0, 0);
  canvas.translate(-frame.width / 2, -frame.height / 2);
  drawWatermark(canvas, frame, watermark, fonts);
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return picture;
}

function WatermarkCanvas(props: WatermarkOverlayProps) {
  const { imageWorker } = useServices();
  const fonts = useResolvedValue(() => imageWorker.loadFonts());
  const [size, handleLayout] = useLayoutSize();
  return (
    <View
      accessible
      role="img"
      aria-label={`Watermark: ${getWatermarkLines(props.watermark).join(', ')}`}
      onLayout={handleLayout}
      style={styles.overlay}
    >
      {size && fonts && (
        <Canvas style={size}>
          <Picture picture={recordWatermark(props, size, fonts)} />
        </Canvas>
      )}
    </View>
  );
}

/**
 * Draws the watermark over its parent, exactly where a capture of that frame has it.
 * It redraws when the text changes, not on every tick of the parent's clock.
 */
export const WatermarkOverlay = memo(
  WatermarkCanvas,
  (previous, next) => JSON.stringify(previous) === JSON.stringify(next),
);

const styles = StyleSheet.create({
  overlay: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
