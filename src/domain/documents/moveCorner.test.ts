import fc from 'fast-check';

import { isolateWorklet } from '@tests/support/isolateWorklet';

import { isConvexQuad } from '../quad';
import { getCornerClearance, MIN_CORNER_CLEARANCE, moveCorner } from './moveCorner';
import { WHOLE_IMAGE_QUAD } from './page';

test('a corner follows a valid target exactly, on the UI runtime', () => {
  expect(isolateWorklet(moveCorner)(WHOLE_IMAGE_QUAD, 0, { x: 0.2, y: 0.1 })[0]).toEqual({
    x: 0.2,
    y: 0.1,
  });
});

test('a corner dragged off the image slides along its edge', () => {
  expect(moveCorner(WHOLE_IMAGE_QUAD, 0, { x: -0.5, y: 0.3 })[0]).toEqual({ x: 0, y: 0.3 });
});

test('a corner dragged onto the opposite one stops before the diagonal', () => {
  const [{ x, y }] = moveCorner(WHOLE_IMAGE_QUAD, 0, { x: 1, y: 1 });
  expect(x).toBeCloseTo(0.5 - MIN_CORNER_CLEARANCE / Math.SQRT2);
  expect(y).toBe(x);
});

test('an outline narrower than the minimum can be widened', () => {
  const narrowQuad = WHOLE_IMAGE_QUAD.map(({ x, y }) => ({ x: x * 0.01, y }));
  expect(moveCorner(narrowQuad, 1, { x: 0.5, y: 0 })[1]).toEqual({ x: 0.5, y: 0 });
});

test('no sequence of drags crosses the corners or leaves the image', () => {
  const coordinate = fc.integer({ min: -20, max: 40 }).map((step) => step / 20);
  const drag = fc.tuple(fc.nat(3), fc.record({ x: coordinate, y: coordinate }));
  fc.assert(
    fc.property(fc.array(drag, { maxLength: 30, size: 'max' }), (drags) => {
      const quad = drags.reduce(
        (current, [index, target]) => moveCorner(current, index, target),
        WHOLE_IMAGE_QUAD,
      );
      expect(isConvexQuad(quad)).toBe(true);
      expect(getCornerClearance(quad)).toBeGreaterThanOrEqual(MIN_CORNER_CLEARANCE);
      expect(quad.every(({ x, y }) => Math.min(x, y) >= 0 && Math.max(x, y) <= 1)).toBe(true);
    }),
  );
});
