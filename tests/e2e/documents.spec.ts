import { changeScenario, expect, openApp, pressButton, test } from '../support/browser';
import { readPdf } from '../support/readPdf';

const HEADINGS = [
  'Tenancy agreement',
  '2. Payments',
  '3. Repairs',
  '4. House rules',
  '5. Notice',
  '6. Signatures',
];

async function readSharedFiles(page) {
  const files = await page.evaluate(() =>
    window.jotlensServices.sharing.sharedFiles.map(({ name, bytes }) => ({
      name,
      bytes: [...bytes],
    })),
  );
  return files.map(({ name, bytes }) => ({ name, bytes: Uint8Array.from(bytes) }));
}

test('a six-page contract is shared as one PDF, then a Wi-Fi code is scanned', async ({ page }) => {
  await openApp(page, '/scans', { sheet: 'contract1' });
  await page.evaluate(() => {
    // The preview renders pages on the CPU, so small photos keep this test quick.
    window.jotlensServices.environment.stillSize = { width: 450, height: 600 };
  });
  await pressButton(page, 'Open Scanner');
  await page.getByRole('radio', { name: 'Document' }).click();

  // Automatic capture takes each page without a tap.
  for (let pageNumber = 1; pageNumber <= HEADINGS.length; pageNumber++) {
    await changeScenario(page, { sheet: `contract${pageNumber}` });
    await expect(page.getByRole('button', { name: `Done (${pageNumber})` })).toBeVisible();
    await page.waitForFunction(
      (count) => window.jotlensServices.textRecognizer.state.recognitionCount === count,
      pageNumber,
    );
  }
  await expect(page.getByText('Scanned. Next page')).toBeVisible();
  await pressButton(page, 'Done (6)');

  await page.getByRole('radio', { name: 'Page 2' }).click();
  await expect(page.getByRole('textbox')).toHaveValue(/Rent 900\s+Deposit 1800/);
  await pressButton(page, 'Share PDF');
  await pressButton(page, 'Share');
  await expect.poll(async () => (await readSharedFiles(page)).length).toBe(1);
  const [file] = await readSharedFiles(page);
  expect(file.name).toBe('Tenancy agreement.pdf');
  expect(readPdf(file.bytes).pages.map(({ text }) => text.split('\n')[0])).toEqual(HEADINGS);

  await pressButton(page, 'Back');
  await changeScenario(page, { code: 'wifi' });
  await pressButton(page, 'Scan');
  await pressButton(page, 'Copy password');
  await pressButton(page, 'Back');
  await pressButton(page, 'Close');

  const contractRow = page.getByRole('button', { name: /^Tenancy agreement/ });
  const networkRow = page.getByRole('button', { name: /^Site office guest network/ });
  await expect(contractRow).toContainText('6 pages');
  await expect(networkRow).toBeVisible();
  await page.getByRole('searchbox').fill('bicycles');
  await expect(networkRow).toBeHidden();
  await expect(contractRow).toBeVisible();
});
