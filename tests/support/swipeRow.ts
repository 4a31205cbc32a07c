/** Drags the button that `name` labels to the left in a Playwright `page`. */
export async function swipeRow(page, name) {
  const { x, y, width, height } = await page.getByRole('button', { name }).boundingBox();
  await page.mouse.move(x + width - 40, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width - 200, y + height / 2, { steps: 12 });
  await page.mouse.up();
}
