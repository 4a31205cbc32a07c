import { expect, openApp, pressButton, test } from '../support/browser';
import {
  chooseOption,
  dragBetween,
  dragSlider,
  getTile,
  openEditor,
  openTool,
} from '../support/editorPage';

const getPreview = (page) => page.getByRole('img', { name: /^(Edited|Original) photo/ });

/** A patch at the centre of the preview, clear of the controls around it. */
async function capturePatch(page, offset = { x: 0, y: 0 }) {
  const { x, y } = await getCenter(getPreview(page));
  const clip = { x: x + offset.x - 20, y: y + offset.y - 20, width: 40, height: 40 };
  return (await page.screenshot({ clip })).toString('base64');
}

async function getCenter(locator) {
  const box = await locator.boundingBox();
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

test('a photo is adjusted live, compared, cropped and saved', async ({ page }) => {
  await openApp(page, '/gallery', { seed: 'captures' });
  await openEditor(page, 3);
  await openTool(page, 'Adjust');
  const originalPatch = await capturePatch(page);

  await dragSlider(page, 'Brightness', 0.8, async () => {
    await expect.poll(() => capturePatch(page)).not.toBe(originalPatch);
    await expect(page.getByRole('button', { name: 'Undo' })).toBeDisabled();
  });

  await getPreview(page).hover();
  await page.mouse.down();
  await expect(page.getByText('Original', { exact: true })).toBeVisible();
  await page.mouse.up();
  await expect(page.getByText('Original', { exact: true })).toBeHidden();
  await page.getByRole('switch', { name: 'Compare' }).click();
  await expect.poll(() => capturePatch(page)).toBe(originalPatch);

  await openTool(page, 'Crop');
  const box = await page.getByLabel(/^Crop area/).boundingBox();
  const corner = { x: box.x + 14, y: box.y + 14 };
  await dragBetween(page, corner, { x: corner.x + 120, y: corner.y + 120 });
  await expect(page.getByLabel(/^Crop area, [67]\d% wide, 7\d% high/)).toBeVisible();

  await pressButton(page, 'Save');
  await expect(page.getByText('Saved to Gallery as a new photo')).toBeVisible();
  await pressButton(page, 'Back');
  await expect(page.getByText('13 items, all on this phone')).toBeVisible();
});

test('the photos of a grid are swapped, and one is moved in its cell', async ({ page }) => {
  await openApp(page, '/gallery', { seed: 'captures' });
  await openEditor(page, 3);
  await openTool(page, 'Templates');
  await chooseOption(page, 'Grid 2');
  await getTile(page, 2, 'checkbox').click();
  await pressButton(page, 'Make grid');
  const getCell = (number) => page.getByRole('checkbox', { name: `Grid photo ${number}` });
  await getCell(1).waitFor();
  const captureFirstCell = () => capturePatch(page, { x: -88, y: 0 });
  const initialPatch = await captureFirstCell();

  await getCell(1).click();
  await getCell(2).click();
  await expect.poll(captureFirstCell).not.toBe(initialPatch);
  await pressButton(page, 'Undo');
  await expect.poll(captureFirstCell).toBe(initialPatch);

  await getCell(1).click();
  await dragSlider(page, 'Zoom', 0.8);
  await expect.poll(captureFirstCell).not.toBe(initialPatch);
  const zoomedPatch = await captureFirstCell();
  const center = await getCenter(getCell(1));
  await dragBetween(page, center, { x: center.x + 50, y: center.y + 50 });
  await expect.poll(captureFirstCell).not.toBe(zoomedPatch);
  await expect(getCell(1)).toBeChecked();
});
