import { Skia } from '@shopify/react-native-skia';

import { concatenateBytes } from '@/export/bytes';
import { createExifSegment } from '@/export/exif';
import { assembleJpeg, parseJpeg } from '@/export/jpeg';
import { isolateWorklet } from '@tests/support/isolateWorklet';
import {
  createJpeg,
  createSolidJpeg,
  decodePixels,
  getMaxDifference,
  imagingContext,
} from '@tests/support/testImages';
import { createTestWatermark, SHUTTER_METADATA } from '@tests/support/watermarkFixtures';

import { encodeStill } from './still';

const watermark = createTestWatermark({ position: 'bottom_right', customText: 'Site A' });

function encodeBytes(bytes, options = {}, needsMirroring = false, job = encodeStill) {
  return job(imagingContext, {
    source: { type: 'jpeg', bytes, needsMirroring },
    options: { watermark, metadata: SHUTTER_METADATA, ...options },
  });
}

/** A grey picture with a red 48 px square in one corner, tagged with `orientation`. */
function createMarkedJpeg(size, corner, orientation = 1) {
  const jpeg = createJpeg(size, (canvas) => {
    canvas.clear(Skia.Color('gray'));
    const paint = Skia.Paint();
    paint.setColor(Skia.Color('red'));
    const [x, y] = [corner[0] * (size.width - 48), corner[1] * (size.height - 48)];
    canvas.drawRect({ x, y, width: 48, height: 48 }, paint);
  });
  const exifSegment = createExifSegment(SHUTTER_METADATA, orientation, parseJpeg(jpeg));
  return assembleJpeg([exifSegment], parseJpeg(jpeg).imageSegments);
}

function createSegment(marker, text) {
  const payload = Buffer.from(text, 'latin1');
  return Uint8Array.from([0xff, marker, 0, payload.length + 2, ...payload]);
}

const LANDSCAPE = { width: 256, height: 192 };
const PORTRAIT = { width: 192, height: 256 };

/** For each EXIF orientation, the stored size and the stored corner that shows at the top left. */
const STORED_LAYOUTS = [
  [1, LANDSCAPE, [0, 0]],
  [2, LANDSCAPE, [1, 0]],
  [3, LANDSCAPE, [1, 1]],
  [4, LANDSCAPE, [0, 1]],
  [5, PORTRAIT, [0, 0]],
  [6, PORTRAIT, [0, 1]],
  [7, PORTRAIT, [1, 1]],
  [8, PORTRAIT, [1, 0]],
];

describe.each([
  ['stamped', { watermark }],
  ['unstamped', { watermark: null }],
])('a %s still', (_, options) => {
  const getExpectedPixels = (corner) =>
    decodePixels(encodeBytes(createMarkedJpeg(LANDSCAPE, corner), options).bytes).pixels;

  test.each(STORED_LAYOUTS)('with orientation %d is upright', (orientation, size, corner) => {
    const still = encodeBytes(createMarkedJpeg(size, corner, orientation), options);

    expect(still).toMatchObject(LANDSCAPE);
    expect(
      getMaxDifference(decodePixels(still.bytes).pixels, getExpectedPixels([0, 0])),
    ).toBeLessThan(12);
  });

  test.each(STORED_LAYOUTS)(
    'from the front camera with orientation %d mirrors the picture only',
    (orientation, size, corner) => {
      const { bytes } = encodeBytes(createMarkedJpeg(size, corner, orientation), options, true);

      expect(getMaxDifference(decodePixels(bytes).pixels, getExpectedPixels([1, 0]))).toBeLessThan(
        12,
      );
    },
  );

  describe('from camera bytes with private metadata', () => {
    const profileSegment = createSegment(0xe2, 'ICC_PROFILE\0\x01\x01display p3');
    const privateSegments = [
      createSegment(0xe0, 'JFXX\0private thumbnail'),
      createSegment(0xe1, 'Exif\0\0private GPS, maker notes and serial number'),
      createSegment(0xe1, 'http://ns.adobe.com/xap/1.0/\0private'),
      createSegment(0xe2, 'MPF\0private'),
      createSegment(0xed, 'Photoshop 3.0\0private'),
      createSegment(0xfe, 'private comment'),
    ];
    const { imageSegments } = parseJpeg(createSolidJpeg('gray', LANDSCAPE));
    const cameraBytes = concatenateBytes([
      assembleJpeg([...privateSegments, profileSegment], imageSegments),
      Buffer.from('private trailer'),
    ]);

    test('keeps none of it', () => {
      const { bytes, thumbnailBytes } = encodeBytes(cameraBytes, options);

      expect(Buffer.concat([bytes, thumbnailBytes]).includes('private')).toBe(false);
    });

    test('keeps the colour profile', () => {
      const { bytes } = encodeBytes(cameraBytes, options);

      expect(parseJpeg(bytes).colorProfileSegments).toEqual([profileSegment]);
    });
  });

  test('is the same in an isolated context', () => {
    const bytes = createMarkedJpeg(PORTRAIT, [0, 1], 6);
    const metadata = { ...SHUTTER_METADATA, coordinates: { latitude: 1, longitude: 2 } };
    const encodeWith = (job) => encodeBytes(bytes, { ...options, metadata }, true, job).bytes;

    expect(encodeWith(isolateWorklet(encodeStill))).toEqual(encodeWith(encodeStill));
  });
});

test('an unstamped still keeps the compressed data', () => {
  const bytes = createSolidJpeg('teal');

  const still = encodeBytes(bytes, { watermark: null });

  expect(parseJpeg(still.bytes).imageSegments).toEqual(parseJpeg(bytes).imageSegments);
});

test('the thumbnail is 480 px on its longer side', () => {
  const { thumbnailBytes } = encodeBytes(createSolidJpeg('teal', { width: 600, height: 800 }));

  expect(parseJpeg(thumbnailBytes).size).toEqual({ width: 360, height: 480 });
});

test('a JPEG that declares more than 110 MP is refused before decoding', () => {
  const bytes = createSolidJpeg('teal', LANDSCAPE);
  const frameHeader = parseJpeg(bytes).imageSegments.find((segment) => segment[1] === 0xc0);
  frameHeader.fill(0x7f, 5, 9);

  expect(() => encodeBytes(bytes)).toThrow('image_too_large');
});
