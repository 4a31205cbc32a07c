import {
  getSelectedSetup,
  isCameraAvailable,
  isOperationRunning,
  isSessionUsable,
  isSetupCurrent,
  type CameraPhase,
  type CameraState,
  type CameraTransition,
} from './cameraState';

/** A Night merge is the only part of an operation that runs without the camera. */
function needsSession(phase: CameraPhase): boolean {
  const isMerging = phase.type === 'capturing' && phase.nightProgress?.phase === 'merging';
  return isOperationRunning(phase) && !isMerging;
}

function reconcilePhase(state: CameraState): CameraTransition {
  const { phase } = state;
  if (isOperationRunning(phase)) {
    return { state, effects: isSessionUsable(state) ? [] : [{ type: 'stopOperation' }] };
  }
  const canCountDown = isSessionUsable(state) && isSetupCurrent(state);
  if (phase.type === 'countdown' && canCountDown) return { state, effects: [] };
  const type = isCameraAvailable(state) ? 'idle' : 'interrupted';
  return { state: type === phase.type ? state : { ...state, phase: { type } }, effects: [] };
}

function reconcileMotionBuffer(state: CameraState): CameraTransition {
  const isNeeded =
    state.setup.configuration.type === 'motion' && isSessionUsable(state) && isSetupCurrent(state);
  if (isNeeded && state.motionBufferStatus === 'stopped') {
    const effects = [{ type: 'startMotionBuffer' } as const];
    return { state: { ...state, motionBufferStatus: 'running' }, effects };
  }
  if (!isNeeded && state.motionBufferStatus === 'running' && !needsSession(state.phase)) {
    const effects = [{ type: 'stopMotionBuffer' } as const];
    return { state: { ...state, motionBufferStatus: 'stopping' }, effects };
  }
  return { state, effects: [] };
}

/** Restarting the session would lose a picture or a segment that is being taken. */
function reconcileSetup(state: CameraState): CameraTransition {
  const isSessionInUse = needsSession(state.phase) || state.motionBufferStatus !== 'stopped';
  if (isSessionInUse || isSetupCurrent(state)) return { state, effects: [] };
  const setup = getSelectedSetup(state);
  return { state: { ...state, setup, sessionStatus: 'starting' }, effects: [] };
}

function reconcileReview(state: CameraState): CameraTransition {
  if (!state.isReviewDue) return { state, effects: [] };
  if (!state.isVisible) return { state: { ...state, isReviewDue: false }, effects: [] };
  if (state.phase.type !== 'idle' || state.runningSaveCount > 0 || state.isNoteSheetOpen) {
    return { state, effects: [] };
  }
  return {
    state: { ...state, isReviewDue: false, unreviewedIds: [] },
    effects: [{ type: 'openReview', ids: state.unreviewedIds }],
  };
}

/** Applies the rules that hold after every event, whichever it was. */
export function reconcileState(transition: CameraTransition): CameraTransition {
  return [reconcilePhase, reconcileMotionBuffer, reconcileSetup, reconcileReview].reduce(
    (previous, applyRule) => {
      const { state, effects } = applyRule(previous.state);
      return { state, effects: [...previous.effects, ...effects] };
    },
    transition,
  );
}
