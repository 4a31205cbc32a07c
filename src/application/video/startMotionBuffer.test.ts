import exifr from 'exifr';

import { captureTable } from '@/data/captureRepository';
import { getCapturePaths } from '@/domain/capture';
import { createFakeCameraSession } from '@dev/fakes/fakeCameraSession';
import { decodeFakeVideo } from '@dev/fakes/fakeVideo';
import { createTestContext, listFilePaths, waitForLibrarySync } from '@tests/support/testContext';
import { createSolidJpeg } from '@tests/support/testImages';

import { createCaptureContext } from '../capture/captureContext';
import { removeCaptures } from '../capture/removeCaptures';
import { startMotionBuffer } from './startMotionBuffer';

const still = { type: 'jpeg', bytes: createSolidJpeg('gray'), needsMirroring: false };

async function openCameraForMs(durationMs, outcomes = {}) {
  const context = await createTestContext(outcomes);
  const view = { configuration: { type: 'motion' }, position: 'back' };
  const buffer = startMotionBuffer(
    context,
    createFakeCameraSession(context.services.environment, view),
  );
  await jest.advanceTimersByTimeAsync(durationMs);
  const pressShutter = () =>
    buffer.saveMotionPhoto(still, { ...createCaptureContext(context, 'photo'), status: 'kept' });
  const takeMotionPhoto = async () => {
    const [capture] = await Promise.all([pressShutter(), jest.advanceTimersByTimeAsync(2000)]);
    await waitForLibrarySync(context);
    return capture;
  };
  return { context, buffer, pressShutter, takeMotionPhoto };
}

const listAssets = (context) => [...context.services.photoLibrary.assets.values()];

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  ['inside a segment', 4000, 3000],
  ['just before a segment boundary', 7900, 3000],
  ['just after a segment boundary', 8200, 3000],
  ['just after the camera opens', 200, 1700],
])('a shutter %s gets a stamped, silent clip', async (_, openMs, durationMs) => {
  const { context, takeMotionPhoto } = await openCameraForMs(openMs);

  const { clipUri } = await takeMotionPhoto();

  const clip = decodeFakeVideo(await context.services.fileStorage.readBytes(clipUri));
  expect(clip).toMatchObject({ durationMs, hasOverlay: true, hasAudio: false });
});

test('two quick shutters both reach the library with their clips', async () => {
  const { context, pressShutter, takeMotionPhoto } = await openCameraForMs(4000);
  void pressShutter();
  await jest.advanceTimersByTimeAsync(600);

  await takeMotionPhoto();

  expect(listAssets(context).map(({ path }) => path.slice(-7))).toEqual(['.MP.jpg', '.MP.jpg']);
});

test('an idle buffer holds at most two segments', async () => {
  const { context } = await openCameraForMs(100_000);

  expect(listFilePaths(context)).toHaveLength(2);
});

test('stopping removes every segment', async () => {
  const { context, buffer, takeMotionPhoto } = await openCameraForMs(10_000);
  const capture = await takeMotionPhoto();

  await buffer.stop();

  expect(listFilePaths(context)).toEqual(getCapturePaths(capture).sort());
});

test('leaving the camera right after the shutter keeps the moments before it', async () => {
  const { buffer, pressShutter } = await openCameraForMs(4000);

  const [capture] = await Promise.all([pressShutter(), buffer.stop()]);

  expect(capture).toMatchObject({ kind: 'motion', durationMs: 1500 });
});

test('if the clip fails, the still is kept and copied', async () => {
  const { context, takeMotionPhoto } = await openCameraForMs(4000, { video: 'error' });

  await takeMotionPhoto();

  expect(await captureTable.select(context.database)).toMatchObject([
    { kind: 'photo', clipUri: null, libraryStatus: 'copied' },
  ]);
});

test('deleting the still before its clip is ready leaves no file', async () => {
  const { context, buffer, pressShutter } = await openCameraForMs(4000);
  const save = pressShutter();
  await jest.advanceTimersByTimeAsync(500);

  await removeCaptures(context, [(await captureTable.select(context.database))[0].id]);
  await Promise.all([save, buffer.stop()]);

  expect(listFilePaths(context)).toEqual([]);
});

test('the Motion Photo file ends with the clip, whose length its XMP states', async () => {
  const { context, takeMotionPhoto } = await openCameraForMs(4000);
  const clip = await context.services.fileStorage.readBytes((await takeMotionPhoto()).clipUri);

  const [{ bytes }] = listAssets(context);

  const tags = await exifr.parse(Buffer.from(bytes), { xmp: true });
  expect(tags).toMatchObject({
    MotionPhoto: 1,
    Directory: [{}, { Item: { Length: clip.length } }],
  });
  expect(bytes.slice(-clip.length)).toEqual(clip);
});

test('a library without Motion Photo gets the still and its paired clip', async () => {
  const { context, takeMotionPhoto } = await openCameraForMs(4000);
  context.services.photoLibrary.supportsMotionPhoto = false;

  const { localUri, clipUri } = await takeMotionPhoto();

  const { files } = context.services.fileStorage;
  const [still, clip] = listAssets(context);
  expect([still.bytes, clip.bytes]).toEqual([files.get(localUri), files.get(clipUri)]);
  expect(clip.path.split('/').at(-1)).toBe(still.path.split('/').at(-1).replace('.jpg', '.mp4'));
});
