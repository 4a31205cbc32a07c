import AxeBuilder from '@axe-core/playwright';
import { test as baseTest, expect } from '@playwright/test';

const VARIANTS = [
  { name: '390-light', width: 390, height: 844, colorScheme: 'light' },
  { name: '390-dark', width: 390, height: 844, colorScheme: 'dark' },
  { name: '320-light', width: 320, height: 568, colorScheme: 'light' },
  { name: '320-dark', width: 320, height: 568, colorScheme: 'dark' },
];

/** Playwright's `test`, which also fails on a page error or a request that leaves localhost. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const faults = [];
    page.on('pageerror', (error) => faults.push(`Page error: ${error.stack}`));
    await page.context().route(
      (url) => url.protocol.startsWith('http') && url.hostname !== 'localhost',
      (route) => {
        faults.push(`External request: ${route.request().url()}`);
        return route.abort();
      },
    );
    await runTest(page);
    expect(faults).toEqual([]);
  },
});

export { expect };

/** Opens `path` as a fresh install. `scenario` has the fields of `dev/fakes/scenario.ts`. */
export async function openApp(page, path, scenario = {}) {
  const query = new URLSearchParams({ seed: 'none', ...scenario });
  await page.goto(`${path}${path.includes('?') ? '&' : '?'}${query}`, { timeout: 200_000 });
  await page.getByRole('button').or(page.getByRole('tab')).first().waitFor();
}

export function changeScenario(page, outcomes) {
  return page.evaluate(
    (changes) => void Object.assign(window.jotlensServices.environment.scenario, changes),
    outcomes,
  );
}

export function pressButton(page, name) {
  return page.getByRole('button', { name, exact: typeof name === 'string' }).click();
}

/** Returns the files that the fake share sheet has received, once there are some. */
export async function waitForSharedFiles(page) {
  await page.waitForFunction(() => window.jotlensServices.sharing.sharedFiles.length > 0, null, {
    timeout: 200_000,
  });
  const files = await page.evaluate(() =>
    window.jotlensServices.sharing.sharedFiles.map(({ name, mimeType, bytes }) => ({
      name,
      mimeType,
      base64: btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join('')),
    })),
  );
  return files.map(({ base64, ...file }) => ({
    ...file,
    bytes: new Uint8Array(Buffer.from(base64, 'base64')),
  }));
}

/** Moves one finger along each `[startX, endX]` path at the same time. */
export async function dragFingers(page, ...paths) {
  const session = await page.context().newCDPSession(page);
  const stepCount = 10;
  for (let step = 0; step <= stepCount; step++) {
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: paths.map(([startX, endX], id) => ({
        id,
        x: startX + ((endX - startX) * step) / stepCount,
        y: 400,
      })),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

const devToolsSessions = new WeakMap();

/** Gives the page the status bar and home indicator areas of a phone of that width. */
async function applySafeArea(page, width) {
  const session = devToolsSessions.get(page) ?? (await page.context().newCDPSession(page));
  devToolsSessions.set(page, session);
  const insets = width === 390 ? { top: 47, bottom: 34 } : { top: 20, bottom: 0 };
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  // The safe area library reads the insets at the end of a 50 ms CSS transition.
  await page.evaluate(() =>
    Promise.allSettled(
      document
        .getAnimations()
        .filter((item) => item instanceof CSSTransition)
        .map((item) => item.finished),
    ),
  );
}

async function applyVariant(page, { width, height, colorScheme }) {
  await applySafeArea(page, width);
  await page.setViewportSize({ width, height });
  await page.emulateMedia({ colorScheme });
  await page.evaluate(async () => {
    // Layout events, the resulting render and Skia's drawing each take a frame.
    for (let frame = 0; frame < 8; frame++) await new Promise(requestAnimationFrame);
    // A lazy image in a covered screen would never finish decoding.
    for (const image of document.images) image.loading = 'eager';
    await Promise.allSettled([...document.images].map((image) => image.decode()));
  });
}

async function expectNoSeriousViolation(page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`));
  expect.soft(seriousViolations).toEqual([]);
}

/**
 * Writes `build/screenshots/<variant>/<name>.png` for each size and theme, and checks the state
 * with axe. The variable `SCREENSHOT_VARIANTS` can name a subset, such as `390-light,320-dark`.
 */
export async function captureScreen(page, name) {
  const selection = process.env.SCREENSHOT_VARIANTS;
  for (const variant of VARIANTS.filter((item) => !selection || selection.includes(item.name))) {
    await applyVariant(page, variant);
    await page.screenshot({ path: `build/screenshots/${variant.name}/${name}.png` });
    if (variant.width === 390) await expectNoSeriousViolation(page);
  }
  await applyVariant(page, VARIANTS[0]);
}
