import { pressButton } from './browser';

export function getTile(page, index, role = 'button') {
  return page.getByRole(role, { name: /^Photo, / }).nth(index);
}

/** Opens the Editor from the Gallery, through the viewer. */
export async function openEditor(page, tileIndex) {
  await getTile(page, tileIndex).click();
  await pressButton(page, 'Edit');
  await page.getByRole('img', { name: 'Edited photo' }).waitFor();
}

export function openTool(page, name) {
  return page.getByRole('tab', { name }).click();
}

export function chooseOption(page, name) {
  return page.getByRole('radio', { name, exact: true }).click();
}

/** `beforeRelease` runs while the pointer is still down. */
export async function dragBetween(page, start, end, beforeRelease = async () => {}) {
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(end.x, end.y, { steps: 8 });
  await beforeRelease();
  await page.mouse.up();
}

/** Drags from the middle of the slider to `fraction` of its width. */
export async function dragSlider(page, name, fraction, beforeRelease = undefined) {
  const box = await page.getByRole('slider', { name }).boundingBox();
  const getPoint = (share) => ({ x: box.x + box.width * share, y: box.y + box.height / 2 });
  await dragBetween(page, getPoint(0.5), getPoint(fraction), beforeRelease);
}
