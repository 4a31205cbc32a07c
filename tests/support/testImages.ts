import { Skia } from '@shopify/react-native-skia';

import { decodeImage, encodeJpeg, readRgbaPixels, renderImage } from '@/imaging/images';
import { createNodeImagingContext } from '@dev/node/createNodeImagingContext';

export const imagingContext = createNodeImagingContext();

export function fillRect(canvas, rect, color) {
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(color));
  canvas.drawRect(rect, paint);
  paint.dispose();
}

export function createJpeg(size, draw) {
  const image = renderImage(imagingContext, size, draw);
  const bytes = encodeJpeg(image, 95);
  image.dispose();
  return bytes;
}

export function createSolidJpeg(color, size = { width: 480, height: 640 }) {
  return createJpeg(size, (canvas) => canvas.clear(Skia.Color(color)));
}

export function readPixels(image) {
  const pixels = readRgbaPixels(image);
  const [width, height] = [image.width(), image.height()];
  const getRgb = (x, y) => {
    const offset = (Math.floor(y) * width + Math.floor(x)) * 4;
    return Array.from(pixels.subarray(offset, offset + 3));
  };
  return { width, height, pixels, getRgb };
}

export function decodePixels(bytes) {
  const image = decodeImage(bytes);
  const result = readPixels(image);
  image.dispose();
  return result;
}

/** Returns the largest difference between corresponding channel values. */
export function getMaxDifference(first, second) {
  return first.reduce((maximum, value, i) => Math.max(maximum, Math.abs(value - second[i])), 0);
}
