import { captureTable } from '@/data/captureRepository';
import { getCapturePaths } from '@/domain/capture';
import { getUserMessage } from '@/domain/errors';
import { trackSkiaObjects } from '@dev/node/trackSkiaObjects';
import {
  createTestContext,
  getScenario,
  listFilePaths,
  relaunchApp,
  takePhoto,
  waitForLibrarySync,
} from '@tests/support/testContext';
import { createSolidJpeg } from '@tests/support/testImages';

import { updateSettings } from '../preferences';
import { MAX_QUEUED_STILL_COUNT, requireCaptureCapacity } from './saveStill';

const getFailureMessage = (promise) => promise.catch((error) => getUserMessage(error, 'unknown'));

test('a saved photo is pending and has exactly its image and thumbnail', async () => {
  const context = await createTestContext();

  const capture = await takePhoto(context);

  expect(await captureTable.select(context.database)).toEqual([{ ...capture, status: 'pending' }]);
  expect(listFilePaths(context)).toEqual(getCapturePaths(capture));
});

test('with preview off, a photo is kept and copied to the library', async () => {
  const context = await createTestContext();
  await updateSettings(context, { previewBeforeSave: false });

  await takePhoto(context);
  await waitForLibrarySync(context);

  expect(await captureTable.select(context.database)).toMatchObject([
    { status: 'kept', libraryAssetId: 'asset-1' },
  ]);
});

test('stored paths are relative, so they survive a change of the app directory', async () => {
  const capture = await takePhoto(await createTestContext());

  expect(capture.localUri).toBe(`captures/${capture.id}.jpg`);
});

test('a capture is refused below 200 MB', async () => {
  const context = await createTestContext({ storage: 'low' });

  expect(await getFailureMessage(requireCaptureCapacity(context))).toBe('Not enough storage');
});

test('a capture is refused while the save queue is full', async () => {
  const context = await createTestContext();
  for (let index = 0; index < MAX_QUEUED_STILL_COUNT; index++) {
    void context.saveQueue.enqueue(() => new Promise(() => undefined));
  }

  await expect(requireCaptureCapacity(context)).rejects.toThrow('queue_full');
});

test('a disk that fills during a write leaves only the earlier capture', async () => {
  const context = await createTestContext();
  const earlier = await takePhoto(context);
  getScenario(context).storage = 'full';

  expect(await getFailureMessage(takePhoto(context))).toBe('Not enough storage');
  expect(await captureTable.select(context.database)).toEqual([earlier]);
  expect(listFilePaths(context)).toEqual(getCapturePaths(earlier));
});

test('a truncated image is refused and leaves nothing', async () => {
  const context = await createTestContext();
  const bytes = createSolidJpeg('gray').slice(0, 1500);

  expect(await getFailureMessage(takePhoto(context, { bytes }))).toMatch('damaged');
  expect(await captureTable.select(context.database)).toEqual([]);
  expect(listFilePaths(context)).toEqual([]);
});

describe('a process end during a save', () => {
  /** Starts a save that never continues after the rename of a file in `directory`. */
  async function interruptSaveAfter(context, directory) {
    const { fileStorage } = context.services;
    const { move } = fileStorage;
    await new Promise((resolve) => {
      fileStorage.move = async (sourcePath, destinationPath) => {
        await move(sourcePath, destinationPath);
        if (destinationPath.startsWith(directory)) await new Promise(resolve);
      };
      void takePhoto(context);
    });
    fileStorage.move = move;
  }

  test('after the image is written, sends the capture to Review', async () => {
    const context = await createTestContext();
    await interruptSaveAfter(context, 'captures');

    const { database } = await relaunchApp(context);

    expect(await captureTable.select(database)).toMatchObject([{ status: 'pending' }]);
  });

  test('before the image is written, leaves no row or file', async () => {
    const context = await createTestContext();
    await interruptSaveAfter(context, 'thumbnails');

    const { database } = await relaunchApp(context);

    expect(await captureTable.select(database)).toEqual([]);
    expect(listFilePaths(context)).toEqual([]);
  });
});

test('a save disposes every Skia object', async () => {
  const context = await createTestContext();
  const tracker = trackSkiaObjects();

  await takePhoto(context);
  tracker.stop();

  expect(tracker.getPeakPixelByteCount()).toBeGreaterThan(0);
  expect(tracker.listLiveObjects()).toEqual([]);
});
