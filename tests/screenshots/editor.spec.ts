import {
  captureScreen,
  changeScenario,
  expect,
  openApp,
  pressButton,
  test,
} from '../support/browser';
import {
  chooseOption,
  dragBetween,
  dragSlider,
  getTile,
  openEditor,
  openTool,
} from '../support/editorPage';

test('the tools of the Editor', async ({ page }) => {
  await openApp(page, '/gallery', { seed: 'captures' });
  await openEditor(page, 3);
  await captureScreen(page, 'editor');
  await chooseOption(page, 'Warm');
  await dragSlider(page, 'Intensity', 0.7);
  await captureScreen(page, 'editor-filter');
  await page.getByRole('switch', { name: 'Compare' }).click();
  await captureScreen(page, 'editor-original');

  await openTool(page, 'Adjust');
  await dragSlider(page, 'Brightness', 0.6);
  await dragSlider(page, 'Saturation', 0.4);
  await captureScreen(page, 'editor-adjust');

  await openTool(page, 'Crop');
  await chooseOption(page, '1:1');
  await dragSlider(page, 'Straighten', 0.55);
  await dragBetween(page, { x: 195, y: 350 }, { x: 195, y: 320 });
  await captureScreen(page, 'editor-crop');

  await openTool(page, 'Templates');
  await chooseOption(page, 'Postcard');
  await pressButton(page, 'Add caption');
  await page.getByRole('textbox', { name: 'Caption' }).fill('Greetings from the lake');
  await captureScreen(page, 'editor-caption');
  await pressButton(page, 'Done');
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureScreen(page, 'editor-postcard');
  await chooseOption(page, 'Stamp');
  await captureScreen(page, 'editor-stamp');

  await chooseOption(page, 'Grid 4');
  await getTile(page, 2, 'checkbox').click();
  await getTile(page, 4, 'checkbox').click();
  await captureScreen(page, 'editor-grid-picker');
  await getTile(page, 5, 'checkbox').click();
  await pressButton(page, 'Make grid');
  await page.getByRole('checkbox', { name: 'Grid photo 3' }).click();
  await captureScreen(page, 'editor-grid');

  await pressButton(page, 'Close');
  await captureScreen(page, 'editor-discard');
  await pressButton(page, 'Keep editing');
  await changeScenario(page, { storage: 'full' });
  await pressButton(page, 'Save');
  await expect(page.getByText('Not enough storage')).toBeVisible();
  await captureScreen(page, 'editor-storage-full');
});

test('the Editor with too few photos and with a missing file', async ({ page }) => {
  await openApp(page, '/gallery', { seed: 'galleryStates' });
  await openEditor(page, 0);
  await openTool(page, 'Templates');
  await chooseOption(page, 'Grid 6');
  await expect(page.getByText('This grid needs 6 photos')).toBeVisible();
  await captureScreen(page, 'editor-grid-too-few');
  await pressButton(page, 'Back to templates');

  await chooseOption(page, 'Grid 2');
  await getTile(page, 1, 'checkbox').click();
  await pressButton(page, 'Make grid');
  await expect(page.getByText(/^Photo 2 can’t be used/)).toBeVisible();
  await captureScreen(page, 'editor-grid-missing-file');
  await pressButton(page, 'Back');
  await pressButton(page, 'Close');

  await pressButton(page, 'Next item');
  await pressButton(page, 'Edit');
  await expect(page.getByText('Couldn’t open this photo')).toBeVisible();
  await captureScreen(page, 'editor-missing-file');
});
