import { insertCaptureFiles, insertCaptureRows } from '@dev/sampleData/captureRows';
import { createTestContext, listFilePaths } from '@tests/support/testContext';
import { createSolidJpeg } from '@tests/support/testImages';

import { updateSettings } from '../preferences';
import { copyToLibrary } from './copyToLibrary';

async function createUnconfirmedCapture(scenario) {
  const context = await createTestContext(scenario);
  const rows = [{ libraryStatus: 'unconfirmed' }];
  const [id] = await insertCaptureFiles(context, createSolidJpeg('gray'), rows);
  return { context, id, assets: context.services.photoLibrary.assets };
}

test.each([
  ['prompt', 'copied', 1],
  ['denied', 'no_access', 0],
  ['error', 'copy_failed', 0],
])('the library outcome %s gives %s', async (library, expected, assetCount) => {
  const { context, id, assets } = await createUnconfirmedCapture({ library });
  expect(await copyToLibrary(context, id)).toBe(expected);
  expect(assets.size).toBe(assetCount);
});

test.each([
  ['success', /\.heic$/],
  ['error', /\.jpg$/],
  ['unsupported', /\.jpg$/],
])('with HEIC chosen and the encoder outcome %s, the library gets %s', async (heic, expected) => {
  const { context, id, assets } = await createUnconfirmedCapture({ heic });
  await updateSettings(context, { photoFormat: 'heic' });
  await copyToLibrary(context, id);
  expect([...assets.values()][0].path).toMatch(expected);
  expect(listFilePaths(context)).toHaveLength(2);
});

test('a missing file is named as the cause', async () => {
  const context = await createTestContext();
  const [{ id }] = await insertCaptureRows(context, [{ libraryStatus: 'unconfirmed' }]);
  await expect(copyToLibrary(context, id)).rejects.toThrow('[missing_file]');
});
