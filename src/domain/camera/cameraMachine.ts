import type { CaptureMode } from '../capture';
import {
  canStartCapture,
  isOperationRunning,
  isIdleOrInterrupted,
  isSessionUsable,
  type CameraEffect,
  type CameraEvent,
  type CameraState,
  type CameraTransition,
} from './cameraState';
import { reconcileState } from './reconcileState';

function changeState(
  state: CameraState,
  changes: Partial<CameraState> = {},
  ...effects: CameraEffect[]
): CameraTransition {
  return { state: { ...state, ...changes }, effects };
}

function startCapture(state: CameraState): CameraTransition {
  if (state.mode === 'video') {
    const phase = { type: 'recording', startMs: null } as const;
    return changeState(state, { phase }, { type: 'startOperation', operation: 'video' });
  }
  const phase = { type: 'capturing', nightProgress: null } as const;
  const operation = state.mode === 'night' ? 'night' : 'still';
  return changeState(state, { phase }, { type: 'startOperation', operation });
}

function continueCountdown(state: CameraState, totalSeconds: number, remainingSeconds: number) {
  if (remainingSeconds === 0) return startCapture(state);
  const phase = { type: 'countdown', totalSeconds, remainingSeconds } as const;
  return changeState(state, { phase }, { type: 'scheduleCountdownTick' });
}

function stopPhase(state: CameraState): CameraTransition {
  const { phase } = state;
  if (phase.type === 'countdown') return changeState(state, { phase: { type: 'idle' } });
  // The second tap of a double tap arrives before the recording starts, and must not end it.
  const isStoppable = phase.type === 'recording' ? phase.startMs !== null : phase.type === 'burst';
  return isStoppable ? changeState(state, {}, { type: 'stopOperation' }) : changeState(state);
}

function startBurst(state: CameraState): CameraTransition {
  const phase = { type: 'burst', frameCount: 0 } as const;
  return changeState(state, { phase }, { type: 'startOperation', operation: 'burst' });
}

function selectMode(state: CameraState, mode: CaptureMode): CameraTransition {
  if (mode === state.mode || isOperationRunning(state.phase)) return changeState(state);
  const effects: CameraEffect[] = [];
  if (state.lockPoint) effects.push({ type: 'unlock' });
  if (mode === 'video') effects.push({ type: 'checkMicrophone', mayPrompt: true });
  return changeState(state, { mode, lockPoint: null, phase: { type: 'idle' } }, ...effects);
}

function changeVisibility(state: CameraState, isVisible: boolean): CameraTransition {
  if (!isVisible) return changeState(state, { isVisible });
  return changeState(state, { isVisible }, { type: 'checkMicrophone', mayPrompt: false });
}

function restartSession(state: CameraState): CameraTransition {
  if (state.motionBufferStatus !== 'running') return changeState(state, { sessionStatus: 'ready' });
  // The restart has ended the buffer's recording, so the buffer starts again too.
  const changes = { sessionStatus: 'ready', motionBufferStatus: 'stopping' } as const;
  return changeState(state, changes, { type: 'stopMotionBuffer' });
}

function canMeter(state: CameraState): boolean {
  return isSessionUsable(state) && state.phase.type !== 'capturing' && state.phase.type !== 'burst';
}

function applyEvent(state: CameraState, event: CameraEvent): CameraTransition {
  const { phase } = state;
  const unchanged = changeState(state);
  switch (event.type) {
    case 'visibilityChanged':
      return changeVisibility(state, event.isVisible);
    case 'interruptionChanged':
      return changeState(state, { isSystemInterrupted: event.isInterrupted });
    case 'noteSheetToggled':
      return changeState(state, { isNoteSheetOpen: event.isOpen });
    case 'sessionStarted':
      return restartSession(state);
    case 'sessionFailed':
      // The failed viewfinder is unmounted, which ends its lock and its interruption reports.
      return changeState(state, {
        sessionStatus: 'failed',
        lockPoint: null,
        isSystemInterrupted: false,
      });
    case 'retryRequested':
      if (state.sessionStatus !== 'failed') return unchanged;
      return changeState(state, { sessionStatus: 'starting' });

    case 'modeSelected':
      return selectMode(state, event.mode);
    case 'positionToggled':
      if (!isIdleOrInterrupted(phase)) return unchanged;
      return changeState(state, {
        position: state.position === 'back' ? 'front' : 'back',
        lockPoint: null,
      });
    case 'motionSelected':
      return changeState(state, { isMotionOn: event.isOn });
    case 'resolutionSelected':
      return changeState(state, { videoResolution: event.resolution });
    case 'microphoneChecked':
      return changeState(state, { hasMicrophone: event.isGranted });

    case 'focusRequested':
      if (!canMeter(state)) return unchanged;
      return changeState(state, { lockPoint: null }, { type: 'focus', point: event.point });
    case 'lockRequested':
      if (!canMeter(state)) return unchanged;
      return changeState(state, { lockPoint: event.point }, { type: 'lock', point: event.point });
    case 'lockFailed':
      if (state.lockPoint !== event.point) return unchanged;
      return changeState(state, { lockPoint: null }, { type: 'unlock' });

    case 'shutterPressed':
      if (!canStartCapture(state)) return stopPhase(state);
      return continueCountdown(state, event.timerSeconds, event.timerSeconds);
    case 'shutterHeld':
      return canStartCapture(state) && state.mode === 'photo'
        ? startBurst(state)
        : stopPhase(state);
    case 'shutterReleased':
      return phase.type === 'burst' ? stopPhase(state) : unchanged;
    case 'cancelRequested':
      if (phase.type !== 'capturing') return stopPhase(state);
      return changeState(state, {}, { type: 'cancelOperation' });
    case 'countdownTicked':
      if (phase.type !== 'countdown') return unchanged;
      return continueCountdown(state, phase.totalSeconds, phase.remainingSeconds - 1);

    case 'nightProgressed':
      if (phase.type !== 'capturing') return unchanged;
      return changeState(state, { phase: { ...phase, nightProgress: event.progress } });
    case 'burstFrameTaken':
      if (phase.type !== 'burst') return unchanged;
      return changeState(state, { phase: { ...phase, frameCount: phase.frameCount + 1 } });
    case 'recordingStarted':
      if (phase.type !== 'recording') return unchanged;
      return changeState(state, { phase: { ...phase, startMs: event.startMs } });
    case 'operationEnded':
      return changeState(state, { phase: { type: 'idle' } });
    case 'motionBufferStopped':
      return changeState(state, { motionBufferStatus: 'stopped' });

    case 'saveStarted':
      return changeState(state, { runningSaveCount: state.runningSaveCount + 1 });
    case 'saveEnded':
      return changeState(state, {
        runningSaveCount: state.runningSaveCount - 1,
        ...(event.pendingId !== null && {
          unreviewedIds: [...state.unreviewedIds, event.pendingId],
          isReviewDue: true,
        }),
      });
  }
}

/** The camera's state machine. An event that is invalid in `state` changes nothing. */
export function reduceCamera(state: CameraState, event: CameraEvent): CameraTransition {
  return reconcileState(applyEvent(state, event));
}
