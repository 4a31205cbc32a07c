import {
  captureScreen,
  changeScenario,
  expect,
  openApp,
  pressButton,
  test,
} from '../support/browser';

const getTile = (page, index, role = 'button') =>
  page.getByRole(role, { name: /^Photo, / }).nth(index);

test('the Gallery, its selection and the viewer', async ({ page }) => {
  await openApp(page, '/gallery', { seed: 'captures' });
  await getTile(page, 0).waitFor();
  await captureScreen(page, 'gallery');

  await page.getByRole('radio', { name: 'Videos' }).click();
  await expect(page.getByText('No videos')).toBeVisible();
  await captureScreen(page, 'gallery-empty-filter');
  await page.getByRole('radio', { name: 'All' }).click();

  await pressButton(page, 'Select');
  await page
    .getByRole('button', { name: /^Select all/ })
    .first()
    .click();
  await getTile(page, 1, 'checkbox').click();
  await captureScreen(page, 'gallery-selection');
  await pressButton(page, 'Delete');
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen(page, 'gallery-delete');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Done');

  await getTile(page, 0).click();
  await expect(page.getByText('In your photo library')).toBeVisible();
  await captureScreen(page, 'viewer');
});

test('banners, sharing and damaged items', async ({ page }) => {
  await openApp(page, '/gallery', { seed: 'captures,galleryStates,pending' });
  await getTile(page, 0).waitFor();
  await captureScreen(page, 'gallery-banners');

  await getTile(page, 0).click();
  await expect(page.getByRole('button', { name: 'Add to photo library' })).toBeVisible();
  await captureScreen(page, 'viewer-not-in-library');
  await pressButton(page, 'Details');
  await captureScreen(page, 'viewer-details');
  await pressButton(page, 'Done');
  await pressButton(page, 'Next item');
  await expect(page.getByText('This file is missing or damaged.')).toBeVisible();
  await captureScreen(page, 'viewer-missing-file');
  await pressButton(page, 'Next item');
  await expect(page.getByRole('button', { name: 'Play video' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Edit' })).toBeHidden();
  await captureScreen(page, 'viewer-video');
  await pressButton(page, 'Back');

  await pressButton(page, 'Select');
  for (const index of [0, 2, 3]) await getTile(page, index, 'checkbox').click();
  await pressButton(page, 'Share');
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen(page, 'gallery-share');

  await changeScenario(page, { share: 'error' });
  await pressButton(page, /^ZIP/);
  await expect(page.getByText(/^Sharing failed/)).toBeVisible();
  await captureScreen(page, 'gallery-share-failed');

  await page.evaluate(() => {
    window.jotlensServices.fileStorage.readRange = () => new Promise(() => undefined);
  });
  await pressButton(page, 'Share');
  await pressButton(page, /^ZIP/);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'gallery-export-progress');
});

test('the empty Gallery and an unknown item', async ({ page }) => {
  await openApp(page, '/viewer?id=unknown');
  await expect(page.getByText('This item isn’t here')).toBeVisible();
  await captureScreen(page, 'viewer-not-found');
  await pressButton(page, 'Open Gallery');
  await expect(page.getByText('Nothing captured yet')).toBeVisible();
  await captureScreen(page, 'gallery-empty');
});
