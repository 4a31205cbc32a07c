import { captureScreen, expect, openApp, test } from '../support/browser';

test('the database recovery screen', async ({ page }) => {
  await openApp(page, '/', { database: 'error' });
  await expect(page.getByText('Jotlens can’t open its data')).toBeVisible();
  await captureScreen(page, 'shell-database-recovery');
});

test('an unknown link', async ({ page }) => {
  await openApp(page, '/unknown');
  await captureScreen(page, 'shell-not-found');
});
