import { listCapturesByStatus } from '@/data/captureRepository';
import { BASIC_CAPABILITIES } from '@dev/fakes/fakeCameraCapabilities';
import { createFakeCameraSession } from '@dev/fakes/fakeCameraSession';
import { simulateCamera } from '@tests/support/simulateCamera';
import { getScenario, listFilePaths } from '@tests/support/testContext';

import { updateSettings } from '../preferences';

const PRESS = { type: 'shutterPressed', timerSeconds: 0 };
const HIDE = { type: 'visibilityChanged', isVisible: false };

const listPendingCaptures = (context) => listCapturesByStatus(context.database, 'pending');

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a photo uses the flash and sound settings, and no flash on a camera without one', async () => {
  const { context, controller, log, sendEvent } = await simulateCamera();
  controller.controls.setState({ flash: 'on' });
  await sendEvent(PRESS);
  await updateSettings(context, { shutterSound: false });
  controller.reportSessionStart(BASIC_CAPABILITIES);
  await sendEvent(PRESS);

  expect(log.photoOptions).toEqual([
    { flash: 'on', playsSound: true },
    { flash: 'off', playsSound: false },
  ]);
});

test('a double tap saves one photo', async () => {
  const { context, sendEvent } = await simulateCamera();
  await sendEvent(PRESS, 10);
  await sendEvent(PRESS);
  expect(await listPendingCaptures(context)).toHaveLength(1);
});

test('a photo is saved when the screen is left during its exposure', async () => {
  const { context, log, sendEvent } = await simulateCamera();
  await sendEvent(PRESS, 10);
  await sendEvent(HIDE);
  expect(await listPendingCaptures(context)).toHaveLength(1);
  expect(log.reviewedIds).toEqual([]);
});

test('the shutter works while saves wait, until the save queue is full', async () => {
  const { context, log, sendEvent } = await simulateCamera();
  void context.saveQueue.enqueue(() => new Promise((resolve) => setTimeout(resolve, 5000)));
  for (let index = 0; index < 10; index++) await sendEvent(PRESS, 100);
  expect(log.notices.map(({ error }) => String(error))).toEqual([
    expect.stringContaining('[queue_full]'),
  ]);

  await jest.advanceTimersByTimeAsync(5000);
  expect(log.reviewedIds).toHaveLength(9);
});

test('a failed save is reported, and leaves the earlier photo as it was', async () => {
  const { context, log, sendEvent } = await simulateCamera();
  await sendEvent(PRESS);
  getScenario(context).storage = 'full';
  await sendEvent(PRESS);

  expect(log.notices).toEqual([{ type: 'saveFailed', error: expect.anything() }]);
  expect(log.reviewedIds).toHaveLength(1);
  expect(listFilePaths(context)).toHaveLength(2);
});

test('a session that never starts fails after 10 s', async () => {
  const { controller } = await simulateCamera({ camera: 'timeout' });
  expect(controller.state.getState().sessionStatus).toBe('starting');
  await jest.advanceTimersByTimeAsync(9000);
  expect(controller.state.getState().sessionStatus).toBe('failed');
});

test('a lock that the camera refuses is withdrawn with a notice', async () => {
  const { context, controller, log, sendEvent } = await simulateCamera();
  controller.setSession({
    ...createFakeCameraSession(context.services.environment),
    lockExposureAndFocus: () => Promise.reject(new Error('Metering failed.')),
  });
  await sendEvent({ type: 'lockRequested', point: { x: 0.5, y: 0.5 } });

  expect(controller.state.getState().lockPoint).toBeNull();
  expect(log.notices).toEqual([{ type: 'lockFailed' }]);
});

describe('video', () => {
  async function startRecording(outcomes) {
    const camera = await simulateCamera(outcomes);
    await camera.sendEvent({ type: 'modeSelected', mode: 'video' });
    await camera.sendEvent(PRESS, 2000);
    return camera;
  }

  test.each([
    PRESS,
    HIDE,
    { type: 'interruptionChanged', isInterrupted: true },
    { type: 'sessionFailed' },
  ])('$type ends the recording, keeps it and lets the screen sleep', async (event) => {
    const { context, sendEvent } = await startRecording();
    expect(context.services.system.state.wakeLockCount).toBe(1);
    await sendEvent(event);

    expect(await listPendingCaptures(context)).toMatchObject([{ kind: 'video', durationMs: 2000 }]);
    expect(context.services.system.state.wakeLockCount).toBe(0);
  });

  test('low storage ends the recording and frees the shutter', async () => {
    const { context, controller, log } = await startRecording();
    getScenario(context).storage = 'low';
    await jest.advanceTimersByTimeAsync(2000);

    expect(controller.state.getState().phase.type).toBe('idle');
    expect(log.reviewedIds).toHaveLength(1);
  });

  test('a failed export is reported', async () => {
    const { log, sendEvent } = await startRecording({ video: 'error' });
    await sendEvent(PRESS);
    expect(log.notices).toEqual([{ type: 'videoSaveFailed', error: expect.anything() }]);
  });

  test.each([
    ['prompt', true, []],
    ['denied', false, [{ type: 'microphoneDenied' }]],
    ['blocked', false, [{ type: 'microphoneDenied' }]],
  ])('the microphone outcome %s gives hasAudio %s', async (microphone, hasAudio, notices) => {
    const { controller, log } = await startRecording({ microphone });
    const { phase, setup } = controller.state.getState();
    expect(phase.type).toBe('recording');
    expect(setup.configuration).toMatchObject({ hasAudio });
    expect(log.notices).toEqual(notices);
  });

  test('the torch is off after a mode switch', async () => {
    const { controller, sendEvent } = await startRecording();
    controller.controls.setState({ isTorchOn: true });
    await sendEvent(PRESS);
    await sendEvent({ type: 'modeSelected', mode: 'photo' });
    expect(controller.controls.getState().isTorchOn).toBe(false);
  });
});
