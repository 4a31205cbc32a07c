import fc from 'fast-check';

import { createDisplayP3Segment } from '@tests/support/colorProfiles';

import { readGamutMatrix } from './colorProfile';

test('reads the matrix from Display P3 to sRGB', () => {
  const firstRow = readGamutMatrix([createDisplayP3Segment()]).slice(0, 3);
  expect(firstRow).toEqual([1.225, -0.225, 0].map((value) => expect.closeTo(value, 2)));
});

test('returns null without a profile', () => {
  expect(readGamutMatrix([])).toBeNull();
});

test('a truncated or corrupt profile gives null or a finite matrix', () => {
  const anyIndex = fc.nat(createDisplayP3Segment().length);
  fc.assert(
    fc.property(anyIndex, anyIndex, fc.nat(255), (removedCount, index, value) => {
      const segment = createDisplayP3Segment();
      segment[index] = value;
      const matrix = readGamutMatrix([segment.slice(0, segment.length - removedCount)]);
      expect(matrix === null || matrix.every(Number.isFinite)).toBe(true);
    }),
  );
});
