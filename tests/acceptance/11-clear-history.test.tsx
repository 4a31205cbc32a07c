import { screen } from 'expo-router/testing-library';

import { saveCodeScan } from '@/application/scans/saveCodeScan';

import { pressControl, renderApp } from '../support/renderApp';
import { createTestContext, listFilePaths } from '../support/testContext';
import { listScanTitles, saveTestDocument } from '../support/testScans';

test('Clear all, once confirmed, removes 5 scans with their files', async () => {
  const context = await createTestContext();
  for (const payload of ['A', 'B', 'C']) await saveCodeScan(context, { format: 'qr', payload });
  for (const id of ['lease', 'invoice']) await saveTestDocument(context, id);
  await renderApp(context, '/scans');

  await pressControl('Clear all');
  expect(await listScanTitles(context)).toHaveLength(5);
  await pressControl('Delete all');

  expect(await screen.findByText('No scans yet')).toBeOnTheScreen();
  expect(await listScanTitles(context)).toEqual([]);
  expect(listFilePaths(context)).toEqual([]);
});
