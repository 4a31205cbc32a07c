import { screen } from 'expo-router/testing-library';

import { createStampFields, insertCaptureFiles } from '@dev/sampleData/captureRows';
import { readCsv, readZip } from '@tests/support/readZip';
import { advanceTime, confirmDeletion, pressControl, renderApp } from '@tests/support/renderApp';
import { createTestContext, getScenario, listFilePaths } from '@tests/support/testContext';
import { createSolidJpeg } from '@tests/support/testImages';

const PHOTO = createSolidJpeg('gray', { width: 30, height: 40 });

const createRow = (minute, fields = {}) => ({
  createdAt: new Date(Date.UTC(2020, 0, 6, 8, minute)).toISOString(),
  utcOffsetMinutes: 0,
  libraryAssetId: `asset-${minute}`,
  ...fields,
});

async function openGallery(rows) {
  const context = await createTestContext({ library: 'granted' });
  await insertCaptureFiles(context, PHOTO, rows);
  await renderApp(context, '/gallery');
  return context;
}

test('a day of more than one page is sent in four taps', async () => {
  const dayRows = Array.from({ length: 70 }, (_, minute) => createRow(minute));
  const context = await openGallery([...dayRows, createRow(-24 * 60)]);
  expect(screen.getByText('71 items, all on this phone')).toBeOnTheScreen();

  for (const name of ['Select', 'Select all, Mon 6 Jan 2020', 'Share', /^ZIP/]) {
    await pressControl(name);
  }
  await advanceTime(1000);

  const files = readZip(context.services.sharing.sharedFiles[0].bytes);
  expect(files.size).toBe(71);
  expect(readCsv(files.get('Check-ins.csv'))).toHaveLength(71);
});

test('a cancelled export says so and shares nothing', async () => {
  const context = await openGallery([createRow(0), createRow(1), createRow(2)]);
  const pathsBefore = listFilePaths(context);
  for (const name of ['Select', /^Select all/, 'Share', /^Check-in report/, 'Cancel']) {
    await pressControl(name);
  }
  await advanceTime(100);
  expect(screen.getByText('Cancelled. Nothing was shared.')).toBeOnTheScreen();
  expect(context.services.sharing.sharedFiles).toEqual([]);
  expect(listFilePaths(context)).toEqual(pathsBefore);
});

test('the viewer keeps the filter, moves on after a deletion and closes after the last', async () => {
  const stamp = createStampFields('Site A');
  const context = await openGallery([createRow(0, stamp), createRow(1), createRow(2, stamp)]);
  await pressControl('Stamped', 'radio');
  await pressControl(/08:02, Stamped$/);
  await pressControl('Delete');
  await confirmDeletion();
  expect(screen.getByRole('heading', { name: 'Mon 6 Jan 2020, 08:00' })).toBeOnTheScreen();

  getScenario(context).library = 'denied';
  await pressControl('Delete');
  await pressControl('Also remove from photo library', 'switch');
  await confirmDeletion();
  expect(screen.getByText(/^Nothing deleted/)).toBeOnTheScreen();

  await pressControl('Also remove from photo library', 'switch');
  await confirmDeletion();
  expect(screen).toHavePathname('/gallery');
  expect(screen.getByText('1 item, all on this phone')).toBeOnTheScreen();
});
