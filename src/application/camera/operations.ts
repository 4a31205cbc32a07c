import type { StoreApi } from 'zustand/vanilla';

import { rejectAfterTimeout, throwIfAborted, waitForAbort } from '@/domain/async';
import type { CameraEvent, CameraOperation, CameraState } from '@/domain/camera/cameraState';
import type { Capture } from '@/domain/capture';
import type { JpegStill } from '@/domain/still';
import type { CameraSession } from '@/services/Camera';

import type { AppContext } from '../appContext';
import { createCaptureContext, type CaptureContext } from '../capture/captureContext';
import { requireCaptureCapacity, savePhoto } from '../capture/saveStill';
import { captureNight } from '../night/captureNight';
import { savePortrait } from '../portrait/savePortrait';
import { isPortraitAvailable } from '../portrait/segmentationModel';
import type { MotionBuffer } from '../video/startMotionBuffer';
import { startVideoRecording } from '../video/startVideoRecording';
import { getAppliedFlash, getAppliedProSettings, type CameraControls } from './cameraControls';
import type { CameraNotice } from './cameraNotice';
import { takeBurst } from './takeBurst';

/** Covers the slowest call: a flash photo that focuses and meters first. */
export const CAMERA_TIMEOUT_MS = 10_000;

/** What the controller gives one operation. */
export interface OperationScope {
  context: AppContext;
  session: CameraSession;
  /** The state at the shutter. */
  state: CameraState;
  controls: StoreApi<CameraControls>;
  stopSignal: AbortSignal;
  cancelSignal: AbortSignal;
  getMotionBuffer(): MotionBuffer | null;
  dispatch(event: CameraEvent): void;
  notify(notice: CameraNotice): void;
  /** Follows a save in the background, so that the operation can end before it. */
  trackSave(save: Promise<Capture>, failureType?: 'saveFailed' | 'videoSaveFailed'): void;
}

async function savePortraitStill(
  { context, controls, notify }: OperationScope,
  still: JpegStill,
  captureContext: CaptureContext,
): Promise<Capture> {
  const blur = context.preferences.getState().settings.portraitBlur;
  const { capture, outcome } = await savePortrait(context, { still, captureContext, blur });
  notify({ type: 'portraitSaved', outcome });
  if (outcome === 'failed') {
    controls.setState({ isPortraitAvailable: await isPortraitAvailable(context) });
  }
  return capture;
}

async function runStill(scope: OperationScope): Promise<void> {
  const { context, session, state, controls } = scope;
  await requireCaptureCapacity(context);
  const values = controls.getState();
  const proSettings = state.mode === 'pro' ? getAppliedProSettings(values) : null;
  const captureContext = createCaptureContext(context, state.mode, proSettings);
  const playsSound = context.preferences.getState().settings.shutterSound;
  const photo = session.capturePhoto({ flash: getAppliedFlash(values), playsSound });
  controls.setState({ shutterCount: values.shutterCount + 1 });
  context.services.haptics.play('impact');

  const still = await rejectAfterTimeout(photo, CAMERA_TIMEOUT_MS);
  const motionBuffer = scope.getMotionBuffer();
  if (motionBuffer) {
    scope.trackSave(motionBuffer.saveMotionPhoto(still, captureContext));
  } else if (state.mode === 'portrait') {
    scope.trackSave(savePortraitStill(scope, still, captureContext));
  } else {
    scope.trackSave(savePhoto(context, still, captureContext));
  }
}

/** The shutter waits for the merge, because two bursts of Night frames do not fit in memory. */
async function runNight(scope: OperationScope): Promise<void> {
  const { context, session, state, controls } = scope;
  await requireCaptureCapacity(context);
  context.services.haptics.play('impact');
  const { capture, outcome } = await captureNight(context, {
    session,
    captureContext: createCaptureContext(context, 'night'),
    skipsLock: state.lockPoint !== null || !controls.getState().capabilities?.canLock,
    signal: scope.stopSignal,
    cancelSignal: scope.cancelSignal,
    onProgress: (progress) => scope.dispatch({ type: 'nightProgressed', progress }),
  });
  scope.notify({ type: 'nightSaved', outcome });
  scope.trackSave(Promise.resolve(capture));
}

function runBurst(scope: OperationScope): Promise<void> {
  return takeBurst(scope.context, {
    session: scope.session,
    signal: scope.stopSignal,
    onFrame(save) {
      scope.trackSave(save);
      scope.dispatch({ type: 'burstFrameTaken' });
      scope.context.services.haptics.play('selection');
    },
  });
}

async function runVideo(scope: OperationScope): Promise<void> {
  const { context, session, stopSignal } = scope;
  await context.mediaStore.requireFreeSpace();
  throwIfAborted(stopSignal);
  context.services.haptics.play('impact');
  const recording = await startVideoRecording(
    context,
    session,
    createCaptureContext(context, 'video'),
  );
  scope.trackSave(recording.saved, 'videoSaveFailed');
  scope.dispatch({ type: 'recordingStarted', startMs: Date.now() });
  const releaseWakeLock = context.services.system.keepScreenAwake();
  await Promise.race([recording.stopped, waitForAbort(stopSignal).then(recording.stop)]);
  releaseWakeLock();
}

/** Each settles when the shutter is free again, and no camera call can keep it from settling. */
export const OPERATIONS: Record<CameraOperation, (scope: OperationScope) => Promise<void>> = {
  still: runStill,
  night: runNight,
  burst: runBurst,
  video: runVideo,
};
