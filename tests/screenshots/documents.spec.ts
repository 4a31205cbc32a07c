import {
  captureScreen,
  changeScenario,
  expect,
  openApp,
  pressButton,
  test,
} from '../support/browser';

const getPageText = (page, pageNumber = 1) =>
  page.getByRole('textbox', { name: `Text on page ${pageNumber}` });

async function captureSheet(page, name) {
  await page.getByRole('dialog').waitFor();
  await captureScreen(page, name);
  await page.getByRole('button', { name: 'Dismiss' }).click({ position: { x: 10, y: 10 } });
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}

test('the Document tab and the corner screen', async ({ page }) => {
  await openApp(page, '/scanner?tab=document', { page: 'none', picker: 'oversized' });
  await page.getByText('Point at a page').waitFor();
  await captureScreen(page, 'document-scanner-searching');

  await pressButton(page, 'Scan page');
  await page.getByText('No page found').waitFor();
  await captureScreen(page, 'document-corners-no-page');
  await pressButton(page, 'Retake');

  await changeScenario(page, { page: 'success' });
  await page.getByRole('button', { name: 'Done (1)' }).waitFor();
  await page.getByText('Scanned. Next page').waitFor();
  await captureScreen(page, 'document-scanner-scanned');

  await pressButton(page, 'Adjust corners of page 1');
  const corner = page.getByRole('radio', { name: 'Bottom right corner' });
  await corner.waitFor();
  await captureScreen(page, 'document-corners');
  await corner.hover();
  await page.mouse.down();
  const { x, y } = await corner.boundingBox();
  await page.mouse.move(x + 18, y + 18, { steps: 4 });
  await captureScreen(page, 'document-corners-magnifier');
  await page.mouse.up();
  await pressButton(page, 'Close');
  await captureScreen(page, 'document-corners-discard');
  await pressButton(page, 'Discard');

  await pressButton(page, 'Import pictures');
  await page.getByText('The limit is 250 megapixels').waitFor();
  await captureScreen(page, 'document-scanner-import-refused');

  await changeScenario(page, { page: 'none' });
  await pressButton(page, 'Close');
  await pressButton(page, 'Scanner');
  await page.getByRole('radio', { name: 'Document' }).click();
  await page.getByText('Unfinished scan').waitFor();
  await captureScreen(page, 'document-scanner-unfinished');
});

test('Document Result and its sheets', async ({ page }) => {
  await openApp(page, '/document/inspection-report', { seed: 'documents' });
  await getPageText(page).waitFor();
  await captureScreen(page, 'document-result');

  for (const [label, name] of [
    ['Share PDF', 'pdf'],
    ['Copy text', 'scope'],
    ['Look', 'look'],
    ['More', 'more'],
    ['Rename Inspection report', 'rename'],
    ['Delete', 'delete'],
  ]) {
    await pressButton(page, label);
    await captureSheet(page, `document-result-${name}`);
  }
  for (const [label, name] of [
    [/^Script of the text/, 'script'],
    ['Move page', 'move'],
  ]) {
    await pressButton(page, 'More');
    await pressButton(page, label);
    await expect(page.getByRole('dialog')).toHaveCount(1);
    await captureSheet(page, `document-result-${name}`);
  }

  await getPageText(page).press('End');
  await getPageText(page).pressSequentially(' 12');
  await captureScreen(page, 'document-result-editing');
  await pressButton(page, 'Done');
  await pressButton(page, 'Rotate');
  await captureSheet(page, 'document-result-replace-edits');

  await page.getByRole('radio', { name: 'Page 1' }).click();
  await page.getByRole('img', { name: 'Scanned page' }).first().waitFor();
  await captureScreen(page, 'document-page');
  await pressButton(page, 'Close');

  await pressButton(page, 'Retake');
  await pressButton(page, 'Retake page');
  await page.getByText('Tap the shutter').waitFor();
  await captureScreen(page, 'document-scanner-retake');
});

test('recognition states', async ({ page }) => {
  await openApp(page, '/document/delivery-note', { seed: 'documents', ocr: 'error' });
  await pressButton(page, 'Rotate');
  await page.getByText('Couldn’t read the text').waitFor();
  await captureScreen(page, 'document-result-ocr-failed');

  await changeScenario(page, { ocr: 'empty' });
  await pressButton(page, 'Try again');
  await page.getByText('No text detected').waitFor();
  await captureScreen(page, 'document-result-no-text');

  await changeScenario(page, { ocr: 'long' });
  await pressButton(page, 'Rotate');
  await page.getByText('Text cut at 20,000 characters').waitFor();
  await captureScreen(page, 'document-result-truncated');

  await changeScenario(page, { ocr: 'timeout' });
  await pressButton(page, 'Rotate');
  await page.getByText('Reading the text…').waitFor();
  await captureScreen(page, 'document-result-reading');
  await pressButton(page, 'Share PDF');
  await pressButton(page, 'Share');
  await page.getByText('Creating the PDF').waitFor();
  await captureScreen(page, 'document-result-pdf-progress');
});

test('a document that no longer exists', async ({ page }) => {
  await openApp(page, '/document/unknown');
  await page.getByText('This document is gone').waitFor();
  await captureScreen(page, 'document-result-gone');
});
