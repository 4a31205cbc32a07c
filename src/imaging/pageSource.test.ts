import { getErrorCode } from '@/domain/errors';
import { createPhotoMetadata } from '@/domain/photoMetadata';
import { getLocalTime } from '@/domain/time';
import { createExifSegment } from '@/export/exif';
import { assembleJpeg, parseJpeg } from '@/export/jpeg';
import { trackSkiaObjects } from '@dev/node/trackSkiaObjects';
import { isolateWorklet } from '@tests/support/isolateWorklet';
import { createSolidJpeg, decodePixels, imagingContext } from '@tests/support/testImages';

import { encodePng, renderImage } from './images';
import { encodePageSource } from './pageSource';

const SIZE = { width: 64, height: 48 };

function getFailureCode(bytes) {
  try {
    encodePageSource(imagingContext, bytes);
  } catch (error) {
    return getErrorCode(error);
  }
}

test('a photo is made upright and loses its time and location, on the image worker', () => {
  const metadata = createPhotoMetadata(getLocalTime(), { latitude: 41.9, longitude: 12.5 });
  const parts = parseJpeg(createSolidJpeg('gray', SIZE));
  const photo = assembleJpeg([createExifSegment(metadata, 6, parts)], parts.imageSegments);
  const { bytes, ...size } = isolateWorklet(encodePageSource)(imagingContext, photo);
  expect(size).toEqual({ width: 48, height: 64 });
  expect([...bytes]).toEqual([...assembleJpeg([], parseJpeg(bytes).imageSegments)]);
});

test('a transparent PNG gets white paper', () => {
  const png = encodePng(renderImage(imagingContext, SIZE, () => undefined));
  const { bytes } = encodePageSource(imagingContext, png);
  expect(decodePixels(bytes).getRgb(10, 10)).toEqual([255, 255, 255]);
});

test('a large photo is reduced', () => {
  const photo = createSolidJpeg('gray', { width: 4000, height: 40 });
  expect(encodePageSource(imagingContext, photo)).toMatchObject({ width: 3200, height: 32 });
});

test('a reduction disposes every Skia object', () => {
  const photo = createSolidJpeg('gray', { width: 4000, height: 40 });
  const tracker = trackSkiaObjects();
  encodePageSource(imagingContext, photo);
  tracker.stop();
  expect(tracker.listLiveObjects()).toEqual([]);
});

test('a truncated JPEG is refused', () => {
  expect(getFailureCode(createSolidJpeg('gray', SIZE).slice(0, -20))).toBe('corrupt_image');
});

test('a JPEG whose header exceeds the pixel limit is refused', () => {
  const photo = createSolidJpeg('gray', SIZE);
  const frameHeader = parseJpeg(photo).imageSegments.find((segment) => segment[1] === 0xc0);
  frameHeader.fill(0x75, 5, 9);
  expect(getFailureCode(photo)).toBe('image_too_large');
});
