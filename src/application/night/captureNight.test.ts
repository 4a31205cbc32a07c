import { captureTable } from '@/data/captureRepository';
import { waitForMs } from '@/domain/async';
import { getErrorCode } from '@/domain/errors';
import { decodeImage } from '@/imaging/images';
import { mergeFrames } from '@/imaging/night/nightJobs';
import { trackSkiaObjects } from '@dev/node/trackSkiaObjects';
import {
  blurScene,
  createFrame,
  createTexture,
  measureError,
  moveScene,
} from '@tests/support/nightFrames';
import { createTestContext, getScenario } from '@tests/support/testContext';
import { decodePixels } from '@tests/support/testImages';
import { createPreset, findBounds } from '@tests/support/watermarkFixtures';

import { createCaptureContext } from '../capture/captureContext';
import { captureNight } from './captureNight';

const scene = createTexture(1);

const createSource = (frameScene, seed) => ({
  type: 'frame',
  image: createFrame(frameScene, { noise: 3, seed }),
});
const createHandheldSource = (index) => createSource(moveScene(scene, { x: 0.6 * index }), index);
const createSourceSharpAt = (sharpIndex) => (index) =>
  createSource(index === sharpIndex ? scene : blurScene(scene), index);

let context;
let tracker;
let calls;

beforeEach(async () => {
  context = await createTestContext();
  tracker = trackSkiaObjects();
  calls = [];
  jest.useFakeTimers();
});

afterEach(() => {
  jest.useRealTimers();
  tracker.stop();
  expect(tracker.listLiveObjects()).toEqual([]);
});

const getFrameCount = () => calls.filter((call) => call === 'frame').length;

function createSession(getSource) {
  return {
    lockExposureAndFocus: async () => calls.push('lock'),
    unlockExposureAndFocus: async () => calls.push('unlock'),
    captureFrame: async () => {
      const index = getFrameCount();
      calls.push('frame');
      return getSource(index);
    },
  };
}

/** Resolves with the result, or with `errorCode` after a rejection. */
async function runCapture(getSource, request = {}) {
  const result = captureNight(context, {
    session: createSession(getSource),
    captureContext: createCaptureContext(context, 'night'),
    ...request,
  }).catch((error) => ({ errorCode: getErrorCode(error) ?? error.message }));
  await jest.advanceTimersByTimeAsync(10_000);
  return result;
}

function measureSavedError(capture) {
  const image = decodeImage(context.services.fileStorage.files.get(capture.localUri));
  const error = measureError(image, scene);
  image.dispose();
  return error;
}

test('eight locked frames are merged into a Night photo, with progress', async () => {
  const onProgress = jest.fn();

  const { capture, outcome } = await runCapture(createHandheldSource, { onProgress });

  expect(outcome).toBe('merged');
  expect(calls).toEqual(['lock', ...new Array(8).fill('frame'), 'unlock']);
  expect(await captureTable.select(context.database)).toMatchObject([
    { id: capture.id, mode: 'night' },
  ]);
  const steps = onProgress.mock.calls.map(([{ phase, fraction }]) => `${phase} ${fraction}`);
  expect(steps).toEqual([...steps].sort());
  expect([steps[0], steps.at(-1)]).toEqual(['holding 0', 'merging 1']);
});

test('a merged photo has the watermark in its corner', async () => {
  const preset = createPreset({ layout: 'memory', size: 'L', colorHex: '#0000FF' });
  const captureContext = { ...createCaptureContext(context, 'night'), preset };

  const { capture, outcome } = await runCapture(createHandheldSource, { captureContext });

  const saved = decodePixels(context.services.fileStorage.files.get(capture.localUri));
  const bounds = findBounds(saved, ([red, , blue]) => blue - red > 60);
  expect(outcome).toBe('merged');
  expect(bounds.right).toBeGreaterThan(bounds.left);
  expect(bounds.top).toBeGreaterThan(saved.height / 2);
});

test('after shake, the sharpest frame is saved as a plain photo', async () => {
  getScenario(context).motion = 'shaking';

  const { capture, outcome } = await runCapture(createSourceSharpAt(5));

  expect([outcome, capture.mode]).toEqual(['shaken', 'photo']);
  expect(measureSavedError(capture)).toBeLessThan(4);
});

test('when the merge fails, the sharpest frame is saved', async () => {
  const { imageWorker } = context.services;
  const { run } = imageWorker;
  imageWorker.run = (job, input) =>
    job === mergeFrames ? Promise.reject(new Error('No surface.')) : run(job, input);

  const { capture, outcome } = await runCapture(createSourceSharpAt(2));

  expect([outcome, capture.mode]).toEqual(['merge_failed', 'photo']);
  expect(measureSavedError(capture)).toBeLessThan(4);
});

test.each([
  [5, 'merged'],
  [2, 'merge_failed'],
])('a camera that stops after %d frames gives the outcome %s', async (frameCount, expected) => {
  const { outcome } = await runCapture((index) =>
    index < frameCount ? createHandheldSource(index) : Promise.reject(new Error('Closed.')),
  );

  expect([outcome, calls.at(-1)]).toEqual([expected, 'unlock']);
});

test('a slow camera takes four frames', async () => {
  getScenario(context).motion = 'shaking';

  await runCapture((index) => waitForMs(800).then(() => createHandheldSource(index)));

  expect(getFrameCount()).toBe(4);
});

test('a first frame that is late gives a timeout, and is disposed when it arrives', async () => {
  const result = await runCapture((index) =>
    waitForMs(5000).then(() => createHandheldSource(index)),
  );

  expect(result).toEqual({ errorCode: 'timeout' });
  expect(calls).toEqual(['lock', 'frame', 'unlock']);
});

test('a corrupt frame is left out', async () => {
  const corruptSource = { type: 'jpeg', bytes: new Uint8Array(9), needsMirroring: false };

  const { outcome } = await runCapture((index) =>
    index % 2 ? createHandheldSource(index) : corruptSource,
  );

  expect(outcome).toBe('merged');
});

describe.each(['holding', 'merging'])('an abort while %s', (phase) => {
  function runAbortedCapture(signalName) {
    const controller = new AbortController();
    return runCapture(createHandheldSource, {
      [signalName]: controller.signal,
      onProgress: (progress) =>
        progress.phase === phase && progress.fraction > 0 && controller.abort(),
    });
  }

  test('saves the sharpest frame after an interruption', async () => {
    expect(await runAbortedCapture('signal')).toMatchObject({ outcome: 'merge_failed' });
    expect(await captureTable.select(context.database)).toHaveLength(1);
  });

  test('saves nothing when the user cancelled', async () => {
    expect(await runAbortedCapture('cancelSignal')).toEqual({ errorCode: 'cancelled' });
    expect(await captureTable.select(context.database)).toEqual([]);
    expect(calls.at(-1)).toBe('unlock');
  });
});

test('the user’s own lock is left as it is', async () => {
  getScenario(context).motion = 'shaking';

  await runCapture(createHandheldSource, { skipsLock: true });

  expect(new Set(calls)).toEqual(new Set(['frame']));
});

test('a lock that never settles does not prevent the photo', async () => {
  getScenario(context).motion = 'shaking';
  const session = createSession(createHandheldSource);
  session.lockExposureAndFocus = () => new Promise(() => undefined);

  expect(await runCapture(null, { session })).toMatchObject({ outcome: 'shaken' });
});

test('a full disk is reported', async () => {
  Object.assign(getScenario(context), { motion: 'shaking', storage: 'full' });

  expect(await runCapture(createHandheldSource)).toEqual({ errorCode: 'storage_full' });
});
