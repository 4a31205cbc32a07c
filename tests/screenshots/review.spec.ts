import { captureScreen, expect, openApp, pressButton, test } from '../support/browser';

test('Review of one photo', async ({ page }) => {
  await openApp(page, '/');
  await pressButton(page, 'Take photo');
  await expect(page.getByRole('button', { name: 'Keep' })).toBeVisible();
  await captureScreen(page, 'review-photo');

  await pressButton(page, 'Discard');
  await captureScreen(page, 'review-discard');
});

test('Review of several photos', async ({ page }) => {
  await openApp(page, '/review', { seed: 'pending' });
  await page.getByRole('checkbox', { name: 'Keep item 2' }).click();
  await captureScreen(page, 'review-several');

  await pressButton(page, 'Keep 2 selected');
  await captureScreen(page, 'review-keep-some');
});

test('Review of a burst', async ({ page }) => {
  await openApp(page, '/review', { seed: 'burst' });
  for (const frameNumber of [2, 3, 4]) {
    await page.getByRole('checkbox', { name: `Keep frame ${frameNumber}` }).click();
  }
  await pressButton(page, /the sharpest/);
  await captureScreen(page, 'review-burst');
});

test('Review with nothing pending', async ({ page }) => {
  await openApp(page, '/review');
  await expect(page.getByText('Nothing to review')).toBeVisible();
  await captureScreen(page, 'review-empty');
});
