import fc from 'fast-check';

import { getErrorCode } from '@/domain/errors';
import { createSolidJpeg } from '@tests/support/testImages';

import { concatenateBytes } from './bytes';
import { assembleJpeg, parseJpeg } from './jpeg';

const jpeg = createSolidJpeg('teal', { width: 48, height: 32 });

test('the size comes from the frame header', () => {
  expect(parseJpeg(jpeg).size).toEqual({ width: 48, height: 32 });
});

test('data after the end of the image is dropped', () => {
  const { imageSegments } = parseJpeg(concatenateBytes([jpeg, jpeg]));

  expect(assembleJpeg([], imageSegments)).toEqual(assembleJpeg([], parseJpeg(jpeg).imageSegments));
});

test('every truncation is reported as a corrupt image', () => {
  fc.assert(
    fc.property(fc.nat(jpeg.length - 1), (length) => {
      expect(() => parseJpeg(jpeg.slice(0, length))).toThrow('corrupt_image');
    }),
  );
});

test('a changed byte either parses or is reported as a corrupt image', () => {
  fc.assert(
    fc.property(fc.nat(jpeg.length - 1), fc.nat(255), (index, value) => {
      const damaged = jpeg.slice();
      damaged[index] = value;
      try {
        expect(parseJpeg(damaged).size.width).toBeGreaterThan(0);
      } catch (error) {
        expect(getErrorCode(error)).toBe('corrupt_image');
      }
    }),
    { numRuns: 500 },
  );
});
