import { act, fireEvent, screen } from 'expo-router/testing-library';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { updateSettings } from '@/application/preferences';
import { listCapturesByStatus } from '@/data/captureRepository';
import { decodeFakeVideo } from '@dev/fakes/fakeVideo';
import {
  advanceTime,
  changeAppState,
  fireAccessibilityAction,
  pressControl,
  renderApp,
} from '@tests/support/renderApp';
import { createTestContext, getScenario } from '@tests/support/testContext';

/** Preview-before-save is off unless `settings` says otherwise, so the Camera stays on screen. */
async function openCamera(outcomes = {}, settings = {}) {
  const context = await createTestContext(outcomes);
  context.services.environment.stillSize = { width: 96, height: 128 };
  await updateSettings(context, { previewBeforeSave: false, ...settings });
  await renderApp(context);
  return context;
}

const listKeptCaptures = (context) => listCapturesByStatus(context.database, 'kept');

async function fireGesture(testId, event) {
  // Gesture Handler takes a render's callbacks in a later task.
  await advanceTime();
  await act(async () => fireGestureHandler(getByGestureTestId(testId), [event, event, event]));
}

test('without camera access, the shutter is disabled and the Gallery opens', async () => {
  await openCamera({ camera: 'blocked' });
  expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Take photo' })).toBeDisabled();
  await pressControl('Gallery');
  expect(screen).toHavePathname('/gallery');
});

test('an unresponsive camera times out, and a retry restores it', async () => {
  const context = await openCamera({ camera: 'timeout' });
  await pressControl('Take photo');
  await advanceTime(10_000);
  expect(screen.getByText('The camera stopped')).toBeOnTheScreen();

  getScenario(context).camera = 'granted';
  await pressControl('Try again');
  await pressControl('Take photo');
  expect(await listKeptCaptures(context)).toHaveLength(1);
});

test('the camera runs only while its screen is in front', async () => {
  await openCamera();
  await changeAppState('background');
  expect(screen.getByTestId('inactive-camera')).toBeTruthy();
  await changeAppState('active');
  expect(screen.getByTestId('active-camera')).toBeTruthy();

  fireEvent(screen.getByRole('switch', { name: 'Watermark' }), 'longPress');
  await advanceTime();
  expect(screen).toHavePathname('/watermark');
  expect(screen.getByTestId('inactive-camera', { includeHiddenElements: true })).toBeTruthy();
});

test('low storage refuses the capture', async () => {
  const context = await openCamera({ storage: 'low' });
  await pressControl('Take photo');
  expect(screen.getByText('Not enough storage')).toBeOnTheScreen();
  expect(await listKeptCaptures(context)).toEqual([]);
});

test('a timed photo can be cancelled, and has the time of the shutter', async () => {
  const context = await openCamera({}, { timerSeconds: 3 });
  await pressControl('Timer 3 seconds');
  expect(screen.getByText('Timer 10 seconds')).toBeOnTheScreen();
  await pressControl('Take photo');
  await advanceTime(9000);
  await pressControl('Cancel timer');

  const tapMs = Date.now();
  await pressControl('Take photo');
  await advanceTime(10_000);
  const captures = await listKeptCaptures(context);
  expect(captures.map(({ createdAt }) => Date.parse(createdAt) - tapMs)).toEqual([10_000]);
});

test('a long press locks until a tap or a swipe to another mode', async () => {
  await openCamera();
  await fireGesture('viewfinder-hold', { x: 100, y: 100 });
  expect(screen.getByText('Exposure and focus locked')).toBeOnTheScreen();
  await fireGesture('viewfinder-tap', { x: 50, y: 50 });
  expect(screen.queryByText('Exposure and focus locked')).toBeNull();

  fireAccessibilityAction(screen.getByRole('button', { name: 'Focus' }), 'lock');
  expect(screen.getByText('Exposure and focus locked')).toBeOnTheScreen();
  await fireGesture('mode-strip-swipe', { translationX: -80 });
  expect(screen.getByRole('tab', { name: 'Photo' })).not.toBeSelected();
  expect(screen.queryByText('Exposure and focus locked')).toBeNull();
});

test('a screen reader starts and stops a burst without holding', async () => {
  const context = await openCamera();
  fireAccessibilityAction(screen.getByRole('button', { name: 'Take photo' }), 'burst');
  await advanceTime(350);
  await pressControl('Stop burst');
  await advanceTime(1000);
  expect(await listKeptCaptures(context)).toHaveLength(4);
});

