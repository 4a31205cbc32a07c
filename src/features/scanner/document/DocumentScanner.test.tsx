import { screen } from 'expo-router/testing-library';

import { listPages } from '@/data/scanPageRepository';
import { advanceTime, pressControl, renderApp } from '@tests/support/renderApp';
import { createTestContext, getScenario } from '@tests/support/testContext';
import { addTestPage, expectOnlyPageFiles, SCAN_ID } from '@tests/support/testDocuments';

async function createScannerContext(outcomes = {}) {
  const context = await createTestContext(outcomes);
  context.services.environment.stillSize = { width: 48, height: 64 };
  return context;
}

/** React renders between the steps, as it does between camera frames. */
async function holdCameraStill() {
  for (let step = 0; step < 10; step++) await advanceTime(200);
}

test('a page is captured once, also across the corner screen and a tab switch', async () => {
  const context = await createScannerContext();
  await renderApp(context, '/scanner?tab=document');
  await holdCameraStill();
  await pressControl('Adjust corners of page 1');
  await pressControl('Move corner right');
  await pressControl('Save');
  await holdCameraStill();
  await pressControl('Code', 'radio');
  await pressControl('Document', 'radio');
  await holdCameraStill();
  expect(screen.getByText('Scanned. Next page')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Done (1)' })).toBeVisible();

  getScenario(context).sheet = 'defects';
  await holdCameraStill();
  expect(screen.getByRole('button', { name: 'Done (2)' })).toBeVisible();
});

test('a failed capture pauses automatic capture', async () => {
  await renderApp(await createScannerContext({ storage: 'low' }), '/scanner?tab=document');
  await holdCameraStill();
  expect(screen.getByText('Not enough storage')).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Auto capture' })).not.toBeChecked();
});

test('a scan from an earlier launch can be continued', async () => {
  const context = await createScannerContext();
  await addTestPage(context, 'defects');
  await renderApp(context, '/scanner?tab=document');
  await pressControl('Continue');
  await holdCameraStill();
  expect(await listPages(context.database, SCAN_ID)).toHaveLength(2);
});

test('a retake waits for the shutter, replaces the page and returns to the document', async () => {
  const context = await createScannerContext();
  const page = await addTestPage(context);
  await renderApp(context, `/document/${SCAN_ID}`);
  getScenario(context).sheet = 'defects';
  await pressControl('Retake');
  await holdCameraStill();
  expect(await listPages(context.database, SCAN_ID)).toEqual([page]);

  await pressControl('Scan page');
  await pressControl('Save');
  expect(screen.getByLabelText('Text on page 1')).toHaveDisplayValue(/^Open defects/);
  await expectOnlyPageFiles(context);
});
