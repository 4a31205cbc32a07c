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

test('Review of a motion photo and of a video', async ({ page }) => {
  await openApp(page, '/', { scene: 'dandelion' });
  await page.getByRole('switch', { name: 'Motion photo' }).click();
  await pressButton(page, 'Take photo');
  await expect(page.getByRole('button', { name: 'Play motion' })).toBeVisible();
  await captureScreen(page, 'review-motion');
  await pressButton(page, 'Keep');

  await page.getByRole('tab', { name: 'Video' }).click();
  await pressButton(page, 'Start recording');
  await expect(page.getByRole('timer', { name: /^Recording, 0:0[1-9]/ })).toBeVisible();
  await pressButton(page, 'Stop recording');
  await expect(page.getByRole('button', { name: 'Play video' })).toBeVisible();
  await captureScreen(page, 'review-video');
});

test('captures that could not be finished or copied', async ({ page }) => {
  await openApp(page, '/', { video: 'error', library: 'denied' });
  await pressButton(page, 'Take photo');
  await pressButton(page, 'Keep');
  await page.getByRole('tab', { name: 'Video' }).click();
  await pressButton(page, 'Start recording');
  await expect(page.getByRole('timer', { name: /^Recording, 0:0[1-9]/ })).toBeVisible();
  await pressButton(page, 'Stop recording');
  await pressButton(page, 'Gallery');
  await expect(page.getByText('1 video not finished')).toBeVisible();
  await expect(page.getByRole('status')).toHaveCount(0);
  await captureScreen(page, 'gallery-unfinished-video');

  await pressButton(page, 'Fix');
  await captureScreen(page, 'gallery-unfinished-video-options');
});
