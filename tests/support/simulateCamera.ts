import { createCameraController } from '@/application/camera/cameraController';
import { waitForMs } from '@/domain/async';
import { createAppError } from '@/domain/errors';
import { FULL_CAPABILITIES } from '@dev/fakes/fakeCameraCapabilities';
import { createFakeCameraSession } from '@dev/fakes/fakeCameraSession';

import { createTestContext, getScenario } from './testContext';

const START_LATENCY_MS = 120;
const CAPTURE_LATENCY_MS = 40;

/**
 * Runs the real controller against a viewfinder without React, which like a phone's takes time
 * to start and to capture, and aborts what is in progress when it restarts. Needs fake timers.
 */
export async function simulateCamera(outcomes = {}) {
  const context = await createTestContext(outcomes);
  const { environment } = context.services;
  environment.stillSize = { width: 24, height: 32 };
  const log = {
    notices: [],
    reviewedIds: [],
    photoOptions: [],
    /** Photos, burst frames and videos that the camera delivered. */
    deliveredCount: 0,
    /** Captures and recordings that lost their session. */
    abortedCount: 0,
  };
  const controller = createCameraController(context, {
    onNotice: (notice) => log.notices.push(notice),
    onReview: (ids) => log.reviewedIds.push(...ids),
  });
  let closeSession = () => {};

  function openSession(setup) {
    const session = createFakeCameraSession(environment, setup);
    let isOpen = true;
    let recordingCount = 0;

    async function captureStill(capture) {
      await waitForMs(CAPTURE_LATENCY_MS);
      if (!isOpen) {
        if (controller.state.getState().sessionStatus !== 'failed') log.abortedCount++;
        throw createAppError('cancelled', 'The session closed.');
      }
      const still = await capture();
      if (controller.state.getState().mode !== 'night') log.deliveredCount++;
      return still;
    }

    controller.setSession({
      ...session,
      capturePhoto(options) {
        log.photoOptions.push(options);
        return captureStill(() => session.capturePhoto(options));
      },
      captureFrame: () => captureStill(session.captureFrame),
      async startRecording(fileUri) {
        if (recordingCount > 0) log.abortedCount++;
        const recording = await session.startRecording(fileUri);
        recordingCount++;
        if (setup.configuration.type === 'video') log.deliveredCount++;
        return { ...recording, finished: recording.finished.finally(() => recordingCount--) };
      },
    });
    const timer = setTimeout(() => {
      const outcome = getScenario(context).camera;
      if (outcome === 'error') controller.dispatch({ type: 'sessionFailed' });
      else if (outcome !== 'timeout') controller.reportSessionStart(FULL_CAPABILITIES);
    }, START_LATENCY_MS);

    return (hasFailed) => {
      isOpen = false;
      if (!hasFailed) log.abortedCount += recordingCount;
      clearTimeout(timer);
    };
  }

  controller.state.subscribe((state, previous) => {
    const hasFailed = state.sessionStatus === 'failed';
    if (state.setup === previous.setup && hasFailed === (previous.sessionStatus === 'failed'))
      return;
    closeSession(hasFailed);
    closeSession = state.setup.isActive && !hasFailed ? openSession(state.setup) : () => {};
  });

  /** Dispatches `event`, then lets `durationMs` pass. */
  async function sendEvent(event, durationMs = 1000) {
    controller.dispatch(event);
    await jest.advanceTimersByTimeAsync(durationMs);
  }

  await sendEvent({ type: 'visibilityChanged', isVisible: true });
  return { context, controller, log, sendEvent };
}