test('a Pro capture stores the values that its camera applied', async () => {
  const context = await openCamera();
  await pressControl('Pro', 'tab');
  await fireGesture('pro-ruler', { x: 390 });
  await pressControl('ISO, Auto', 'tab');
  fireAccessibilityAction(screen.getByRole('adjustable', { name: 'ISO' }), 'increment');
  await pressControl('Take photo');
  await advanceTime(1000);

  await pressControl('Switch to the front camera');
  expect(screen.getByText('ISO can’t be set on this camera.')).toBeOnTheScreen();
  await pressControl('Take photo');
  expect((await listKeptCaptures(context)).map((capture) => capture.proSettings)).toEqual([
    { ev: 2, iso: 50, wbKelvin: null },
    { ev: 2, iso: null, wbKelvin: null },
  ]);
});

test('Night counts down, and says when shake left a single shot', async () => {
  const context = await openCamera({ motion: 'shaking' });
  await pressControl('Night', 'tab');
  await pressControl('Take night photo');
  expect(screen.getByText('Hold steady')).toBeOnTheScreen();
  await advanceTime(3000);
  expect(screen.getByText(/The phone moved too much/)).toBeOnTheScreen();
  expect(await listKeptCaptures(context)).toHaveLength(1);
});

test('a cancelled Night photo is not saved', async () => {
  const context = await openCamera();
  await pressControl('Night', 'tab');
  await pressControl('Take night photo');
  await advanceTime(600);
  await pressControl('Cancel');
  await advanceTime(3000);
  expect(screen.getByRole('button', { name: 'Take night photo' })).toBeEnabled();
  expect(await listKeptCaptures(context)).toEqual([]);
});

test('Portrait stores the blur strength, and says when it finds no person', async () => {
  const context = await openCamera({ person: 'none' });
  await pressControl('Portrait', 'tab');
  await pressControl('High', 'radio');
  await pressControl('Take portrait');
  expect(await screen.findByText('No person found. Saved without blur.')).toBeOnTheScreen();
  expect(await context.database.select('SELECT portraitBlur FROM settings')).toEqual([
    { portraitBlur: 'high' },
  ]);
});

test('Portrait is hidden where the model cannot run', async () => {
  await openCamera({ person: 'unsupported' });
  expect(screen.queryByRole('tab', { name: 'Portrait' })).toBeNull();
  expect(screen.getByRole('tab', { name: 'Night' })).toBeOnTheScreen();
});

test('Portrait is withdrawn when the model fails to load, and the photo is kept', async () => {
  const context = await openCamera({ person: 'error' });
  await pressControl('Portrait', 'tab');
  await pressControl('Take portrait');
  expect(await screen.findByText(/Couldn’t blur the background/)).toBeOnTheScreen();
  expect(screen.queryByRole('tab', { name: 'Portrait' })).toBeNull();
  expect(screen.getByRole('tab', { name: 'Photo' })).toBeSelected();
  expect(await listKeptCaptures(context)).toHaveLength(1);
});

test('with the microphone denied, a video is recorded after a warning', async () => {
  const context = await openCamera({ microphone: 'denied' });
  await pressControl('Video', 'tab');
  expect(screen.getByText(/Videos will have no sound/)).toBeOnTheScreen();
  await pressControl('Start recording');
  await advanceTime(3000);
  expect(screen.getByText('0:03')).toBeOnTheScreen();
  await pressControl('Stop recording');

  const [video] = await listKeptCaptures(context);
  const bytes = await context.services.fileStorage.readBytes(video.localUri);
  expect(decodeFakeVideo(bytes)).toMatchObject({ hasAudio: false, hasOverlay: true });
});

test('the motion toggle starts from its default, and gives the photo a clip', async () => {
  const context = await openCamera({}, { motionDefault: true });
  expect(screen.getByRole('switch', { name: 'Motion photo' })).toBeChecked();
  await advanceTime(2000);
  await pressControl('Take photo');
  expect(screen.getByText('Processing…')).toBeOnTheScreen();
  await advanceTime(2000);
  expect(await listKeptCaptures(context)).toMatchObject([{ kind: 'motion', durationMs: 3000 }]);
});
