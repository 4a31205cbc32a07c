import { swipeRow } from '../support/swipeRow';
import {
  captureScreen,
  changeScenario,
  expect,
  openApp,
  pressButton,
  test,
} from '../support/browser';

test('the history and its results', async ({ page }) => {
  await openApp(page, '/scans', { seed: 'codes,documents' });
  await expect(page.getByText('example.org')).toBeVisible();
  await captureScreen(page, 'scans-list');

  await swipeRow(page, /^Site office guest/);
  await captureScreen(page, 'scans-swiped');
  await pressButton(page, 'Delete');
  await pressButton(page, 'Undo');

  await pressButton(page, /^example.org/);
  await captureScreen(page, 'code-link');
  await pressButton(page, 'Open');
  await captureScreen(page, 'code-link-confirmation');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Back');

  for (const [name, title] of [
    ['wifi', /^Site office guest/],
    ['contact', /^Site office, Contact/],
    ['product', /^4006381333931/],
  ]) {
    await pressButton(page, title);
    await captureScreen(page, `code-${name}`);
    await pressButton(page, 'Back');
  }

  await page.getByRole('searchbox').fill('no such text');
  await expect(page.getByText('No matches')).toBeVisible();
  await captureScreen(page, 'scans-no-matches');
  await pressButton(page, 'Clear all');
  await captureScreen(page, 'scans-clear-confirmation');
  await pressButton(page, 'Delete all');
  await expect(page.getByText('No scans yet')).toBeVisible();
  await captureScreen(page, 'scans-empty');
});

test('the Code tab', async ({ page }) => {
  await openApp(page, '/scanner', { scene: 'coffee' });
  await expect(page.getByRole('switch', { name: 'Torch' })).toBeVisible();
  await captureScreen(page, 'scanner-code');

  await changeScenario(page, { code: 'deceptive' });
  await pressButton(page, 'Open');
  await captureScreen(page, 'code-link-warning');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Delete');
  await captureScreen(page, 'code-delete-confirmation');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Back');
  await expect(page.getByRole('button', { name: 'Scan again' })).toBeVisible();
  await captureScreen(page, 'scanner-code-repeated');

  await changeScenario(page, { code: 'none', camera: 'error' });
  await pressButton(page, 'Scan from a photo');
  await expect(page.getByText(/^No code found/)).toBeVisible();
  await captureScreen(page, 'scanner-code-error');
});

test('a nearly full history, and the Scanner without camera access', async ({ page }) => {
  await openApp(page, '/scans', { seed: 'manyCodes', camera: 'blocked' });
  await expect(page.getByText('Your history is nearly full')).toBeVisible();
  await captureScreen(page, 'scans-nearly-full');
  await pressButton(page, 'Scan');
  await expect(page.getByText('Camera access is off')).toBeVisible();
  await captureScreen(page, 'scanner-denied');
});
