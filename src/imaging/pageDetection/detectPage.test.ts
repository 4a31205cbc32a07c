import { readFileSync } from 'node:fs';

import fc from 'fast-check';

import { WHOLE_IMAGE_QUAD } from '@/domain/documents/page';
import { getDistance } from '@/domain/geometry';
import { isConvexQuad } from '@/domain/quad';
import { createFrame, createPagePhoto, projectSheet, TILTED_QUAD } from '@dev/fixtures/pagePhoto';
import { trackSkiaObjects } from '@dev/node/trackSkiaObjects';
import { isolateWorklet } from '@tests/support/isolateWorklet';
import { createSolidJpeg, imagingContext } from '@tests/support/testImages';

import { detectPageInFrame, PAGE_ANALYSIS_SIDE } from './detectPageInFrame';
import { detectPageInStill } from './detectPageInStill';

const SIZE = { width: 480, height: 640 };
const createStripes = (count) =>
  Array.from({ length: count }, (_, index) => ({
    x: index / count,
    y: 0,
    width: 0.5 / count,
    height: 1,
    color: '#a9a9a9',
  }));
const SHADOW = { x: 0, y: 0.55, width: 1, height: 0.45, color: 'rgba(0, 0, 0, 0.4)' };
const THUMB = { x: 0, y: 0.5, width: 0.24, height: 0.08, color: '#be876e' };
const BOX = { x: 0.15, y: 0.4, width: 0.7, height: 0.38, color: '#334455' };
const RECEIPT_POSE = { pitch: 0.2, yaw: 0, roll: 0.2, focalLength: 0.78 };

const PAGE_SCENES = [
  ['on a dark desk', {}],
  ['on a white desk', { deskColor: '#dcdcdc', paperColor: '#e8e8e8' }],
  ['darker than its desk', { deskColor: '#d8d8d8', paperColor: '#34405a', inkColor: 'white' }],
  ['half in shadow', { foreground: [SHADOW] }],
  ['held by a thumb', { foreground: [THUMB] }],
  ['without print', { inkColor: 'transparent' }],
  [
    'with a large picture',
    { pictures: [{ x: 0.1, y: 0.1, width: 0.8, height: 0.6, color: '#345' }] },
  ],
  ['as narrow as a receipt', { quad: projectSheet(0.4, RECEIPT_POSE, SIZE) }],
];
const CUT_QUAD = [
  { x: 0.15, y: 0.25 },
  { x: 0.85, y: 0.25 },
  { x: 0.85, y: 1.1 },
  { x: 0.15, y: 1.1 },
];
const SCENES_WITHOUT_PAGE = ['casa-mila', 'coffee', 'tourist-and-building'];

const toFrame = (imageBytes) => createFrame(imagingContext, imageBytes, PAGE_ANALYSIS_SIDE).luma;
const readScene = (name) => new Uint8Array(readFileSync(`dev/scenes/${name}.jpg`));
const detectInStill = (options) =>
  detectPageInStill(imagingContext, createPagePhoto(imagingContext, options));
const detectInFrame = (options) =>
  detectPageInFrame(toFrame(createPagePhoto(imagingContext, options)));
const getCornerError = (quad, expected = TILTED_QUAD) =>
  quad ? Math.max(...quad.map((corner, index) => getDistance(corner, expected[index]))) : Infinity;

