import {
  dragFingers,
  expect,
  openApp,
  pressButton,
  test,
  waitForSharedFiles,
} from '../support/browser';
import { readPdf } from '../support/readPdf';

const swipeLeft = (page) => dragFingers(page, [340, 40]);

test('the stamped photos are sent as a searchable report', async ({ page }) => {
  await openApp(page, '/gallery', { seed: 'captures' });
  await page.getByRole('radio', { name: 'Stamped' }).click();
  await pressButton(page, 'Select');
  await page
    .getByRole('button', { name: /^Select all/ })
    .first()
    .click();
  await pressButton(page, 'Share');
  await pressButton(page, /^Check-in report/);

  const [report] = await waitForSharedFiles(page);
  expect(readPdf(report.bytes).pages[0].text).toContain('Site A · north facade');
});

test('the viewer zooms, swipes and deletes', async ({ page }) => {
  await openApp(page, '/gallery', { seed: 'captures' });
  await page
    .getByRole('button', { name: /^Photo, / })
    .first()
    .click();
  const photo = page.getByRole('img', { name: 'Photo', exact: true }).last();
  const getPhotoWidth = async () => (await photo.boundingBox())?.width;
  const previousButton = page.getByRole('button', { name: 'Previous item' });
  await expect.poll(getPhotoWidth).toBeCloseTo(390, 0);

  await page.mouse.dblclick(195, 400, { delay: 30 });
  await expect.poll(getPhotoWidth).toBeCloseTo(390 * 4, 0);
  await swipeLeft(page);
  await expect(previousButton).toBeDisabled();

  await page.mouse.dblclick(195, 400, { delay: 30 });
  await expect.poll(getPhotoWidth).toBeCloseTo(390, 0);
  await swipeLeft(page);
  await expect(previousButton).toBeEnabled();

  await dragFingers(page, [150, 60], [240, 330]);
  await expect.poll(getPhotoWidth).toBeGreaterThan(600);

  await pressButton(page, 'Delete');
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(page.getByText('1 photo deleted')).toBeVisible();
  await pressButton(page, 'Back');
  await expect(page.getByText('11 items, all on this phone')).toBeVisible();
});

test('scrolling loads every page', async ({ page }) => {
  await openApp(page, '/gallery', { seed: 'manyCaptures' });
  await page.mouse.move(195, 400);
  const oldestTile = page.getByRole('button', { name: 'Photo, Wed 1 Jan 2020, 00:00' });
  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    await expect(oldestTile).toBeInViewport({ timeout: 500 });
  }).toPass({ timeout: 60_000 });
});

test('a saved edit opens in the viewer, although the filter excludes it', async ({ page }) => {
  await openApp(page, '/gallery', { seed: 'captures' });
  await page.getByRole('radio', { name: 'Bursts' }).click();
  await pressButton(page, /^Photo, .*Burst$/);
  await pressButton(page, 'Edit');
  await page.getByRole('radio', { name: 'Warm' }).click();
  await pressButton(page, 'Save');
  await pressButton(page, 'Details');
  await expect(page.getByText('Photo · Edited')).toBeVisible();
});
