import { NIGHT_MAX_SIDE } from '@/domain/night';
import { createPhotoMetadata } from '@/domain/photoMetadata';
import { getLocalTime } from '@/domain/time';
import { isolateWorklet } from '@tests/support/isolateWorklet';
import {
  addSubject,
  blurScene,
  createFrame,
  createTexture,
  FRAME_SIZE,
  measureError,
} from '@tests/support/nightFrames';
import { createSolidJpeg, imagingContext, readPixels } from '@tests/support/testImages';

import { getImageSize } from '../images';
import { encodeNightStill, mergeFrames, prepareFrame } from './nightJobs';

const scene = createTexture(1);
const repeatScene = (repeated, count) => new Array(count).fill(repeated);

function mergeScenes(scenes, { noise = 6, tones = 'original', size = FRAME_SIZE } = {}) {
  const [reference, ...alignedFrames] = scenes.map((frameScene, seed) =>
    createFrame(frameScene, { noise, seed, size }),
  );
  return mergeFrames(imagingContext, { reference, alignedFrames, tones: [tones] })[0];
}

test.each([4, 14])('noise of %d levels falls further than by averaging alone', (noise) => {
  const brightScene = createTexture(1, { mean: 120, amplitude: 5 });

  const merged = mergeScenes(repeatScene(brightScene, 8), { noise });

  expect(measureError(merged, brightScene)).toBeLessThan(noise / Math.sqrt(8));
});

test('something that passes through half of the frames leaves no ghost', () => {
  const rect = { x: 48, y: 32, width: 24, height: 24 };
  const occludedScene = addSubject(scene, (x, y) => scene(x + rect.x, y + rect.y) + 25, rect);

  const merged = mergeScenes([...repeatScene(scene, 4), ...repeatScene(occludedScene, 4)]);

  // An average would be 12.5 levels too bright.
  expect(measureError(merged, scene, rect)).toBeLessThan(3);
});

test('a subject that only the reference shows stays opaque', () => {
  const rect = { x: 48, y: 32, width: 24, height: 24 };
  const referenceScene = addSubject(scene, () => 140, rect);

  const merged = mergeScenes([referenceScene, ...repeatScene(scene, 7)]);

  expect(measureError(merged, referenceScene, rect)).toBeLessThan(4);
});

test('blurred frames do not soften the result', () => {
  const sharpScenes = repeatScene(scene, 4);

  const merged = mergeScenes([...sharpScenes, ...repeatScene(blurScene(scene), 4)]);

  expect(measureError(merged, scene)).toBeLessThan(
    1.15 * measureError(mergeScenes(sharpScenes), scene),
  );
});

test('frames of other scenes are refused rather than taken for noise', () => {
  const scenes = [1, 2, 3, 4].map((seed) => createTexture(seed, { mean: 50 * seed, amplitude: 3 }));

  expect(() => mergeScenes(scenes)).toThrow('The frames do not match');
});

test('the tone lift brightens shadows, keeps black, and clips no light', () => {
  const levels = [0, 0, 0, 40, 40, 40, 235, 250];
  const getBandLevel = (x) => levels[Math.floor(x / 16)];

  const { getRgb } = readPixels(
    mergeScenes(repeatScene(getBandLevel, 4), { noise: 3, tones: 'lifted' }),
  );

  const [black, shadow, light, brightest] = [24, 72, 104, 120].map((x) => getRgb(x, 48)[1]);
  expect(black).toBeLessThanOrEqual(2);
  expect(shadow).toBeGreaterThan(50);
  expect(light).toBeLessThan(brightest - 5);
  expect(brightest).toBeLessThan(255);
});

test('a size that is no multiple of the block size is merged up to its corners', () => {
  const size = { width: 67, height: 45 };

  const merged = readPixels(
    mergeScenes(
      repeatScene(() => 100, 4),
      { noise: 2, size },
    ),
  );

  expect(merged).toMatchObject(size);
  expect(Math.abs(merged.getRgb(66, 44)[1] - 100)).toBeLessThanOrEqual(2);
});

test('a frame above the Night resolution is scaled down', () => {
  const bytes = createSolidJpeg('gray', { width: 2 * NIGHT_MAX_SIDE, height: 64 });

  const frame = prepareFrame(imagingContext, { type: 'jpeg', bytes, needsMirroring: false });

  expect(getImageSize(frame.image)).toEqual({ width: NIGHT_MAX_SIDE, height: 32 });
});

test('the jobs run in an isolated context', () => {
  const [reference, ...alignedFrames] = [0, 1, 2, 3].map((seed) => {
    const source = { type: 'frame', image: createFrame(scene, { noise: 6, seed }) };
    return isolateWorklet(prepareFrame)(imagingContext, source).image;
  });

  const input = { reference, alignedFrames, tones: ['lifted'] };
  const [image] = isolateWorklet(mergeFrames)(imagingContext, input);
  const still = isolateWorklet(encodeNightStill)(imagingContext, {
    still: { image, colorProfile: [] },
    options: { watermark: null, metadata: createPhotoMetadata(getLocalTime(), null) },
  });

  expect(still).toMatchObject(FRAME_SIZE);
});
