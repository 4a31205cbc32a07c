import fc from 'fast-check';

import { closePixels } from './planes';

test('a closing removes a thin stroke and keeps a wide block', () => {
  const row = new Uint8Array([9, 9, 0, 0, 9, 9, 1, 1, 1, 9]);

  expect([...closePixels(row, { width: 10, height: 1 }, 1)]).toEqual([
    9, 9, 9, 9, 9, 9, 1, 1, 1, 9,
  ]);
});

test('a closing never darkens, and a second one changes nothing', () => {
  const size = { width: 6, height: 5 };
  fc.assert(
    fc.property(fc.uint8Array({ minLength: 120, maxLength: 120 }), (rgbaPixels) => {
      const closed = closePixels(rgbaPixels, size, 1);

      expect(closed.every((value, index) => value >= rgbaPixels[index])).toBe(true);
      expect(closePixels(closed, size, 1)).toEqual(closed);
    }),
  );
});
