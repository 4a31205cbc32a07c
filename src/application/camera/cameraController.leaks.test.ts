import { countCaptures } from '@/data/captureRepository';
import { trackSkiaObjects } from '@dev/node/trackSkiaObjects';
import { simulateCamera } from '@tests/support/simulateCamera';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('200 captures leave no Skia object and no timer', async () => {
  const { context, sendEvent } = await simulateCamera();
  const tracker = trackSkiaObjects();

  for (let index = 0; index < 4; index++) await sendEvent({ type: 'shutterHeld' }, 4000);
  for (let index = 0; index < 80; index++) {
    await sendEvent({ type: 'shutterPressed', timerSeconds: 0 }, 100);
  }
  await sendEvent({ type: 'visibilityChanged', isVisible: false });
  tracker.stop();

  expect(await countCaptures(context.database, 'pending')).toBe(200);
  expect(tracker.listLiveObjects()).toEqual([]);
  expect(jest.getTimerCount()).toBe(0);
});
