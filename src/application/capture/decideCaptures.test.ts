import exifr from 'exifr';

import { captureTable } from '@/data/captureRepository';
import { getCapturePaths } from '@/domain/capture';
import {
  createTestContext,
  listFilePaths,
  takePhoto,
  waitForLibrarySync,
} from '@tests/support/testContext';
import { SHUTTER_TIME } from '@tests/support/watermarkFixtures';

import { decideCaptures } from './decideCaptures';

test('discarded captures lose their rows and files', async () => {
  const context = await createTestContext();
  const [kept, discarded] = [await takePhoto(context), await takePhoto(context)];

  await decideCaptures(context, { keptIds: [kept.id], discardedIds: [discarded.id] });

  expect(await captureTable.select(context.database)).toMatchObject([
    { id: kept.id, status: 'kept' },
  ]);
  expect(listFilePaths(context)).toEqual(getCapturePaths(kept));
});

test('Keep twice in quick succession makes one row and one library copy', async () => {
  const context = await createTestContext();
  const decision = { keptIds: [(await takePhoto(context)).id], discardedIds: [] };

  await Promise.all([decideCaptures(context, decision), decideCaptures(context, decision)]);
  await waitForLibrarySync(context);

  expect(await captureTable.select(context.database)).toHaveLength(1);
  expect(context.services.photoLibrary.assets.size).toBe(1);
});

test('a late Discard does not delete a kept capture', async () => {
  const context = await createTestContext();
  const { id } = await takePhoto(context);
  await decideCaptures(context, { keptIds: [id], discardedIds: [] });

  await decideCaptures(context, { keptIds: [], discardedIds: [id] });

  expect(await captureTable.select(context.database)).toHaveLength(1);
});

test('Keep at a later time, in another zone, leaves the shutter time in stamp, EXIF and row', async () => {
  const context = await createTestContext();
  const { id } = await takePhoto(context, { time: { ...SHUTTER_TIME, utcOffsetMinutes: 345 } });

  await decideCaptures(context, { keptIds: [id], discardedIds: [] });
  await waitForLibrarySync(context);

  const [{ bytes }] = context.services.photoLibrary.assets.values();
  expect(await exifr.parse(Buffer.from(bytes), { reviveValues: false })).toMatchObject({
    DateTimeOriginal: '2027:01:11 14:26:05',
    OffsetTimeOriginal: '+05:45',
  });
  expect(await captureTable.select(context.database)).toMatchObject([
    {
      createdAt: '2027-01-11T08:41:05.000Z',
      utcOffsetMinutes: 345,
      watermarkText: { time: 'Mon 11 Jan 2027, 14:26' },
    },
  ]);
});
