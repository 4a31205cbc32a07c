import { Skia } from '@shopify/react-native-skia';

import { concatenateBytes } from '@/export/bytes';
import { parseJpeg } from '@/export/jpeg';
import { tagAsDisplayP3 } from '@tests/support/colorProfiles';
import { createJpeg, decodePixels } from '@tests/support/testImages';

import { setJpegRotation } from './setJpegRotation';

/** Black, with a white top-left quadrant. */
const jpeg = createJpeg({ width: 64, height: 32 }, (canvas) => {
  canvas.clear(Skia.Color('black'));
  const paint = Skia.Paint();
  paint.setColor(Skia.Color('white'));
  canvas.drawRect(Skia.XYWHRect(0, 0, 32, 16), paint);
  paint.dispose();
});

test.each([
  [0, [64, 32], [8, 8]],
  [90, [32, 64], [24, 8]],
  [180, [64, 32], [56, 24]],
  [270, [32, 64], [8, 56]],
])('the decoded image is rotated %i° clockwise', (degrees, expectedSize, [whiteX, whiteY]) => {
  const { width, height, getRgb } = decodePixels(setJpegRotation(jpeg, degrees));

  expect([width, height]).toEqual(expectedSize);
  expect(getRgb(whiteX, whiteY)[0]).toBeGreaterThan(240);
});

test('an existing orientation is replaced', () => {
  expect(setJpegRotation(setJpegRotation(jpeg, 180), 90)).toEqual(setJpegRotation(jpeg, 90));
});

test('an existing orientation after a fill byte is replaced', () => {
  const rotated = setJpegRotation(jpeg, 180);
  const padded = concatenateBytes([rotated.slice(0, 2), Uint8Array.of(0xff), rotated.slice(2)]);

  expect(parseJpeg(setJpegRotation(padded, 90))).toEqual(parseJpeg(setJpegRotation(jpeg, 90)));
});

test('the colour profile and the compressed data are unchanged', () => {
  const taggedJpeg = tagAsDisplayP3(jpeg);

  const parts = parseJpeg(setJpegRotation(taggedJpeg, 90));

  expect({ ...parts, exifSegment: null }).toEqual(parseJpeg(taggedJpeg));
});
