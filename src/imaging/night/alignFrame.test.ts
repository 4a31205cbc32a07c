import { isolateWorklet } from '@tests/support/isolateWorklet';
import {
  addSubject,
  createFrame,
  createTexture,
  measureError,
  moveScene,
} from '@tests/support/nightFrames';
import { imagingContext, readPixels } from '@tests/support/testImages';

import { alignFrame } from './alignFrame';

const scene = createTexture(1);

const alignScenes = (referenceScene, frameScene, job = alignFrame) =>
  job(imagingContext, {
    reference: createFrame(referenceScene),
    frame: createFrame(frameScene),
    previousFlow: null,
  }).image;

/** The error that a misalignment of a quarter pixel leaves. */
const QUARTER_PIXEL_ERROR = measureError(createFrame(moveScene(scene, { x: 0.25 })), scene);

test.each([
  ['a sub-pixel shift', { x: 0.4, y: -0.7 }],
  ['a large shift', { x: -13.3, y: 9.6 }],
  ['a rotation', { x: 2.5, degrees: 3 }],
])('%s is aligned to within a quarter pixel', (_, motion) => {
  const aligned = alignScenes(scene, moveScene(scene, motion));

  expect(measureError(aligned, scene)).toBeLessThan(QUARTER_PIXEL_ERROR);
});

test('a subject that moves on its own is aligned, and so is the background', () => {
  const subject = createTexture(2, { mean: 120 });
  const createScene = (x) => addSubject(scene, subject, { x, y: 24, width: 48, height: 48 });

  const aligned = alignScenes(createScene(56), createScene(61));

  const subjectRect = { x: 68, y: 36, width: 24, height: 24 };
  expect(measureError(createFrame(createScene(61)), createScene(56), subjectRect)).toBeGreaterThan(
    15,
  );
  expect(measureError(aligned, createScene(56), subjectRect)).toBeLessThan(2);
  expect(measureError(aligned, scene, { x: 8, y: 8, width: 32, height: 80 })).toBeLessThan(2);
});

test('a frame that flicker made brighter gets the exposure of the reference', () => {
  const aligned = alignScenes(scene, (x, y) => 1.15 * scene(x - 8, y));

  expect(measureError(aligned, scene)).toBeLessThan(1.5);
});

test('the area that a frame does not cover is transparent', () => {
  const { pixels, width } = readPixels(alignScenes(scene, moveScene(scene, { x: -10 })));

  const getAlpha = (x) => pixels[(48 * width + x) * 4 + 3];
  expect([getAlpha(4), getAlpha(16)]).toEqual([0, 255]);
});

test('alignFrame runs in an isolated context', () => {
  const aligned = alignScenes(scene, moveScene(scene, { x: 3 }), isolateWorklet(alignFrame));

  expect(measureError(aligned, scene)).toBeLessThan(QUARTER_PIXEL_ERROR);
});
