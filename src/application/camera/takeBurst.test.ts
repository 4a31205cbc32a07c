import { createFakeCameraSession } from '@dev/fakes/fakeCameraSession';
import { trackSkiaObjects } from '@dev/node/trackSkiaObjects';
import { createTestContext, getScenario } from '@tests/support/testContext';

import { MAX_QUEUED_STILL_COUNT } from '../capture/saveStill';
import { takeBurst } from './takeBurst';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function startBurst(prepare = (context, session) => undefined) {
  const context = await createTestContext();
  context.services.environment.stillSize = { width: 48, height: 64 };
  const session = createFakeCameraSession(context.services.environment);
  prepare(context, session);
  const abortController = new AbortController();
  const saves = [];
  const request = { session, signal: abortController.signal, onFrame: (save) => saves.push(save) };
  const error = takeBurst(context, request).catch((cause) => cause);
  return { context, abortController, saves, error };
}

test('a burst takes 10 frames a second, each with its own time', async () => {
  const { abortController, saves } = await startBurst();
  await jest.advanceTimersByTimeAsync(450);
  abortController.abort();
  await jest.advanceTimersByTimeAsync(1000);

  const timesMs = (await Promise.all(saves)).map((frame) => Date.parse(frame.createdAt));
  expect(timesMs.map((timeMs) => timeMs - timesMs[0])).toEqual([0, 100, 200, 300, 400]);
});

test('a burst stops at 30 frames and leaves no Skia object', async () => {
  let tracker;
  const { saves } = await startBurst(() => (tracker = trackSkiaObjects()));
  await jest.advanceTimersByTimeAsync(10_000);
  tracker.stop();

  expect(await Promise.all(saves)).toHaveLength(30);
  expect(tracker.listLiveObjects()).toEqual([]);
});

test('a burst stops below 200 MB and keeps its frames', async () => {
  const { context, saves, error } = await startBurst();
  await jest.advanceTimersByTimeAsync(250);
  getScenario(context).storage = 'low';
  await jest.advanceTimersByTimeAsync(1000);

  expect(String(await error)).toContain('[storage_full]');
  expect(await Promise.all(saves)).toHaveLength(3);
});

test('a burst pauses while the encoder is behind, then continues', async () => {
  let resumeEncoder;
  const { saves } = await startBurst((context) => {
    void context.saveQueue.enqueue(() => new Promise((resolve) => (resumeEncoder = resolve)));
  });
  await jest.advanceTimersByTimeAsync(5000);
  expect(saves).toHaveLength(MAX_QUEUED_STILL_COUNT - 1);

  resumeEncoder();
  await jest.advanceTimersByTimeAsync(5000);
  expect(await Promise.all(saves)).toHaveLength(30);
});

test('a frame that arrives after its timeout is disposed', async () => {
  const image = { dispose: jest.fn() };
  const { error } = await startBurst((_, session) => {
    session.captureFrame = () =>
      new Promise((resolve) => setTimeout(resolve, 5000, { type: 'frame', image }));
  });
  await jest.advanceTimersByTimeAsync(5000);

  expect(String(await error)).toContain('[timeout]');
  expect(image.dispose).toHaveBeenCalledTimes(1);
});
