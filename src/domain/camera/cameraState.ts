import type { CaptureMode } from '../capture';
import type { Point } from '../geometry';
import type { NightProgress } from '../night';
import type { VideoResolution } from '../settings';

/** `capturing`, `burst` and `recording` each run one operation, and end only when it has. */
export type CameraPhase =
  | { type: 'idle' }
  | { type: 'countdown'; totalSeconds: number; remainingSeconds: number }
  | { type: 'capturing'; nightProgress: NightProgress | null }
  | { type: 'burst'; frameCount: number }
  /** `startMs` is null until the camera has started to record. */
  | { type: 'recording'; startMs: number | null }
  /** The screen is hidden, or the system has taken the camera. */
  | { type: 'interrupted' };

/** The viewfinder props whose change restarts the session. */
export interface SessionSetup {
  configuration:
    | { type: 'photo' }
    | { type: 'motion' }
    | { type: 'video'; resolution: VideoResolution; hasAudio: boolean };
  position: 'back' | 'front';
  isPro: boolean;
  isActive: boolean;
}

export interface CameraState {
  phase: CameraPhase;
  mode: CaptureMode;
  position: SessionSetup['position'];
  isMotionOn: boolean;
  videoResolution: VideoResolution;
  /** Null until the user has answered the permission request. */
  hasMicrophone: boolean | null;
  lockPoint: Point | null;
  isVisible: boolean;
  isSystemInterrupted: boolean;
  isNoteSheetOpen: boolean;
  /** What the viewfinder runs. It follows the selection once nothing uses the session. */
  setup: SessionSetup;
  sessionStatus: 'starting' | 'ready' | 'failed';
  motionBufferStatus: 'stopped' | 'running' | 'stopping';
  runningSaveCount: number;
  /** The pending captures that were made since the last Review. */
  unreviewedIds: string[];
  /** One of them was saved during this visit to the screen. */
  isReviewDue: boolean;
}

export type CameraEvent =
  | { type: 'visibilityChanged'; isVisible: boolean }
  | { type: 'interruptionChanged'; isInterrupted: boolean }
  | { type: 'noteSheetToggled'; isOpen: boolean }
  | { type: 'sessionStarted' }
  | { type: 'sessionFailed' }
  | { type: 'retryRequested' }
  | { type: 'modeSelected'; mode: CaptureMode }
  | { type: 'positionToggled' }
  | { type: 'motionSelected'; isOn: boolean }
  | { type: 'resolutionSelected'; resolution: VideoResolution }
  | { type: 'microphoneChecked'; isGranted: boolean }
  | { type: 'focusRequested'; point: Point }
  | { type: 'lockRequested'; point: Point }
  | { type: 'lockFailed'; point: Point }
  | { type: 'shutterPressed'; timerSeconds: number }
  | { type: 'shutterHeld' }
  | { type: 'shutterReleased' }
  | { type: 'cancelRequested' }
  | { type: 'countdownTicked' }
  | { type: 'nightProgressed'; progress: NightProgress }
  | { type: 'burstFrameTaken' }
  | { type: 'recordingStarted'; startMs: number }
  | { type: 'operationEnded' }
  | { type: 'motionBufferStopped' }
  | { type: 'saveStarted' }
  /** `pendingId` is null when the save failed or the capture needs no Review. */
  | { type: 'saveEnded'; pendingId: string | null };

export type CameraOperation = 'still' | 'night' | 'burst' | 'video';

export type CameraEffect =
  | { type: 'startOperation'; operation: CameraOperation }
  /** Ends the operation early and keeps what it has captured. */
  | { type: 'stopOperation' }
  /** Ends a Night operation without saving. */
  | { type: 'cancelOperation' }
  | { type: 'scheduleCountdownTick' }
  | { type: 'focus'; point: Point }
  | { type: 'lock'; point: Point }
  | { type: 'unlock' }
  | { type: 'checkMicrophone'; mayPrompt: boolean }
  | { type: 'startMotionBuffer' }
  | { type: 'stopMotionBuffer' }
  | { type: 'openReview'; ids: string[] };

export interface CameraTransition {
  state: CameraState;
  effects: CameraEffect[];
}

export const INITIAL_CAMERA_STATE: CameraState = {
  phase: { type: 'interrupted' },
  mode: 'photo',
  position: 'back',
  isMotionOn: false,
  videoResolution: '1080p',
  hasMicrophone: null,
  lockPoint: null,
  isVisible: false,
  isSystemInterrupted: false,
  isNoteSheetOpen: false,
  setup: { configuration: { type: 'photo' }, position: 'back', isPro: false, isActive: false },
  sessionStatus: 'starting',
  motionBufferStatus: 'stopped',
  runningSaveCount: 0,
  unreviewedIds: [],
  isReviewDue: false,
};

function getSelectedConfiguration(state: CameraState): SessionSetup['configuration'] {
  if (state.mode === 'video') {
    const hasAudio = state.hasMicrophone === true;
    return { type: 'video', resolution: state.videoResolution, hasAudio };
  }
  return { type: state.mode === 'photo' && state.isMotionOn ? 'motion' : 'photo' };
}

export function getSelectedSetup(state: CameraState): SessionSetup {
  return {
    configuration: getSelectedConfiguration(state),
    position: state.position,
    isPro: state.mode === 'pro',
    isActive: state.isVisible,
  };
}

export function isSetupCurrent(state: CameraState): boolean {
  return JSON.stringify(state.setup) === JSON.stringify(getSelectedSetup(state));
}

export function isCameraAvailable(state: CameraState): boolean {
  return state.isVisible && !state.isSystemInterrupted;
}

export function isSessionUsable(state: CameraState): boolean {
  return isCameraAvailable(state) && state.sessionStatus === 'ready';
}

export function isOperationRunning({ type }: CameraPhase): boolean {
  return type === 'capturing' || type === 'burst' || type === 'recording';
}

export function isIdleOrInterrupted({ type }: CameraPhase): boolean {
  return type === 'idle' || type === 'interrupted';
}

export function canStartCapture(state: CameraState): boolean {
  const isAwaitingMicrophone = state.mode === 'video' && state.hasMicrophone === null;
  return (
    state.phase.type === 'idle' &&
    isSessionUsable(state) &&
    isSetupCurrent(state) &&
    !isAwaitingMicrophone
  );
}

export function isAwaitingSession(state: CameraState): boolean {
  return isCameraAvailable(state) && state.setup.isActive && state.sessionStatus === 'starting';
}
