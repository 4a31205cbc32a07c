import { captureScreen, expect, openApp, pressButton, test } from '../support/browser';

test('Settings, privacy and licences', async ({ page }) => {
  await openApp(page, '/settings', { location: 'denied' });
  await captureScreen(page, 'settings');

  await pressButton(page, /Private by design/);
  await captureScreen(page, 'settings-privacy');
  await pressButton(page, 'Back');

  await pressButton(page, 'Open-source licences');
  await captureScreen(page, 'settings-licences');
  await pressButton(page, /@shopify\/flash-list/);
  await captureScreen(page, 'settings-licence');
  await page.getByRole('button', { name: 'Dismiss' }).click({ position: { x: 5, y: 5 } });
  await pressButton(page, 'Back');

  await page.getByRole('switch', { name: 'Save location' }).click();
  await expect(page.getByText(/Save location stays off/)).toBeVisible();
  await captureScreen(page, 'settings-location-denied');
});

test('Settings on a phone without HEIC, 4K or a silent shutter', async ({ page }) => {
  await openApp(page, '/settings', { camera: 'basic', heic: 'unsupported' });
  await captureScreen(page, 'settings-basic-phone');
});

test('Watermark Setup', async ({ page }) => {
  await openApp(page, '/watermark');
  await page.getByRole('radio', { name: 'Memory' }).click();
  await captureScreen(page, 'watermark-memory');

  await page.getByRole('radio', { name: 'Check-in' }).click();
  await page.getByRole('switch', { name: 'Place' }).click();
  await page.getByRole('textbox', { name: 'Note' }).fill('Site A · north facade');
  await captureScreen(page, 'watermark-check-in');

  await pressButton(page, /Show place as/);
  await captureScreen(page, 'watermark-place-style');
  await page.getByRole('radio', { name: 'Place name' }).click();

  await pressButton(page, /Time format/);
  await captureScreen(page, 'watermark-time-format');
  await page.getByRole('radio', { name: '12-hour with seconds' }).click();

  await page.getByRole('radio', { name: 'Yellow' }).click();
  await page.getByRole('slider', { name: 'Opacity' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'watermark-look');

  await page.getByRole('textbox', { name: 'Name' }).fill('');
  await page.getByText('Give the preset a name.').scrollIntoViewIfNeeded();
  await captureScreen(page, 'watermark-name-missing');

  await pressButton(page, 'New');
  await captureScreen(page, 'watermark-discard-changes');
});

test('the note and the place in the viewfinder', async ({ page }) => {
  await openApp(page, '/', { seed: 'pending' });
  await page.getByRole('switch', { name: 'Watermark' }).click({ delay: 900 });
  await page.getByRole('switch', { name: 'Place' }).click();
  await page.getByRole('textbox', { name: 'Note' }).fill('Site A · roof');
  await pressButton(page, 'Save');
  await pressButton(page, /^Edit note/);
  await page.getByRole('textbox', { name: 'Note' }).fill('Site A · north facade');
  await pressButton(page, 'Done');
  await captureScreen(page, 'camera-check-in');

  await pressButton(page, /^Edit note/);
  await captureScreen(page, 'camera-note');
});
