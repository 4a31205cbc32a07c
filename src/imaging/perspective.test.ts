import fc from 'fast-check';

import { getDistance } from '@/domain/geometry';
import { isConvexQuad, scaleQuad } from '@/domain/quad';
import { projectSheet, TILTED_QUAD } from '@dev/fixtures/pagePhoto';

import { createHomography, estimateRectangle, invertHomography, projectPoint } from './perspective';

const SIZE = { width: 3000, height: 4000 };

const createRange = (min, max) =>
  fc.integer({ min: 0, max: 1000 }).map((step) => min + ((max - min) * step) / 1000);
const aspectRatios = createRange(0.3, 2);
const createPoses = (overrides = {}) =>
  fc.record({
    pitch: createRange(-0.7, 0.7),
    yaw: createRange(-0.5, 0.5),
    roll: createRange(-3, 3),
    focalLength: fc.constant(0.78),
    ...overrides,
  });
const projectToPixels = (aspectRatio, pose) =>
  scaleQuad(projectSheet(aspectRatio, pose, SIZE), SIZE.width, SIZE.height);
const getRatioError = (corners, aspectRatio) =>
  Math.abs(estimateRectangle(corners, SIZE).aspectRatio / aspectRatio - 1);

test('a homography maps the unit square to its quad, and its inverse maps it back', () => {
  fc.assert(
    fc.property(aspectRatios, createPoses(), (aspectRatio, pose) => {
      const corners = projectToPixels(aspectRatio, pose);
      const homography = createHomography(corners);
      const inverse = invertHomography(homography);

      corners.forEach((corner, index) => {
        const unit = { x: [0, 1, 1, 0][index], y: [0, 0, 1, 1][index] };
        expect(getDistance(projectPoint(homography, unit.x, unit.y), corner)).toBeCloseTo(0, 6);
        expect(getDistance(projectPoint(inverse, corner.x, corner.y), unit)).toBeCloseTo(0, 6);
      });
    }),
  );
});

test('the aspect ratio is exact from any pose with the typical lens', () => {
  fc.assert(
    fc.property(aspectRatios, createPoses(), (aspectRatio, pose) => {
      expect(getRatioError(projectToPixels(aspectRatio, pose), aspectRatio)).toBeLessThan(1e-6);
    }),
  );
});

test('two vanishing points give the aspect ratio within 3% with another lens', () => {
  const poses = createPoses({
    pitch: createRange(0.5, 0.7),
    yaw: createRange(0.35, 0.5),
    roll: fc.constant(0),
    focalLength: createRange(0.55, 1.4),
  });
  fc.assert(
    fc.property(aspectRatios, poses, (aspectRatio, pose) => {
      expect(getRatioError(projectToPixels(aspectRatio, pose), aspectRatio)).toBeLessThan(0.03);
    }),
  );
});

test('a corner that is 10 pixels off changes the aspect ratio by less than 4%', () => {
  fc.assert(
    fc.property(createPoses(), createRange(0, 2 * Math.PI), (pose, angle) => {
      const corners = projectToPixels(Math.SQRT1_2, pose);
      corners[0].x += 10 * Math.cos(angle);
      corners[0].y += 10 * Math.sin(angle);

      expect(getRatioError(corners, Math.SQRT1_2)).toBeLessThan(0.04);
    }),
  );
});

test('every view of a sheet is convex', () => {
  fc.assert(
    fc.property(aspectRatios, createPoses(), (aspectRatio, pose) =>
      isConvexQuad(projectToPixels(aspectRatio, pose)),
    ),
  );
});

const [topLeft, topRight, bottomRight, bottomLeft] = TILTED_QUAD;

test.each([
  ['crossed', [topLeft, bottomRight, topRight, bottomLeft]],
  ['anticlockwise', [topLeft, bottomLeft, bottomRight, topRight]],
  ['concave', [topLeft, topRight, { x: 0.3, y: 0.3 }, bottomLeft]],
  ['collapsed', [topLeft, topLeft, bottomRight, bottomLeft]],
  ['non-numeric', [topLeft, topRight, { x: NaN, y: 1 }, bottomLeft]],
])('isConvexQuad rejects a %s quad', (_, quad) => {
  expect(isConvexQuad(quad)).toBe(false);
});
