import { getErrorCode } from '@/domain/errors';
import { isolateWorklet } from '@tests/support/isolateWorklet';
import { createSolidJpeg, imagingContext, readPixels } from '@tests/support/testImages';

import { createRgbaImage, decodeImage, resizeImage } from './images';

test('a large reduction averages a one-pixel checkerboard to grey', () => {
  const pixels = new Uint8Array(256 * 256 * 4).map((_, index) => {
    const pixelIndex = index >> 2;
    return index % 4 === 3 ? 255 : ((pixelIndex + (pixelIndex >> 8)) % 2) * 255;
  });
  const image = createRgbaImage(pixels, { width: 256, height: 256 });

  const resized = readPixels(resizeImage(imagingContext, image, { width: 16, height: 16 }));

  expect(resized.getRgb(8, 8)[0]).toBeCloseTo(128, -1);
});

test('decodeImage runs in an isolated context', () => {
  expect(isolateWorklet(decodeImage)(createSolidJpeg('red')).width()).toBe(480);
});

test('the corrupt_image code survives a worklet boundary', async () => {
  const error = await (async () => isolateWorklet(decodeImage)(new Uint8Array(9)))().catch(String);

  expect(getErrorCode(error)).toBe('corrupt_image');
});
