import { changeScenario, expect, openApp, pressButton, test } from '../support/browser';
import { swipeRow } from '../support/swipeRow';

test('a scanned Wi-Fi code is found, deleted and restored', async ({ page }) => {
  await openApp(page, '/scans');
  await pressButton(page, 'Open Scanner');
  await changeScenario(page, { code: 'wifi' });

  await pressButton(page, 'Copy password');
  await expect(page.getByText('granite-48-beam')).toHaveCount(0);
  expect(await page.evaluate(() => window.jotlensServices.system.state.clipboardText)).toBe(
    'granite-48-beam',
  );
  await pressButton(page, 'Show password');
  await expect(page.getByText('granite-48-beam', { exact: true })).toBeVisible();
  await pressButton(page, 'Back');
  await expect(page.getByRole('button', { name: 'Scan again' })).toBeVisible();
  await pressButton(page, 'Close');

  const row = page.getByRole('button', { name: /^Site office guest network/ });
  await page.getByRole('searchbox').fill('granite');
  await expect(page.getByText('No matches')).toBeVisible();
  await page.getByRole('searchbox').fill('GUÉST');
  await expect(row).toHaveCount(1);

  await swipeRow(page, /^Site office guest network/);
  await pressButton(page, 'Delete');
  await expect(page.getByText('No scans yet')).toBeVisible();
  await pressButton(page, 'Undo');
  await expect(row).toBeVisible();

  await row.click();
  await pressButton(page, 'Delete');
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(page.getByText('No scans yet')).toBeVisible();
});

test('scrolling the history loads older scans', async ({ page }) => {
  await openApp(page, '/scans', { seed: 'manyCodes' });
  await page.getByText('PAL-20001').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 500);
    await expect(page.getByText(/^PAL-201[2-9]/).first()).toBeAttached({ timeout: 200 });
  }).toPass({ intervals: [50] });
});
