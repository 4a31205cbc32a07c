import exifr from 'exifr';
import fc from 'fast-check';

import { createPhotoMetadata } from '@/domain/photoMetadata';
import { createSolidJpeg } from '@tests/support/testImages';
import { SHUTTER_METADATA, SHUTTER_TIME } from '@tests/support/watermarkFixtures';

import { createExifSegment, readOrientation, replaceJpegMetadata } from './exif';
import { parseJpeg } from './jpeg';

const jpeg = createSolidJpeg('gray', { width: 16, height: 16 });

function readTags(coordinates) {
  const bytes = replaceJpegMetadata(jpeg, createPhotoMetadata(SHUTTER_TIME, coordinates));
  return exifr.parse(Buffer.from(bytes), { reviveValues: false });
}

test('EXIF holds the wall-clock time and its offset', async () => {
  expect(await readTags(null)).toMatchObject({
    DateTimeOriginal: '2027:01:11 09:41:05',
    OffsetTimeOriginal: '+01:00',
  });
});

test('EXIF states the size of the image', async () => {
  expect(await readTags(null)).toMatchObject({ ExifImageWidth: 16, ExifImageHeight: 16 });
});

test('there are no GPS tags without coordinates', async () => {
  expect(Object.keys(await readTags(null)).filter((name) => name.startsWith('GPS'))).toEqual([]);
});

test('negative coordinates have the references S and W', async () => {
  expect(await readTags({ latitude: -0.5, longitude: -90.25 })).toMatchObject({
    GPSLatitudeRef: 'S',
    GPSLongitudeRef: 'W',
    latitude: -0.5,
    longitude: -90.25,
  });
});

test('zero is a valid coordinate', async () => {
  expect(await readTags({ latitude: 0, longitude: 0 })).toMatchObject({
    GPSLatitude: [0, 0, 0],
    GPSLongitude: [0, 0, 0],
  });
});

test('any coordinates survive a round trip', async () => {
  const degrees = (limit) => fc.double({ min: -limit, max: limit, noNaN: true });
  await fc.assert(
    fc.asyncProperty(degrees(90), degrees(180), async (latitude, longitude) => {
      const tags = await readTags({ latitude, longitude });
      expect(tags.latitude).toBeCloseTo(latitude, 6);
      expect(tags.longitude).toBeCloseTo(longitude, 6);
    }),
  );
});

test('a little-endian orientation is read', () => {
  const segment = Buffer.from(
    'ffe10022457869660000' + '49492a0008000000' + '0100' + '120103000100000006000000' + '00000000',
    'hex',
  );

  expect(readOrientation(segment)).toBe(6);
});

test('a damaged EXIF segment still yields a valid orientation', () => {
  const segment = createExifSegment(SHUTTER_METADATA, 6, parseJpeg(jpeg));
  fc.assert(
    fc.property(fc.nat(segment.length), fc.nat(40), fc.nat(255), (length, index, value) => {
      const damaged = segment.slice(0, length);
      damaged[index] = value;
      expect([1, 2, 3, 4, 5, 6, 7, 8]).toContain(readOrientation(damaged));
    }),
    { numRuns: 500 },
  );
});
