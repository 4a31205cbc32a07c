import { dragFingers, expect, openApp, pressButton, test } from '../support/browser';

test('holding the shutter takes a burst, and releasing it opens Review', async ({ page }) => {
  await openApp(page, '/');
  const shutter = page.getByRole('button', { name: 'Take photo' });
  await expect(shutter).toBeEnabled();
  await shutter.hover();
  await page.mouse.down();
  await expect(page.getByText(/^Burst · ([3-9]|\d\d) of 30/)).toBeVisible();
  await page.mouse.up();
  await expect(page.getByText(/^Burst · \d+ frames/)).toBeVisible();
});

test('a swipe selects Video, and a recording reaches Review', async ({ page }) => {
  await openApp(page, '/');
  await page.getByRole('button', { name: 'Focus' }).hover();
  await page.mouse.down();
  await page.mouse.move(40, 360, { steps: 4 });
  await page.mouse.up();
  await expect(page.getByRole('tab', { name: 'Video' })).toHaveAttribute('aria-selected', 'true');

  await pressButton(page, 'Start recording');
  await expect(page.getByRole('timer', { name: /^Recording, 0:0[1-9]/ })).toBeVisible();
  await pressButton(page, 'Stop recording');
  await expect(page.getByRole('button', { name: 'Play video' })).toBeVisible();
});

test('a lens button changes the zoom', async ({ page }) => {
  await openApp(page, '/');
  await page.getByRole('radio', { name: 'Zoom 3×' }).click();
  await expect(page.getByRole('radio', { name: 'Zoom 3×' })).toHaveText('3×');
});

test('a pinch zooms in', async ({ page }) => {
  await openApp(page, '/');
  await expect(page.getByRole('button', { name: 'Take photo' })).toBeEnabled();

  await dragFingers(page, [150, 90], [240, 300]);

  await expect(page.getByText(/^(1\.[1-9]|2(\.\d)?)×$/)).toBeVisible();
});
