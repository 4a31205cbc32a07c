import { reduceCamera } from './cameraMachine';
import { canStartCapture, INITIAL_CAMERA_STATE } from './cameraState';

const SHOW = { type: 'visibilityChanged', isVisible: true };
const HIDE = { type: 'visibilityChanged', isVisible: false };
const START_SESSION = { type: 'sessionStarted' };
const PRESS = { type: 'shutterPressed', timerSeconds: 0 };
const PRESS_WITH_TIMER = { type: 'shutterPressed', timerSeconds: 3 };
const TICK = { type: 'countdownTicked' };
const END_OPERATION = { type: 'operationEnded' };
const START_SAVE = { type: 'saveStarted' };
const LOCK = { type: 'lockRequested', point: { x: 0.2, y: 0.3 } };
const endSave = (pendingId) => ({ type: 'saveEnded', pendingId });
const selectMode = (mode) => ({ type: 'modeSelected', mode });
const RECORD = [
  { type: 'microphoneChecked', isGranted: true },
  selectMode('video'),
  START_SESSION,
  PRESS,
];
const START_RECORDING = { type: 'recordingStarted', startMs: 0 };
const ENABLE_MOTION = [{ type: 'motionSelected', isOn: true }, START_SESSION];

/** Starts from a ready camera. Returns the final state and the effects of the last event. */
function applyEvents(...events) {
  return [SHOW, START_SESSION, ...events].reduce(({ state }, event) => reduceCamera(state, event), {
    state: INITIAL_CAMERA_STATE,
  });
}

describe('the shutter', () => {
  test('ignores a second tap during a capture', () => {
    expect(applyEvents(PRESS, PRESS).effects).toEqual([]);
  });

  test('is free while the last capture is being saved', () => {
    expect(canStartCapture(applyEvents(PRESS, START_SAVE, END_OPERATION).state)).toBe(true);
  });

  test('waits for the session after a change of camera', () => {
    expect(applyEvents({ type: 'positionToggled' }, PRESS).effects).toEqual([]);
  });

  test('stays ready between modes that share a session', () => {
    expect(canStartCapture(applyEvents(selectMode('night')).state)).toBe(true);
  });

  test('starts a burst only in Photo mode', () => {
    expect(applyEvents({ type: 'shutterHeld' }).state.phase.type).toBe('burst');
    expect(applyEvents(selectMode('night'), { type: 'shutterHeld' }).state.phase.type).toBe('idle');
  });
});

describe('the countdown', () => {
  test('captures on its last tick', () => {
    expect(applyEvents(PRESS_WITH_TIMER, TICK, TICK).state.phase.remainingSeconds).toBe(1);
    expect(applyEvents(PRESS_WITH_TIMER, TICK, TICK, TICK).effects).toEqual([
      { type: 'startOperation', operation: 'still' },
    ]);
  });

  test.each([
    PRESS_WITH_TIMER,
    HIDE,
    selectMode('night'),
    { type: 'cancelRequested' },
    { type: 'sessionFailed' },
    { type: 'interruptionChanged', isInterrupted: true },
  ])('is cancelled by $type', (event) => {
    expect(applyEvents(PRESS_WITH_TIMER, TICK, TICK, event, TICK).effects).toEqual([]);
  });
});

describe('a recording', () => {
  test('waits for the answer to the microphone request', () => {
    expect(applyEvents(selectMode('video'), START_SESSION, PRESS).effects).toEqual([]);
  });

  test('is not ended by the second tap of a double tap', () => {
    expect(applyEvents(...RECORD, PRESS).effects).toEqual([]);
  });

  test.each([selectMode('photo'), { type: 'positionToggled' }])('ignores $type', (event) => {
    expect(applyEvents(...RECORD, event).state).toEqual(applyEvents(...RECORD).state);
  });

  test('is stopped before the camera is, when the screen is hidden', () => {
    const hidden = applyEvents(...RECORD, START_RECORDING, HIDE);
    expect(hidden.effects).toEqual([{ type: 'stopOperation' }]);
    expect(hidden.state.setup.isActive).toBe(true);

    const { state } = reduceCamera(hidden.state, END_OPERATION);
    expect(state).toMatchObject({ phase: { type: 'interrupted' }, setup: { isActive: false } });
  });
});

test('a Night merge continues after the camera has stopped', () => {
  const merge = { type: 'nightProgressed', progress: { phase: 'merging', fraction: 0 } };
  const { state } = applyEvents(selectMode('night'), PRESS, merge, HIDE);
  expect(state).toMatchObject({ phase: { type: 'capturing' }, setup: { isActive: false } });
});

describe('the lock', () => {
  test('outlasts a capture and a visit to another screen', () => {
    expect(applyEvents(LOCK, PRESS, END_OPERATION, HIDE, SHOW).state.lockPoint).toBe(LOCK.point);
  });

  test('ends with a tap', () => {
    const tap = { type: 'focusRequested', point: LOCK.point };
    expect(applyEvents(LOCK, tap).state.lockPoint).toBeNull();
  });

  test('ends with a mode switch', () => {
    const { state, effects } = applyEvents(LOCK, selectMode('pro'));
    expect(state.lockPoint).toBeNull();
    expect(effects).toEqual([{ type: 'unlock' }]);
  });
});

describe('the motion buffer', () => {
  test('starts once its session is ready', () => {
    expect(applyEvents(...ENABLE_MOTION).effects).toEqual([{ type: 'startMotionBuffer' }]);
  });

  test('stops before the configuration changes', () => {
    const { state, effects } = applyEvents(...ENABLE_MOTION, selectMode('night'));
    expect(effects).toEqual([{ type: 'stopMotionBuffer' }]);
    expect(state.setup.configuration.type).toBe('motion');
    const stopped = reduceCamera(state, { type: 'motionBufferStopped' });
    expect(stopped.state.setup.configuration.type).toBe('photo');
  });

  test('starts again after the system has restarted the session', () => {
    const events = [...ENABLE_MOTION, START_SESSION, { type: 'motionBufferStopped' }];
    expect(applyEvents(...events).effects).toEqual([{ type: 'startMotionBuffer' }]);
  });
});

describe('Review', () => {
  const CAPTURE = [PRESS, START_SAVE, END_OPERATION];

  test('opens after the last save, with every capture', () => {
    expect(applyEvents(...CAPTURE, ...CAPTURE, endSave('a')).effects).toEqual([]);
    expect(applyEvents(...CAPTURE, ...CAPTURE, endSave('a'), endSave('b')).effects).toEqual([
      { type: 'openReview', ids: ['a', 'b'] },
    ]);
  });

  test.each([PRESS_WITH_TIMER, { type: 'noteSheetToggled', isOpen: true }])(
    'does not open after $type',
    (event) => {
      expect(applyEvents(...CAPTURE, event, endSave('a')).effects).toEqual([]);
    },
  );

  test('leaves a capture that was saved out of sight for the next Review', () => {
    const events = [...CAPTURE, HIDE, endSave('a'), SHOW, START_SESSION];
    expect(applyEvents(...events).state.unreviewedIds).toEqual(['a']);
    expect(applyEvents(...events, ...CAPTURE, endSave('b')).effects).toEqual([
      { type: 'openReview', ids: ['a', 'b'] },
    ]);
  });
});
