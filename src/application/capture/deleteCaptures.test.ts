import { findCapture } from '@/data/captureRepository';
import { insertCaptureRows } from '@dev/sampleData/captureRows';
import {
  createTestContext,
  getScenario,
  listFilePaths,
  takePhoto,
  waitForLibrarySync,
} from '@tests/support/testContext';

import { deleteCaptures } from './deleteCaptures';

async function keepPhoto() {
  const context = await createTestContext({ library: 'granted' });
  const { id } = await takePhoto(context, { status: 'kept' });
  return { context, id, assets: context.services.photoLibrary.assets };
}

test.each([
  [false, 1],
  [true, 0],
])('includesLibrary %s leaves %i library copies', async (includesLibrary, assetCount) => {
  // The copy to the library is still in progress.
  const { context, id, assets } = await keepPhoto();
  expect(await deleteCaptures(context, [id], { includesLibrary })).toBe('deleted');
  expect(await findCapture(context.database, id)).toBeNull();
  expect(listFilePaths(context)).toEqual([]);
  expect(assets.size).toBe(assetCount);
});

test.each([
  ['denied', 'library_refused'],
  ['error', 'library_failed'],
])('the library outcome %s is reported as %s and deletes nothing', async (library, expected) => {
  const { context, id } = await keepPhoto();
  await waitForLibrarySync(context);
  getScenario(context).library = library;
  expect(await deleteCaptures(context, [id], { includesLibrary: true })).toBe(expected);
  expect(await findCapture(context.database, id)).not.toBeNull();
  expect(listFilePaths(context)).toHaveLength(2);
});

test('a paired clip is deleted in the same library call, although the files are missing', async () => {
  const context = await createTestContext();
  const deleteAssets = jest.spyOn(context.services.photoLibrary, 'deleteAssets');
  await insertCaptureRows(context, [
    { id: 'motion', libraryAssetId: 'still', libraryClipAssetId: 'clip' },
  ]);
  expect(await deleteCaptures(context, ['motion'], { includesLibrary: true })).toBe('deleted');
  expect(deleteAssets.mock.calls).toEqual([[['still', 'clip']]]);
});
