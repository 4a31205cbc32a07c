import fc from 'fast-check';

import {
  applyCropAspect,
  dragCropCorner,
  findCropCorner,
  getCropPixels,
  getFrameSize,
  MIN_CROP_SIDE,
  moveCrop,
  rotateClockwise,
  scaleCrop,
} from './crop';
import { createRecipe } from './recipe';

const RECIPE = createRecipe({ id: 'source', width: 4000, height: 3000 });
const RATIOS = { '1:1': 1, '4:3': 4 / 3, '3:4': 3 / 4, '16:9': 16 / 9, '9:16': 9 / 16 };
const EPSILON = 1e-9;

const anyDistance = fc.integer({ min: -150, max: 150 }).map((percent) => percent / 100);
const anyOffset = fc.record({ x: anyDistance, y: anyDistance });
const anyCorner = fc.record({ x: fc.constantFrom(0, 1), y: fc.constantFrom(0, 1) });
const anyStep = fc.oneof(
  fc.constant(rotateClockwise),
  fc
    .constantFrom('free', ...Object.keys(RATIOS))
    .map((aspect) => (recipe) => applyCropAspect(recipe, aspect)),
  anyOffset.map((offset) => (recipe) => ({ crop: moveCrop(recipe.crop, offset) })),
  anyDistance.map((power) => (recipe) => ({ crop: scaleCrop(recipe.crop, 4 ** power) })),
  fc
    .tuple(anyCorner, anyOffset)
    .map(([corner, offset]) => (recipe) => ({ crop: dragCropCorner(recipe, corner, offset) })),
);
const applySteps = (steps, start = RECIPE) =>
  steps.reduce((recipe, step) => ({ ...recipe, ...step(recipe) }), start);
const anyRecipe = fc.array(anyStep, { maxLength: 12 }).map((steps) => applySteps(steps));

test('the crop stays inside the frame and above the minimum size', () => {
  fc.assert(
    fc.property(anyRecipe, ({ crop }) => {
      expect(Math.min(crop.x, crop.y)).toBeGreaterThan(-EPSILON);
      expect(Math.max(crop.x + crop.width, crop.y + crop.height)).toBeLessThan(1 + EPSILON);
      expect(Math.min(crop.width, crop.height)).toBeGreaterThan(MIN_CROP_SIDE - EPSILON);
    }),
  );
});

test('a fixed aspect ratio survives dragging and rotating', () => {
  fc.assert(
    fc.property(anyRecipe, (recipe) => {
      fc.pre(recipe.cropAspect !== 'free');
      const { width, height } = getCropPixels(recipe.crop, getFrameSize(recipe));
      expect(Math.abs(width - height * RATIOS[recipe.cropAspect])).toBeLessThan(2);
    }),
  );
});

test.each([-20, -0.5, 0, 3, 12.5])(
  'a square crop is exactly square at %s°',
  (straightenDegrees) => {
    const recipe = { ...RECIPE, ...applyCropAspect(RECIPE, '1:1'), straightenDegrees };
    const { width, height } = getCropPixels(recipe.crop, getFrameSize(recipe));
    expect(width).toBe(height);
  },
);

test('dragging a corner leaves the opposite corner in position', () => {
  expect(dragCropCorner(RECIPE, { x: 0, y: 1 }, { x: 0.25, y: -0.5 })).toEqual({
    x: 0.25,
    y: 0,
    width: 0.75,
    height: 0.5,
  });
});

test('four quarter turns restore the crop', () => {
  const start = { ...RECIPE, crop: { x: 0.25, y: 0.125, width: 0.5, height: 0.25 } };
  expect(applySteps(Array(4).fill(rotateClockwise), start)).toEqual(start);
});

test.each([
  [
    { x: 35, y: 35 },
    { x: 0, y: 0 },
  ],
  [
    { x: 75, y: 42 },
    { x: 1, y: 0 },
  ],
  [{ x: 50, y: 50 }, null],
  [{ x: 5, y: 5 }, null],
])('a touch at %j on a small crop finds the corner %j', (point, expectedCorner) => {
  const crop = { x: 0.4, y: 0.4, width: 0.2, height: 0.2 };
  expect(findCropCorner(crop, { width: 100, height: 100 }, point, 20)).toEqual(expectedCorner);
});
