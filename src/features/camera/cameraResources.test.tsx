import { updateSettings } from '@/application/preferences';
import { countCaptures } from '@/data/captureRepository';
import { advanceTime, changeAppState, pressControl, renderApp } from '@tests/support/renderApp';
import { createTestContext, listFilePaths } from '@tests/support/testContext';

/** Counts the subscriptions that `service[methodName]` has started and that have not ended. */
function countSubscriptions(service, methodName) {
  const subscribe = service[methodName];
  let subscriptionCount = 0;
  const wrapUnsubscribe = (unsubscribe) => () => {
    subscriptionCount--;
    unsubscribe();
  };
  service[methodName] = (...parameters) => {
    subscriptionCount++;
    const result = subscribe(...parameters);
    return result.then ? result.then(wrapUnsubscribe) : wrapUnsubscribe(result);
  };
  return () => subscriptionCount;
}

async function createContext(settings) {
  const context = await createTestContext({ location: 'granted', library: 'granted' });
  context.services.environment.stillSize = { width: 24, height: 32 };
  await updateSettings(context, { previewBeforeSave: false, saveLocation: true, ...settings });
  return context;
}

test('the position is watched only while the Camera is visible', async () => {
  const context = await createContext();
  const countWatches = countSubscriptions(context.services.location, 'watchPosition');
  await renderApp(context, '/gallery');
  expect(countWatches()).toBe(0);

  await pressControl('Open camera');
  expect(countWatches()).toBe(1);
  await changeAppState('background');
  expect(countWatches()).toBe(0);
  await changeAppState('active');
  expect(countWatches()).toBe(1);
  await pressControl('Scanner');
  expect(countWatches()).toBe(0);
});

test('after captures in several modes, leaving the Camera leaves nothing running', async () => {
  const context = await createContext({ levelOn: true, motionDefault: true });
  const { location, motionSensor, system, environment } = context.services;
  const countWatches = countSubscriptions(location, 'watchPosition');
  const countSensors = countSubscriptions(motionSensor, 'subscribe');
  environment.scenario.motion = 'shaking';
  await renderApp(context);

  for (const [mode, ...buttons] of [
    ['Photo', 'Take photo', 'Take photo'],
    ['Night', 'Take night photo'],
    ['Pro', 'Take photo', 'Take photo'],
    ['Video', 'Start recording', 'Stop recording', 'Start recording'],
  ]) {
    await pressControl(mode, 'tab');
    for (const button of buttons) {
      await pressControl(button);
      await advanceTime(2500);
    }
  }
  expect([countWatches(), countSensors(), system.state.wakeLockCount]).toEqual([1, 1, 1]);
  await changeAppState('background');
  await advanceTime(15_000);

  expect(await countCaptures(context.database, 'kept')).toBe(7);
  expect([countWatches(), countSensors(), system.state.wakeLockCount]).toEqual([0, 0, 0]);
  expect(listFilePaths(context).filter((path) => /^(temporary|recordings)/.test(path))).toEqual([]);
  expect(jest.getTimerCount()).toBe(0);
});
