import fc from 'fast-check';

import { MODEL_SIDE } from './modelInput';
import { findPersonRegion } from './personRegion';

const MODEL_SIZE = { width: MODEL_SIDE, height: MODEL_SIDE };
const PERSON = { x: 20, y: 100, width: 50, height: 100 };

function createProbabilities(...rects) {
  const probabilities = new Float32Array(MODEL_SIDE * MODEL_SIDE);
  for (const { x, y, width, height } of rects) {
    for (let row = y; row < y + height; row++) {
      probabilities.fill(1, row * MODEL_SIDE + x, row * MODEL_SIDE + x + width);
    }
  }
  return probabilities;
}

test('a small bystander is left out', () => {
  const probabilities = createProbabilities(PERSON, { x: 200, y: 20, width: 10, height: 20 });

  expect(findPersonRegion(probabilities, MODEL_SIZE)).toEqual({
    x: 12,
    y: 92,
    width: 66,
    height: 116,
  });
});

test('a second person is included', () => {
  const region = findPersonRegion(createProbabilities(PERSON, { ...PERSON, x: 200 }), MODEL_SIZE);

  expect([region.x, region.x + region.width]).toEqual([1, MODEL_SIDE]);
});

test('a speck is no person', () => {
  const probabilities = createProbabilities({ x: 9, y: 9, width: 20, height: 20 });

  expect(findPersonRegion(probabilities, MODEL_SIZE)).toBeNull();
});

test('the region lies inside the image and contains the person', () => {
  const offset = fc.integer({ min: 0, max: 156 });
  const side = fc.integer({ min: 1, max: 1024 });
  fc.assert(
    fc.property(offset, offset, side, side, (x, y, width, height) => {
      const probabilities = createProbabilities({ x, y, width: 100, height: 100 });

      const region = findPersonRegion(probabilities, { width, height });

      for (const [start, length, imageLength, personStart] of [
        [region.x, region.width, width, x],
        [region.y, region.height, height, y],
      ]) {
        expect(start).toBeGreaterThanOrEqual(0);
        expect(start).toBeLessThanOrEqual((personStart / MODEL_SIDE) * imageLength);
        expect(start + length).toBeGreaterThanOrEqual(
          ((personStart + 100) / MODEL_SIDE) * imageLength,
        );
        expect(start + length).toBeLessThanOrEqual(imageLength);
      }
    }),
    { numRuns: 25 },
  );
});
