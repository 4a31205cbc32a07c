import { expect, openApp, pressButton, test, waitForSharedFiles } from '../support/browser';

async function keepPhoto(page) {
  await pressButton(page, 'Take photo');
  await pressButton(page, 'Keep');
}

async function keepTwoBurstFrames(page) {
  const shutter = page.getByRole('button', { name: 'Take photo' });
  await expect(shutter).toBeEnabled();
  await shutter.hover();
  await page.mouse.down();
  await expect(page.getByText(/^Burst · ([3-9]|\d\d) of 30/)).toBeVisible();
  await page.mouse.up();
  await page.getByRole('checkbox', { name: 'Keep frame 1', exact: true }).click();
  await page.getByRole('checkbox', { name: 'Keep frame 2', exact: true }).click();
  await pressButton(page, 'Keep 2 selected');
}

async function keepVideo(page) {
  await page.getByRole('tab', { name: 'Video' }).click();
  await pressButton(page, 'Start recording');
  await expect(page.getByRole('timer', { name: /^Recording, 0:0[1-9]/ })).toBeVisible();
  await pressButton(page, 'Stop recording');
  await pressButton(page, 'Keep');
}

test('a photo, a burst and a video are kept, edited and shared', async ({ page }) => {
  await openApp(page, '/');
  await keepPhoto(page);
  await keepTwoBurstFrames(page);
  await keepVideo(page);

  await pressButton(page, 'Gallery');
  await page
    .getByRole('button', { name: /^Photo, / })
    .last()
    .click();
  await pressButton(page, 'Edit');
  await page.getByRole('radio', { name: 'Warm' }).click();
  await pressButton(page, 'Save');
  await pressButton(page, 'Back');
  await expect(page.getByText('5 items, all on this phone')).toBeVisible();

  await pressButton(page, 'Select');
  for (const tile of await page.getByRole('checkbox').all()) await tile.click();
  await pressButton(page, 'Share');
  await page.getByRole('dialog').getByRole('button').first().click();

  const mimeTypes = (await waitForSharedFiles(page)).map((file) => file.mimeType);
  expect(mimeTypes.sort()).toEqual([...Array(4).fill('image/jpeg'), 'video/mp4']);
});
