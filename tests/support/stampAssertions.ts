import { drawWatermark } from '@/imaging/watermark';
import { decodeImage, renderImage } from '@/imaging/images';
import { renderScene } from '@dev/fakes/renderScene';

import { decodePixels, imagingContext, readPixels } from './testImages';

const JPEG_TOLERANCE = 60;

/**
 * Counts the pixels in which the saved JPEG differs visibly from the fake camera's scene with
 * `watermark` on it. One wrong character changes dozens.
 */
export async function countPixelsDifferingFromStamp(context, capture, watermark) {
  const { environment, fileStorage } = context.services;
  const saved = decodePixels(await fileStorage.readBytes(capture.localUri));
  const scene = decodeImage(await renderScene(environment, environment.scenario.scene));
  const expected = readPixels(
    renderImage(imagingContext, saved, (canvas) => {
      canvas.drawImage(scene, 0, 0);
      if (watermark) drawWatermark(canvas, saved, watermark, imagingContext.fonts);
    }),
  );
  const isDifferentGreen = (value, index) =>
    index % 4 === 1 && Math.abs(value - expected.pixels[index]) > JPEG_TOLERANCE;
  return saved.pixels.filter(isDifferentGreen).length;
}
