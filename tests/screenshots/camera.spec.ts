import {
  captureScreen,
  changeScenario,
  expect,
  openApp,
  pressButton,
  test,
} from '../support/browser';

const selectTab = (page, name) => page.getByRole('tab', { name }).first().click();
const toggleSwitch = (page, name) => page.getByRole('switch', { name }).click();

/** Holds the page's timers once `text` is shown, so that a brief state can be captured. */
function holdTimersAtText(page, text) {
  return page.evaluate((expectedText) => {
    const { setTimeout } = window;
    const heldCallbacks = [];
    window.setTimeout = (callback, delayMs, ...rest) => {
      // A Night frame that is overdue has a negative delay.
      const isPacingTimer = delayMs < 0 || (delayMs >= 50 && delayMs <= 1000);
      return isPacingTimer && document.body.innerText.includes(expectedText)
        ? -heldCallbacks.push(callback)
        : setTimeout(callback, delayMs, ...rest);
    };
    window.resumeTimers = () => {
      window.setTimeout = setTimeout;
      heldCallbacks.forEach((callback) => setTimeout(callback));
    };
  }, text);
}

const resumeTimers = (page) => page.evaluate(() => window.resumeTimers());

test('the modes and aids', async ({ page }) => {
  await openApp(page, '/', { seed: 'pending' });
  await toggleSwitch(page, 'Grid');
  await toggleSwitch(page, 'Level');
  await expect(page.getByText('Level on')).toBeHidden();
  await captureScreen(page, 'camera-photo');

  await changeScenario(page, { motion: 'landscape' });
  await captureScreen(page, 'camera-landscape');

  await changeScenario(page, { motion: 'tilted' });
  await toggleSwitch(page, 'Grid');
  await selectTab(page, 'Portrait');
  await captureScreen(page, 'camera-portrait-tilted');

  await changeScenario(page, { motion: 'flat', scene: 'blue-periwinkle' });
  await selectTab(page, 'Pro');
  await captureScreen(page, 'camera-level-flat');

  await toggleSwitch(page, 'Level');
  await toggleSwitch(page, 'Watermark');
  await page.getByRole('slider').click({ position: { x: 230, y: 20 } });
  await page.getByRole('button', { name: 'Focus' }).click({ delay: 900 });
  await expect(page.getByText('Exposure and focus locked')).toBeVisible();
  await captureScreen(page, 'camera-pro-locked');

  await pressButton(page, 'Switch to the front camera');
  await selectTab(page, 'White balance');
  await captureScreen(page, 'camera-pro-unavailable');
});

test('captures in progress', async ({ page }) => {
  await openApp(page, '/', { scene: 'high-trestle-trail' });
  await pressButton(page, 'Timer off');
  await pressButton(page, 'Timer 3 seconds');
  await pressButton(page, 'Take photo');
  await expect(page.getByRole('timer')).toBeVisible();
  await holdTimersAtText(page, '');
  await captureScreen(page, 'camera-countdown');
  await pressButton(page, 'Cancel timer');
  await resumeTimers(page);
  await pressButton(page, 'Timer 10 seconds');

  await selectTab(page, 'Night');
  await holdTimersAtText(page, '1\nHold steady');
  await pressButton(page, 'Take night photo');
  await expect(page.getByRole('timer', { name: 'Hold steady' })).toHaveText('1');
  await captureScreen(page, 'camera-night');
  await pressButton(page, 'Cancel');
  await resumeTimers(page);

  await selectTab(page, 'Photo');
  await holdTimersAtText(page, 'Burst · 4');
  await page.getByRole('button', { name: 'Take photo' }).hover();
  await page.mouse.down();
  await expect(page.getByText(/^Burst · [45]/)).toBeVisible();
  await captureScreen(page, 'camera-burst');
});

test('video and motion photos', async ({ page }) => {
  await openApp(page, '/', { scene: 'oakland-zoo-otters', microphone: 'denied', video: 'timeout' });
  await selectTab(page, 'Video');
  await expect(page.getByText(/Videos will have no sound/)).toBeVisible();
  await captureScreen(page, 'camera-video-silent');

  await toggleSwitch(page, 'Torch');
  await pressButton(page, 'Start recording');
  await expect(page.getByText(/Videos will have no sound/)).toBeHidden();
  await expect(page.getByText('Torch on')).toBeHidden();
  await captureScreen(page, 'camera-video-recording');

  await pressButton(page, 'Stop recording');
  await selectTab(page, 'Photo');
  await toggleSwitch(page, 'Motion photo');
  await expect(page.getByText('Processing…')).toBeVisible();
  await captureScreen(page, 'camera-processing');
});

test('the permission and error states', async ({ page }) => {
  await openApp(page, '/', { camera: 'denied' });
  await expect(page.getByText('Jotlens needs the camera')).toBeVisible();
  await captureScreen(page, 'camera-permission-request');
  await pressButton(page, 'Continue');
  await expect(page.getByText('Camera access is off')).toBeVisible();
  await captureScreen(page, 'camera-permission-denied');

  await changeScenario(page, { camera: 'error' });
  await pressButton(page, 'Settings');
  await selectTab(page, 'Camera');
  await expect(page.getByText('The camera stopped')).toBeVisible();
  await captureScreen(page, 'camera-error');
});
