import { createStore, type StoreApi } from 'zustand/vanilla';

import { rejectAfterTimeout } from '@/domain/async';
import { reduceCamera } from '@/domain/camera/cameraMachine';
import {
  INITIAL_CAMERA_STATE,
  isAwaitingSession,
  type CameraEffect,
  type CameraEvent,
  type CameraOperation,
  type CameraState,
} from '@/domain/camera/cameraState';
import { getErrorCode } from '@/domain/errors';
import type { Point } from '@/domain/geometry';
import type { CameraCapabilities, CameraSession } from '@/services/Camera';

import type { AppContext } from '../appContext';
import { isPortraitAvailable } from '../portrait/segmentationModel';
import { startMotionBuffer, type MotionBuffer } from '../video/startMotionBuffer';
import { INITIAL_CAMERA_CONTROLS, type CameraControls } from './cameraControls';
import type { CameraNotice } from './cameraNotice';
import { CAMERA_TIMEOUT_MS, OPERATIONS, type OperationScope } from './operations';

const COUNTDOWN_TICK_MS = 1000;

export interface CameraListener {
  onNotice(notice: CameraNotice): void;
  onReview(ids: string[]): void;
}

export interface CameraController {
  state: StoreApi<CameraState>;
  controls: StoreApi<CameraControls>;
  dispatch(event: CameraEvent): void;
  setSession(session: CameraSession | null): void;
  reportSessionStart(capabilities: CameraCapabilities): void;
  checkPortraitAvailability(): Promise<void>;
}

/** Feeds events to the state machine and performs the effects that it returns. */
export function createCameraController(
  context: AppContext,
  listener: CameraListener,
): CameraController {
  const { camera, haptics } = context.services;
  const state = createStore(() => INITIAL_CAMERA_STATE);
  const controls = createStore(() => INITIAL_CAMERA_CONTROLS);
  let session: CameraSession | null = null;
  let motionBuffer: MotionBuffer | null = null;
  let abortControllers = { stop: new AbortController(), cancel: new AbortController() };
  let countdownTimer: ReturnType<typeof setTimeout> | undefined;
  let sessionTimer: ReturnType<typeof setTimeout> | undefined;

  function dispatch(event: CameraEvent): void {
    const previous = state.getState();
    const { state: next, effects } = reduceCamera(previous, event);
    state.setState(next, true);
    if (next.phase.type !== 'countdown') clearTimeout(countdownTimer);
    if (next.setup !== previous.setup) controls.setState({ isTorchOn: false });
    if (next.setup !== previous.setup || isAwaitingSession(next) !== isAwaitingSession(previous)) {
      clearTimeout(sessionTimer);
      if (isAwaitingSession(next)) sessionTimer = setTimeout(failSession, CAMERA_TIMEOUT_MS);
    }
    effects.forEach(performEffect);
  }

  function failSession(): void {
    dispatch({ type: 'sessionFailed' });
  }

  function requireSession(): CameraSession {
    if (!session) throw new Error('No viewfinder is mounted, so session is null.');
    return session;
  }

  async function callSession(call: (current: CameraSession) => Promise<void>): Promise<void> {
    await rejectAfterTimeout(call(requireSession()), CAMERA_TIMEOUT_MS);
  }

  const trackSave: OperationScope['trackSave'] = (save, failureType = 'saveFailed') => {
    dispatch({ type: 'saveStarted' });
    save.then(
      ({ id, status }) =>
        dispatch({ type: 'saveEnded', pendingId: status === 'pending' ? id : null }),
      (error) => {
        listener.onNotice({ type: failureType, error });
        dispatch({ type: 'saveEnded', pendingId: null });
      },
    );
  };

  async function runOperation(operation: CameraOperation): Promise<void> {
    abortControllers = { stop: new AbortController(), cancel: new AbortController() };
    try {
      await OPERATIONS[operation]({
        context,
        session: requireSession(),
        state: state.getState(),
        controls,
        stopSignal: abortControllers.stop.signal,
        cancelSignal: abortControllers.cancel.signal,
        getMotionBuffer: () => motionBuffer,
        dispatch,
        notify: listener.onNotice,
        trackSave,
      });
    } catch (error) {
      const code = getErrorCode(error);
      if (code !== 'cancelled') listener.onNotice({ type: 'captureFailed', error });
      // A session that has timed out recovers only through a restart.
      if (code === 'timeout') failSession();
    }
    dispatch({ type: 'operationEnded' });
  }

  async function lockAtPoint(point: Point): Promise<void> {
    haptics.play('impact');
    try {
      await callSession((current) => current.lockExposureAndFocus(point));
    } catch {
      // A later tap or lock rejects this one, which is no failure for the user.
      if (state.getState().lockPoint === point) listener.onNotice({ type: 'lockFailed' });
      dispatch({ type: 'lockFailed', point });
    }
  }

  async function checkMicrophone(mayPrompt: boolean): Promise<void> {
    const { microphonePermission } = camera;
    let status = await microphonePermission.getStatus().catch(() => 'denied');
    if (status === 'undetermined') {
      if (!mayPrompt) return;
      status = await microphonePermission.request().catch(() => 'denied');
    }
    const isGranted = status === 'granted';
    dispatch({ type: 'microphoneChecked', isGranted });
    if (mayPrompt && !isGranted) listener.onNotice({ type: 'microphoneDenied' });
  }

  async function stopMotionBuffer(): Promise<void> {
    const stop = motionBuffer?.stop();
    motionBuffer = null;
    await stop;
    dispatch({ type: 'motionBufferStopped' });
  }

  function performEffect(effect: CameraEffect): unknown {
    switch (effect.type) {
      case 'startOperation':
        return runOperation(effect.operation);
      case 'stopOperation':
        return abortControllers.stop.abort();
      case 'cancelOperation':
        return abortControllers.cancel.abort();
      case 'scheduleCountdownTick':
        countdownTimer = setTimeout(() => dispatch({ type: 'countdownTicked' }), COUNTDOWN_TICK_MS);
        return haptics.play('selection');
      // After a failed focus or unlock, the camera meters automatically.
      case 'focus':
        return Promise.allSettled([callSession((current) => current.focus(effect.point))]);
      case 'unlock':
        return Promise.allSettled([callSession((current) => current.unlockExposureAndFocus())]);
      case 'lock':
        return lockAtPoint(effect.point);
      case 'checkMicrophone':
        return checkMicrophone(effect.mayPrompt);
      case 'startMotionBuffer':
        motionBuffer = session && startMotionBuffer(context, session);
        return;
      case 'stopMotionBuffer':
        return stopMotionBuffer();
      case 'openReview':
        return listener.onReview(effect.ids);
    }
  }

  return {
    state,
    controls,
    dispatch,
    setSession(nextSession) {
      session = nextSession;
    },
    reportSessionStart(capabilities) {
      controls.setState({ capabilities });
      dispatch({ type: 'sessionStarted' });
    },
    async checkPortraitAvailability() {
      controls.setState({ isPortraitAvailable: await isPortraitAvailable(context) });
    },
  };
}
