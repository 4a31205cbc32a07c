import { captureTable } from '@/data/captureRepository';
import { trackSkiaObjects } from '@dev/node/trackSkiaObjects';
import { isolateWorklet } from '@tests/support/isolateWorklet';
import { createPersonJpeg, segmentRedPixels } from '@tests/support/portraitScenes';
import { createTestContext, getScenario } from '@tests/support/testContext';
import { decodePixels, getMaxDifference } from '@tests/support/testImages';

import { createCaptureContext } from '../capture/captureContext';
import { updateSettings } from '../preferences';
import { savePortrait } from './savePortrait';
import { isPortraitAvailable, SEGMENTATION_TIMEOUT_MS } from './segmentationModel';

const SIZE = { width: 96, height: 128 };
const bytes = createPersonJpeg(SIZE, { x: 8, y: 40, width: 32, height: 88 });

function takePortrait(context, { needsMirroring = false } = {}) {
  return savePortrait(context, {
    still: { type: 'jpeg', bytes, needsMirroring },
    captureContext: createCaptureContext(context, 'portrait'),
    blur: 'high',
  });
}

async function createContextWithPerson() {
  const context = await createTestContext();
  context.services.personSegmenter.segment = segmentRedPixels;
  return context;
}

async function readSavedPixels(context, capture) {
  return decodePixels(await context.services.fileStorage.readBytes(capture.localUri));
}

afterEach(() => jest.useRealTimers());

test('saves a portrait with every job in an isolated context, and leaks no Skia object', async () => {
  const context = await createContextWithPerson();
  const { imageWorker } = context.services;
  const { run } = imageWorker;
  imageWorker.run = (job, input) => run(isolateWorklet(job), input);
  const tracker = trackSkiaObjects();

  const { capture, outcome } = await takePortrait(context).finally(tracker.stop);

  expect(outcome).toBe('blurred');
  expect(await captureTable.select(context.database)).toEqual([{ ...capture, mode: 'portrait' }]);
  expect(tracker.listLiveObjects()).toEqual([]);
});

test('a front-camera portrait is mirrored like the preview', async () => {
  const context = await createContextWithPerson();

  const { capture } = await takePortrait(context, { needsMirroring: true });

  const { getRgb } = await readSavedPixels(context, capture);
  expect(getRgb(SIZE.width - 24, 90)[0]).toBeGreaterThan(180);
  expect(getRgb(24, 90)[0]).toBeLessThan(20);
});

test('the watermark is added to a portrait', async () => {
  const context = await createContextWithPerson();
  await updateSettings(context, { watermarkOn: false });
  const plain = await takePortrait(context);
  await updateSettings(context, { watermarkOn: true });

  const stamped = await takePortrait(context);

  const saved = await readSavedPixels(context, stamped.capture);
  const unstamped = await readSavedPixels(context, plain.capture);
  expect(stamped.outcome).toBe('blurred');
  expect(getMaxDifference(saved.pixels, unstamped.pixels)).toBeGreaterThan(50);
});

test.each([
  ['none', 'no_person'],
  ['error', 'failed'],
])('model result "%s" saves the unchanged photo with outcome %s', async (person, expected) => {
  const context = await createTestContext({ person });
  await updateSettings(context, { watermarkOn: false });
  const tracker = trackSkiaObjects();

  const { capture, outcome } = await takePortrait(context).finally(tracker.stop);

  expect([outcome, capture.mode]).toEqual([expected, 'photo']);
  expect(tracker.listLiveObjects()).toEqual([]);
  const saved = await readSavedPixels(context, capture);
  expect(getMaxDifference(saved.pixels, decodePixels(bytes).pixels)).toBe(0);
});

test('a model timeout saves the plain photo and keeps the mode available', async () => {
  const context = await createTestContext({ person: 'timeout' });
  jest.useFakeTimers();

  const result = takePortrait(context);
  await jest.advanceTimersByTimeAsync(SEGMENTATION_TIMEOUT_MS + 1000);

  expect(await result).toMatchObject({ outcome: 'failed', capture: { mode: 'photo' } });
  expect(await isPortraitAvailable(context)).toBe(true);
});

test('the mode is unavailable on a phone that cannot run the model', async () => {
  expect(await isPortraitAvailable(await createTestContext({ person: 'unsupported' }))).toBe(false);
});

test('the mode becomes unavailable when the model fails to load', async () => {
  const context = await createTestContext({ person: 'error' });
  expect(await isPortraitAvailable(context)).toBe(true);

  await takePortrait(context);

  expect(await isPortraitAvailable(context)).toBe(false);
});

test('the mode stays available when a loaded model fails once', async () => {
  const context = await createTestContext({ person: 'none' });
  await takePortrait(context);
  getScenario(context).person = 'error';

  await takePortrait(context);

  expect(await isPortraitAvailable(context)).toBe(true);
});
