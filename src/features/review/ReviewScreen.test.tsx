import { screen } from 'expo-router/testing-library';

import { captureTable } from '@/data/captureRepository';
import { pressControl, renderApp } from '@tests/support/renderApp';
import { createTestContext, listFilePaths, takePhoto } from '@tests/support/testContext';

const listStatuses = async (context) =>
  (await captureTable.select(context.database, 'ORDER BY createdAt')).map((row) => row.status);

test('closing Review leaves the capture undecided and counts it on the thumbnail', async () => {
  const context = await createTestContext();
  await renderApp(context);
  await pressControl('Take photo');

  await pressControl('Close');

  expect(screen.getByRole('button', { name: 'Gallery, 1 to review' })).toBeOnTheScreen();
});

test('captures from an earlier launch are reviewed together from the Gallery', async () => {
  const context = await createTestContext();
  await takePhoto(context);
  await takePhoto(context);
  await renderApp(context, '/gallery');

  await pressControl('Review');
  await pressControl('Keep 2 selected');

  expect(await listStatuses(context)).toEqual(['kept', 'kept']);
});

test('keeping only some single shots asks before deleting the others', async () => {
  const context = await createTestContext();
  await takePhoto(context);
  await takePhoto(context);
  await renderApp(context, '/review');

  await pressControl('Keep item 1', 'checkbox');
  await pressControl('Keep 1 selected');
  expect(await listStatuses(context)).toEqual(['pending', 'pending']);
  await pressControl('Keep selected');

  expect(await listStatuses(context)).toEqual(['kept']);
});

test('a confirmed Discard deletes the files', async () => {
  const context = await createTestContext();
  await takePhoto(context);
  await renderApp(context, '/review');

  await pressControl('Discard');
  await pressControl('Discard');

  expect(listFilePaths(context)).toEqual([]);
});
