import { captureTable } from '@/data/captureRepository';
import { insertCaptureFiles } from '@dev/sampleData/captureRows';
import {
  createTestContext,
  getScenario,
  relaunchApp,
  takePhoto,
  waitForLibrarySync,
} from '@tests/support/testContext';
import { createSolidJpeg } from '@tests/support/testImages';

import { LIBRARY_TIMEOUT_MS } from './addToLibrary';
import { requestLibraryAccess, syncPhotoLibrary } from './syncPhotoLibrary';

const bytes = createSolidJpeg('gray', { width: 24, height: 32 });

async function keepPhotos(context, photoCount) {
  for (let index = 0; index < photoCount; index++)
    await takePhoto(context, { bytes, status: 'kept' });
  await waitForLibrarySync(context);
}

const countAssets = (context) => context.services.photoLibrary.assets.size;

test('60 kept captures are each copied once, after one prompt', async () => {
  const context = await createTestContext({ library: 'prompt' });
  const request = jest.spyOn(context.services.photoLibrary.permission, 'request');

  await keepPhotos(context, 60);

  expect(countAssets(context)).toBe(60);
  expect(request).toHaveBeenCalledTimes(1);
});

test.each([
  ['photo', 'Jotlens_20270111_094107.jpg'],
  ['burst_frame', 'Jotlens_20270111_094107_250.jpg'],
])('a %s reaches the library unchanged, as %s', async (kind, expected) => {
  const context = await createTestContext({ library: 'granted' });
  const time = { createdAt: '2027-01-11T08:41:07.250Z', utcOffsetMinutes: 60 };
  await insertCaptureFiles(context, bytes, [{ kind, libraryStatus: 'queued', ...time }]);

  await syncPhotoLibrary(context, { mayPrompt: false });

  const [asset] = context.services.photoLibrary.assets.values();
  expect(asset.path.split('/').at(-1)).toBe(expected);
  expect(asset.bytes).toEqual(bytes);
});

test('with access denied, captures stay in the app and the problem is reported', async () => {
  const context = await createTestContext({ library: 'denied' });

  await keepPhotos(context, 1);

  expect(await captureTable.select(context.database)).toMatchObject([
    { status: 'kept', libraryAssetId: null },
  ]);
  expect(context.libraryProblem.getState()).toBe('no_access');
});

test('access granted later copies the earlier captures, once', async () => {
  const context = await createTestContext({ library: 'denied' });
  await keepPhotos(context, 3);
  getScenario(context).library = 'granted';

  await Promise.all([
    syncPhotoLibrary(context, { mayPrompt: false }),
    requestLibraryAccess(context),
  ]);
  await relaunchApp(context);

  expect(countAssets(context)).toBe(3);
});

test('the banner action opens the system settings once access is blocked', async () => {
  const context = await createTestContext({ library: 'blocked' });

  await requestLibraryAccess(context);

  expect(context.services.system.state.openedSettingsCount).toBe(1);
});

test('a failed copy is repeated at the next launch', async () => {
  const context = await createTestContext({ library: 'error' });
  await keepPhotos(context, 1);
  expect(context.libraryProblem.getState()).toBe('copy_failed');
  getScenario(context).library = 'granted';

  await relaunchApp(context);

  expect(countAssets(context)).toBe(1);
});

test('a copy that a process end interrupted is not repeated', async () => {
  const context = await createTestContext({ library: 'granted' });
  const { photoLibrary } = context.services;
  const { addAsset } = photoLibrary;
  await new Promise((resolve) => {
    photoLibrary.addAsset = (uri) => addAsset(uri).then(() => new Promise(resolve));
    void keepPhotos(context, 1);
  });
  photoLibrary.addAsset = addAsset;

  const { database } = await relaunchApp(context);

  expect(countAssets(context)).toBe(1);
  expect(await captureTable.select(database)).toMatchObject([{ libraryStatus: 'unconfirmed' }]);
});

test('a copy that never settles frees the queue and is not repeated', async () => {
  const context = await createTestContext({ library: 'granted' });
  context.services.photoLibrary.addAsset = () => new Promise(() => undefined);
  jest.useFakeTimers();

  await Promise.all([keepPhotos(context, 1), jest.advanceTimersByTimeAsync(LIBRARY_TIMEOUT_MS)]);
  jest.useRealTimers();

  expect(await captureTable.select(context.database)).toMatchObject([
    { libraryStatus: 'unconfirmed' },
  ]);
});
