import { createStampFields, insertCaptureRows } from '@dev/sampleData/captureRows';
import { createTestContext } from '@tests/support/testContext';

import {
  countGalleryItems,
  listGalleryIds,
  listGalleryItems,
  parseGalleryFilter,
  summarizeSelection,
} from './galleryRepository';

async function createDatabaseWithRows(rows) {
  const context = await createTestContext();
  await insertCaptureRows(context, rows);
  return context.database;
}

const MIXED_ROWS = [
  { id: 'stamped', ...createStampFields('Site A'), latitude: 0, longitude: 0 },
  { id: 'videos', kind: 'video', libraryAssetId: 'asset' },
  { id: 'bursts', kind: 'burst_frame' },
  { id: 'edits', isEdit: true },
  { id: 'motion', kind: 'motion' },
  { id: 'night', mode: 'night' },
  { id: 'portrait', mode: 'portrait' },
  { id: 'pending', status: 'pending', mode: 'night' },
  { id: 'saving', status: 'saving', mode: 'night' },
];

test.each(['stamped', 'videos', 'bursts', 'edits', 'motion', 'night', 'portrait'])(
  'the filter %s lists only its kept captures',
  async (filter) => {
    expect(await listGalleryIds(await createDatabaseWithRows(MIXED_ROWS), filter)).toEqual([
      filter,
    ]);
  },
);

test('the counts leave out a save in progress', async () => {
  const counts = await countGalleryItems(await createDatabaseWithRows(MIXED_ROWS));
  expect(counts).toEqual({ keptCount: 7, pendingCount: 1 });
});

test('a day stays contiguous after a flight across the date line', async () => {
  const database = await createDatabaseWithRows([
    { id: 'tokyo-evening', createdAt: '2027-01-10T13:00:00.000Z', utcOffsetMinutes: 540 },
    { id: 'tokyo-night', createdAt: '2027-01-10T15:30:00.000Z', utcOffsetMinutes: 540 },
    { id: 'honolulu', createdAt: '2027-01-11T01:00:00.000Z', utcOffsetMinutes: -600 },
  ]);
  expect(await listGalleryItems(database, 'all', 10)).toMatchObject([
    { id: 'tokyo-night', dayKey: '2027-01-11' },
    { id: 'honolulu', dayKey: '2027-01-10' },
    { id: 'tokyo-evening', dayKey: '2027-01-10' },
  ]);
  expect(await listGalleryIds(database, 'all', '2027-01-10')).toEqual([
    'honolulu',
    'tokyo-evening',
  ]);
});

test('a summary counts videos, locations and library copies', async () => {
  const database = await createDatabaseWithRows(MIXED_ROWS);
  expect(await summarizeSelection(database, ['stamped', 'videos', 'night', 'unknown'])).toEqual({
    itemCount: 3,
    videoCount: 1,
    byteCount: 3000,
    locatedCount: 1,
    libraryCount: 1,
  });
});

test.each([undefined, 'constructor', '1 OR 1'])('the route parameter %j means all', (value) => {
  expect(parseGalleryFilter(value)).toBe('all');
});
