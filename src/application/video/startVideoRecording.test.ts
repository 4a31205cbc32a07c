import { captureTable } from '@/data/captureRepository';
import { getCapturePaths } from '@/domain/capture';
import { createFakeCameraSession } from '@dev/fakes/fakeCameraSession';
import { decodeFakeVideo } from '@dev/fakes/fakeVideo';
import {
  createTestContext,
  getScenario,
  listFilePaths,
  relaunchApp,
} from '@tests/support/testContext';
import { createFix, SHUTTER_TIME } from '@tests/support/watermarkFixtures';

import { createCaptureContext } from '../capture/captureContext';
import { retryFailedRecordings } from './exportRecording';
import { startVideoRecording } from './startVideoRecording';

const VIDEO_VIEW = {
  configuration: { type: 'video', resolution: '1080p', hasAudio: true },
  position: 'back',
};

async function recordForTwoSeconds(outcomes = {}, overrides = {}) {
  const context = await createTestContext(outcomes);
  const session = createFakeCameraSession(context.services.environment, VIDEO_VIEW);
  const startRecording = jest.spyOn(session, 'startRecording');
  const captureContext = { ...createCaptureContext(context, 'video'), ...overrides };
  const recording = await startVideoRecording(context, session, captureContext);
  await jest.advanceTimersByTimeAsync(2000);
  return { context, recording, nativeRecording: await startRecording.mock.results[0].value };
}

async function recordWithFailedExport(overrides = {}) {
  const { context, recording } = await recordForTwoSeconds({ video: 'error' }, overrides);
  await Promise.allSettled([recording.saved, recording.stop()]);
  getScenario(context).video = 'success';
  return context;
}

const readVideo = async (context, capture) =>
  decodeFakeVideo(await context.services.fileStorage.readBytes(capture.localUri));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('the saved video has the watermark and the audio', async () => {
  const { context, recording } = await recordForTwoSeconds();

  await recording.stop();

  const video = await readVideo(context, await recording.saved);
  expect(video).toMatchObject({
    hasOverlay: true,
    hasAudio: true,
    durationMs: 2000,
    location: null,
  });
});

test('the unstamped recording is deleted after the export', async () => {
  const { context, recording } = await recordForTwoSeconds();

  await recording.stop();

  const capture = await recording.saved;
  expect(listFilePaths(context)).toEqual(getCapturePaths(capture));
});

test('a recording that the system ends, as for a call, is kept', async () => {
  const { recording, nativeRecording } = await recordForTwoSeconds();

  await nativeRecording.stop();

  expect(await recording.saved).toMatchObject({ kind: 'video', durationMs: 2000 });
});

test('low storage stops the recording and keeps the clip', async () => {
  const { context, recording } = await recordForTwoSeconds();

  getScenario(context).storage = 'low';
  await jest.advanceTimersByTimeAsync(1000);

  expect(await recording.saved).toMatchObject({ durationMs: 3000 });
});

test('a failed export publishes nothing and retains the clip', async () => {
  const context = await recordWithFailedExport();

  expect(await captureTable.select(context.database)).toEqual([]);
  expect(listFilePaths(context)).toEqual([expect.stringMatching(/^recordings\//)]);
});

test('an export that never settles times out and can be retried', async () => {
  const { context, recording } = await recordForTwoSeconds({ video: 'timeout' });

  await Promise.allSettled([
    recording.saved,
    recording.stop(),
    jest.advanceTimersByTimeAsync(40_000),
  ]);

  expect(context.failedRecordingIds.getState()).toHaveLength(1);
});

test('a retry includes an export that fails after the retry was requested', async () => {
  const { context, recording } = await recordForTwoSeconds();
  jest
    .spyOn(context.services.videoExporter, 'exportVideo')
    .mockImplementationOnce(() => new Promise((_, reject) => setTimeout(reject, 500)));
  void Promise.allSettled([recording.saved, recording.stop()]);
  await jest.advanceTimersByTimeAsync(0);

  await Promise.all([retryFailedRecordings(context), jest.advanceTimersByTimeAsync(500)]);

  expect(await captureTable.select(context.database)).toMatchObject([{ kind: 'video' }]);
  expect(context.failedRecordingIds.getState()).toEqual([]);
});

test('the file has the dated name that the library shows', async () => {
  const { recording } = await recordForTwoSeconds({}, { time: SHUTTER_TIME });

  const [{ localUri }] = await Promise.all([recording.saved, recording.stop()]);

  expect(localUri).toMatch(/\/Jotlens_20270111_094105_[0-9a-f]{8}\.mp4$/);
});

test('two retries at once store the video once', async () => {
  const context = await recordWithFailedExport();

  await Promise.all([retryFailedRecordings(context), retryFailedRecordings(context)]);

  expect(await captureTable.select(context.database)).toMatchObject([{ kind: 'video' }]);
});

test('the next launch exports the clip with its original stamp and location', async () => {
  const location = Promise.resolve({
    fix: createFix({ latitude: 1, longitude: 2 }),
    placeName: null,
  });
  const context = await recordWithFailedExport({ location, savesLocation: true });

  const [capture] = await captureTable.select((await relaunchApp(context)).database);

  expect(await readVideo(context, capture)).toMatchObject({
    hasOverlay: true,
    location: { latitude: 1, longitude: 2 },
  });
});

test('a recorder that fails to start leaves nothing', async () => {
  const context = await createTestContext({ camera: 'error' });
  const session = createFakeCameraSession(context.services.environment, VIDEO_VIEW);

  await expect(
    startVideoRecording(context, session, createCaptureContext(context, 'video')),
  ).rejects.toThrow();

  expect(await context.database.select('SELECT id FROM recordings')).toEqual([]);
});
