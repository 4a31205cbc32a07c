import fc from 'fast-check';

import { captureTable } from '@/data/captureRepository';
import { canStartCapture } from '@/domain/camera/cameraState';
import { CAPTURE_MODES, getCapturePaths } from '@/domain/capture';
import { simulateCamera } from '@tests/support/simulateCamera';
import { getScenario, listFilePaths } from '@tests/support/testContext';

const SETTLE_MS = 60_000;
const POINT = { x: 0.3, y: 0.6 };

const createWeightedChoice = (weight, ...values) => ({
  weight,
  arbitrary: fc.constantFrom(...values),
});

/** Each is an event, or a change of how the phone behaves. */
const actions = fc.oneof(
  createWeightedChoice(8, { type: 'shutterPressed', timerSeconds: 0 }),
  createWeightedChoice(1, { type: 'shutterPressed', timerSeconds: 3 }),
  createWeightedChoice(
    3,
    { type: 'shutterHeld' },
    { type: 'shutterReleased' },
    { type: 'cancelRequested' },
  ),
  createWeightedChoice(
    4,
    ...CAPTURE_MODES.map((mode) => ({
      type: 'modeSelected',
      mode,
    })),
  ),
  createWeightedChoice(
    2,
    { type: 'positionToggled' },
    ...[true, false].map((isOn) => ({ type: 'motionSelected', isOn })),
  ),
  createWeightedChoice(
    1,
    { type: 'focusRequested', point: POINT },
    { type: 'lockRequested', point: POINT },
  ),
  createWeightedChoice(
    3,
    ...[false, true, true].map((isVisible) => ({ type: 'visibilityChanged', isVisible })),
  ),
  createWeightedChoice(
    1,
    ...[true, false, false].map((isInterrupted) => ({
      type: 'interruptionChanged',
      isInterrupted,
    })),
  ),
  createWeightedChoice(
    1,
    { type: 'sessionFailed' },
    { type: 'retryRequested' },
    { type: 'retryRequested' },
  ),
  createWeightedChoice(
    1,
    ...['error', 'timeout', 'granted', 'granted'].map((camera) => ({ outcomes: { camera } })),
  ),
  createWeightedChoice(
    1,
    ...['low', 'success', 'success'].map((storage) => ({ outcomes: { storage } })),
  ),
);
const steps = fc.array(fc.tuple(actions, fc.constantFrom(0, 20, 150, 150, 600, 3500)), {
  minLength: 15,
  maxLength: 30,
});

async function runSteps({ context, sendEvent }, stepList) {
  for (const [action, durationMs] of stepList) {
    if (action.outcomes) Object.assign(getScenario(context), action.outcomes);
    else await sendEvent(action, durationMs);
  }
}

/** Does only what a user could: leaves the screen, returns and retries. */
async function restoreCamera({ context, sendEvent }) {
  await sendEvent({ type: 'visibilityChanged', isVisible: false }, SETTLE_MS);
  Object.assign(getScenario(context), { camera: 'granted', storage: 'success' });
  await sendEvent({ type: 'interruptionChanged', isInterrupted: false });
  await sendEvent({ type: 'visibilityChanged', isVisible: true });
  await sendEvent({ type: 'retryRequested' });
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('no sequence of events loses a capture, blocks the shutter or leaves a file', async () => {
  let totalCaptureCount = 0;
  const property = fc.asyncProperty(steps, async (stepList) => {
    jest.clearAllTimers();
    // These outcomes skip the slow shaders, and still save through Night and Portrait.
    const camera = await simulateCamera({ motion: 'shaking', person: 'error' });
    const { context, controller, log, sendEvent } = camera;
    await runSteps(camera, stepList);
    await restoreCamera(camera);
    expect(canStartCapture(controller.state.getState())).toBe(true);

    await sendEvent({ type: 'visibilityChanged', isVisible: false }, SETTLE_MS);
    const state = controller.state.getState();
    expect(state).toMatchObject({ runningSaveCount: 0, setup: { isActive: false } });
    expect(jest.getTimerCount()).toBe(0);
    expect(context.services.system.state.wakeLockCount).toBe(0);

    const captures = await captureTable.select(context.database);
    const nightCount = log.notices.filter(({ type }) => type === 'nightSaved').length;
    expect(log.abortedCount).toBe(0);
    expect(captures).toHaveLength(log.deliveredCount + nightCount);
    expect([...log.reviewedIds, ...state.unreviewedIds].sort()).toEqual(
      captures.map(({ id }) => id).sort(),
    );
    expect(listFilePaths(context)).toEqual(captures.flatMap(getCapturePaths).sort());
    totalCaptureCount += captures.length;
  });
  await fc.assert(property, { numRuns: 60 });
  expect(totalCaptureCount).toBeGreaterThan(100);
});