describe('detectPageInStill', () => {
  test.each([
    ...PAGE_SCENES,
    ['that differs from its desk only in hue', { deskColor: '#e6d2be', paperColor: '#d2d5e6' }],
    ['on stripes', { background: createStripes(9) }],
    ['on fine stripes', { background: createStripes(22) }],
    ['with curved edges', { curvature: 0.04 }],
  ])('finds a page %s', (_, options) => {
    expect(getCornerError(detectInStill(options), options.quad)).toBeLessThan(0.01);
  });

  test('ends a page that the frame cuts at the border', () => {
    const expected = CUT_QUAD.map(({ x, y }) => ({ x, y: Math.min(1, y) }));

    expect(getCornerError(detectInStill({ quad: CUT_QUAD }), expected)).toBeLessThan(0.01);
  });

  test.each([
    ['table', [BOX, { x: 0.156, y: 0.404, width: 0.688, height: 0.372, color: '#e4e0d6' }]],
    ['picture', [BOX]],
  ])('does not crop a page that fills the frame to its %s', (_, pictures) => {
    expect(detectInStill({ quad: WHOLE_IMAGE_QUAD, pictures })).toBeNull();
  });

  test.each(SCENES_WITHOUT_PAGE)('finds no page in %s', (name) => {
    expect(detectPageInStill(imagingContext, readScene(name))).toBeNull();
  });

  test.each([
    [1, 1],
    [900, 2],
    [2, 900],
  ])('finds no page in %i × %i pixels', (width, height) => {
    expect(
      detectPageInStill(imagingContext, createSolidJpeg('white', { width, height })),
    ).toBeNull();
  });

  test('refuses bytes that are not an image', () => {
    expect(() => detectPageInStill(imagingContext, new Uint8Array(20))).toThrow('[corrupt_image]');
  });

  test('runs in an isolated context and disposes every Skia object', () => {
    const imageBytes = createPagePhoto(imagingContext);
    const tracker = trackSkiaObjects();

    const quad = isolateWorklet(detectPageInStill)(imagingContext, imageBytes);

    tracker.stop();
    expect(getCornerError(quad)).toBeLessThan(0.01);
    expect(tracker.listLiveObjects()).toEqual([]);
  });
});

describe('detectPageInFrame', () => {
  test.each(PAGE_SCENES)('finds a page %s', (_, options) => {
    expect(getCornerError(detectInFrame(options), options.quad)).toBeLessThan(0.02);
  });

  test('outlines a page roughly when stripes run almost parallel to its sides', () => {
    expect(getCornerError(detectInFrame({ background: createStripes(9) }))).toBeLessThan(0.05);
  });

  test('finds an A4 sheet from any pose, with its corners in order', () => {
    const angles = fc.integer({ min: -50, max: 50 }).map((value) => value / 100);
    const poses = fc.record({ pitch: angles, yaw: angles, roll: angles });
    fc.assert(
      fc.property(poses, (pose) => {
        const quad = projectSheet(Math.SQRT1_2, { ...pose, focalLength: 0.78 }, SIZE);
        const size = { width: 192, height: 256 };

        expect(getCornerError(detectInFrame({ quad, size }), quad)).toBeLessThan(0.02);
      }),
      { numRuns: 25 },
    );
  });

  test('ignores a page that the frame cuts', () => {
    expect(detectInFrame({ quad: CUT_QUAD })).toBeNull();
  });

  test.each(SCENES_WITHOUT_PAGE)('finds no page in %s', (name) => {
    expect(detectPageInFrame(toFrame(readScene(name)))).toBeNull();
  });

  test('returns null or a convex quad inside the image for arbitrary blocks', () => {
    const sides = fc.integer({ min: 1, max: 64 });
    const blocks = fc.uint8Array({ minLength: 16, maxLength: 16 });
    fc.assert(
      fc.property(sides, sides, blocks, (width, height, levels) => {
        const pixels = new Uint8Array(width * height).map(
          (_, index) => levels[((index / width) >> 4) * 4 + ((index % width) >> 4)],
        );

        const quad = detectPageInFrame({ pixels, width, height });

        const isInside = ({ x, y }) => Math.min(x, y) >= 0 && Math.max(x, y) <= 1;
        return quad === null || (isConvexQuad(quad) && quad.every(isInside));
      }),
    );
  });

  test('runs in an isolated context', () => {
    const frame = toFrame(createPagePhoto(imagingContext));

    expect(getCornerError(isolateWorklet(detectPageInFrame)(frame))).toBeLessThan(0.02);
  });
});
