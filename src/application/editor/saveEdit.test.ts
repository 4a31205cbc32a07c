import exifr from 'exifr';

import { captureTable, findCapture } from '@/data/captureRepository';
import { editTable } from '@/data/editRepository';
import { createGridPhoto } from '@/domain/editor/grid';
import { createRecipe } from '@/domain/editor/recipe';
import { getLocalTime } from '@/domain/time';
import {
  createTestContext,
  getScenario,
  listFilePaths,
  takePhoto,
} from '@tests/support/testContext';
import { createSolidJpeg } from '@tests/support/testImages';

import { removeCaptures } from '../capture/removeCaptures';
import { getActivePreset } from '../preferences';
import { saveEdit } from './saveEdit';
import { shareEdit } from './shareEdit';

const COORDINATES = { latitude: -0.5, longitude: 12.25 };
const FIX = { ...COORDINATES, accuracyMeters: 5, isMocked: false, timestampMs: 0 };

let context;
let source;

const createEdit = (changes = {}) => ({ ...createRecipe(source), brightness: 30, ...changes });
const createGrid = () => ({ template: 'grid', gridPhotos: [source, source].map(createGridPhoto) });
const readCoordinates = (bytes) => exifr.gps(Buffer.from(bytes));

function setSaveLocation(saveLocation) {
  context.preferences.setState(({ settings }) => ({ settings: { ...settings, saveLocation } }));
}

beforeEach(async () => {
  context = await createTestContext();
  source = await takePhoto(context, {
    bytes: createSolidJpeg('gray', { width: 120, height: 160 }),
    time: getLocalTime(Date.UTC(2020, 0, 1)),
    preset: { ...getActivePreset(context.preferences.getState()), customText: 'Site A' },
    savesLocation: true,
    location: Promise.resolve({ fix: FIX, placeName: null }),
  });
});

test('an edit of a pending capture is kept, and the source stays pending', async () => {
  const output = await saveEdit(context, createEdit());
  expect(await findCapture(context.database, output.id)).toMatchObject({
    status: 'kept',
    isEdit: true,
  });
  expect(await findCapture(context.database, source.id)).toEqual({ ...source, status: 'pending' });
});

test('an edit is dated when it is saved', async () => {
  const startMs = Date.now();
  const output = await saveEdit(context, createEdit());
  expect(Date.parse(output.createdAt)).toBeGreaterThanOrEqual(startMs);
});

test('the Edit row records the caption only for a postcard', async () => {
  await saveEdit(context, createEdit({ template: 'postcard', caption: "It's 工地" }));
  await saveEdit(context, createEdit({ template: 'stamp', caption: 'Hidden' }));
  const edits = await editTable.select(context.database, 'ORDER BY template');
  expect(edits.map((edit) => edit.caption)).toEqual(["It's 工地", null]);
});

test('an edit has the GPS tags of its source while Save location is on', async () => {
  setSaveLocation(true);
  const output = await saveEdit(context, createEdit());
  expect(output).toMatchObject(COORDINATES);
  expect(
    await readCoordinates(await context.services.fileStorage.readBytes(output.localUri)),
  ).toEqual(COORDINATES);
});

test.each([
  ['Save location is off', false, () => ({})],
  ['it is a grid', true, createGrid],
])('an edit has no location when %s', async (_, saveLocation, getChanges) => {
  setSaveLocation(saveLocation);
  const output = await saveEdit(context, createEdit(getChanges()));
  expect(output).toMatchObject({ latitude: null, longitude: null });
  expect(
    await readCoordinates(await context.services.fileStorage.readBytes(output.localUri)),
  ).toBeUndefined();
});

test('an edit that shows the whole source keeps its watermark text', async () => {
  const output = await saveEdit(context, createEdit({ template: 'stamp', quarterTurns: 1 }));
  expect(output.watermarkText.note).toBe('Site A');
});

test.each([
  ['a crop', () => ({ crop: { x: 0, y: 0, width: 1, height: 0.8 } })],
  ['straightening', () => ({ straightenDegrees: 5 })],
  ['a grid', createGrid],
])('an edit claims no watermark after %s', async (_, getChanges) => {
  const output = await saveEdit(context, createEdit(getChanges()));
  expect(output).toMatchObject({ watermarkText: null, watermarkPresetId: null });
});

test('the Edit row remains when its source is deleted', async () => {
  const output = await saveEdit(context, createEdit());
  await removeCaptures(context, [source.id]);
  expect(await editTable.select(context.database)).toMatchObject([{ outputCaptureId: output.id }]);
});

test('the Edit row is deleted with its output', async () => {
  const output = await saveEdit(context, createEdit());

  await removeCaptures(context, [output.id]);
  expect(await editTable.select(context.database)).toEqual([]);
});

test.each([
  ['missing_file', () => context.services.fileStorage.remove(source.localUri)],
  [
    'corrupt_image',
    () =>
      context.services.fileStorage.writeBytes(
        source.localUri,
        createSolidJpeg('red').slice(0, 700),
      ),
  ],
  ['storage_full', () => (getScenario(context).storage = 'low')],
  ['storage_full', () => (getScenario(context).storage = 'full')],
])('a save that fails with %s leaves no row and no file (%#)', async (code, causeFailure) => {
  await causeFailure();
  const pathsBefore = listFilePaths(context);

  await expect(saveEdit(context, createEdit())).rejects.toThrow(`[${code}]`);

  expect(await captureTable.select(context.database)).toHaveLength(1);
  expect(await editTable.select(context.database)).toEqual([]);
  expect(listFilePaths(context)).toEqual(pathsBefore);
});

test('sharing sends the edit without a location, and saves nothing', async () => {
  setSaveLocation(true);
  await shareEdit(context, createEdit());

  const [file] = context.services.sharing.sharedFiles;
  expect(file.mimeType).toBe('image/jpeg');
  expect(await readCoordinates(file.bytes)).toBeUndefined();
  expect(await captureTable.select(context.database)).toHaveLength(1);
});

test('a shared edit is removed with its source', async () => {
  await shareEdit(context, createEdit());
  await removeCaptures(context, [source.id]);

  expect(listFilePaths(context)).toEqual([]);
});

test('a source that is deleted while its edit waits to be saved leaves nothing', async () => {
  void context.saveQueue.enqueue(() => removeCaptures(context, [source.id]));

  await expect(saveEdit(context, createEdit())).rejects.toThrow('[missing_file]');

  expect(await captureTable.select(context.database)).toEqual([]);
  expect(listFilePaths(context)).toEqual([]);
});
