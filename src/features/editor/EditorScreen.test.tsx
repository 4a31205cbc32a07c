import { Skia } from '@shopify/react-native-skia';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { countCaptures, findCapture } from '@/data/captureRepository';
import { editTable } from '@/data/editRepository';
import { dragControl, dragSlider } from '@tests/support/editorControls';
import {
  advanceTime,
  fireAccessibilityAction,
  pressControl,
  renderApp,
} from '@tests/support/renderApp';
import { createTestContext, getScenario, takePhoto } from '@tests/support/testContext';
import { createSolidJpeg, decodePixels } from '@tests/support/testImages';

import * as stageModule from './EditorStage';

let context;

const getControl = (name, role = 'button') => screen.getByRole(role, { name });

function addPhoto(status = 'kept') {
  const bytes = createSolidJpeg('rgb(160, 80, 40)', { width: 150, height: 200 });
  return takePhoto(context, { bytes, preset: null, status });
}

async function openEditor() {
  const { id } = await addPhoto();
  await renderApp(context, `/viewer?id=${id}`);
  await pressControl('Edit');
  return id;
}

async function findOutput() {
  const [edit] = await editTable.select(context.database);
  return { edit, output: await findCapture(context.database, edit.outputCaptureId) };
}

beforeEach(async () => {
  context = await createTestContext();
});

afterEach(() => jest.restoreAllMocks());

test('three taps from the viewer open the share sheet with the filtered photo', async () => {
  await openEditor();
  await pressControl('Mono', 'radio');
  await pressControl('Share');

  const [red, green, blue] = decodePixels(context.services.sharing.sharedFiles[0].bytes).getRgb(
    9,
    9,
  );
  expect([green, blue]).toEqual([red, red]);
  expect(await countCaptures(context.database, 'kept')).toBe(1);
});

test('the steps of a drag cause no decode and no render of the screen', async () => {
  const renderStage = jest.spyOn(stageModule, 'EditorStage');
  await openEditor();
  await pressControl('Adjust', 'tab');
  const decode = jest.spyOn(Skia.Image, 'MakeImageFromEncoded');
  const { onUpdate } = getByGestureTestId('Contrast slider').handlers;
  const initialRenderCount = renderStage.mock.calls.length;

  for (const x of [220, 250, 280]) {
    await act(async () => onUpdate({ x }));
    await advanceTime(100);
  }

  expect(screen.getByText('+47', { includeHiddenElements: true })).toBeOnTheScreen();
  expect(decode).not.toHaveBeenCalled();
  expect(initialRenderCount).toBeGreaterThan(0);
  expect(renderStage).toHaveBeenCalledTimes(initialRenderCount);
});

test('one drag is one undo step', async () => {
  await openEditor();
  await pressControl('Adjust', 'tab');
  await dragSlider('Saturation', [-10, -40, -60]);

  await pressControl('Undo');
  expect(getControl('Undo')).toBeDisabled();
  expect(getControl('Saturation', 'adjustable')).toHaveAccessibilityValue({ now: 0 });
  await pressControl('Redo');
  expect(getControl('Saturation', 'adjustable')).toHaveAccessibilityValue({ now: -60 });
});

test('a slider plays a haptic at its detent', async () => {
  await openEditor();
  await pressControl('Adjust', 'tab');
  const playHaptic = jest.spyOn(context.services.haptics, 'play');
  await dragSlider('Contrast', [30, 2]);
  expect(playHaptic.mock.calls).toEqual([['selection']]);
  expect(getControl('Contrast', 'adjustable')).toHaveAccessibilityValue({ now: 0 });
});

test('a caption is cut to 60 characters without splitting an emoji', async () => {
  await openEditor();
  await pressControl('Templates', 'tab');
  await pressControl('Postcard', 'radio');
  await pressControl('Add caption');
  fireEvent.changeText(screen.getByLabelText('Caption'), `${'é'.repeat(59)}👷🏽`);
  await pressControl('Done');
  await pressControl('Save');
  expect((await findOutput()).edit.caption).toBe('é'.repeat(59));
});

test('dragging a corner crops the saved photo, which the viewer then shows', async () => {
  await openEditor();
  await pressControl('Crop', 'tab');
  await dragControl('Crop area', [{ x: 12, y: 12, translationX: 195, translationY: 130 }]);
  await pressControl('Save');

  const { output } = await findOutput();
  expect(output).toMatchObject({ width: 75, height: 150 });
  expect(screen).toHavePathnameWithParams(`/viewer?id=${output.id}`);
});

test('a screen reader can resize the crop', async () => {
  await openEditor();
  await pressControl('Crop', 'tab');
  fireAccessibilityAction(screen.getByLabelText(/^Crop area/), 'Shrink');
  expect(screen.getByLabelText('Crop area, 87% wide, 87% high')).toBeOnTheScreen();
});

test('leaving with unsaved changes asks first', async () => {
  await openEditor();
  await pressControl('Warm', 'radio');

  await pressControl('Close');
  await pressControl('Keep editing');
  expect(getControl('Warm', 'radio')).toBeChecked();
  await pressControl('Close');
  await pressControl('Discard');
  expect(screen).toHavePathname('/viewer');
});

test('a full disk is reported, and the edit can be saved once there is space', async () => {
  await openEditor();
  await pressControl('Warm', 'radio');
  getScenario(context).storage = 'full';
  await pressControl('Save');
  expect(screen.getByText('Not enough storage')).toBeOnTheScreen();

  getScenario(context).storage = 'success';
  await pressControl('Save');
  expect((await findOutput()).edit.filterId).toBe('warm');
});

test('a corrupt photo is explained', async () => {
  const { id, localUri } = await addPhoto();
  await context.services.fileStorage.writeBytes(localUri, Uint8Array.of(1, 2, 3));
  await renderApp(context, `/editor?id=${id}`);
  expect(await screen.findByText('This image is damaged and can’t be opened.')).toBeOnTheScreen();
});

test('a grid says how many photos it needs', async () => {
  await openEditor();
  await pressControl('Templates', 'tab');
  await pressControl('Grid 3', 'radio');
  expect(screen.getByText(/^You have 1\. Take 2 more photos/)).toBeOnTheScreen();
});

test('a capture in Review can join a grid and be swapped, and stays undecided', async () => {
  const [kept, pending] = [await addPhoto(), await addPhoto('pending')];
  await renderApp(context, `/review?ids=${pending.id}`);
  await pressControl('Edit');
  await pressControl('Templates', 'tab');
  await pressControl('Grid 2', 'radio');
  await pressControl(/^Photo, /, 'checkbox');
  await pressControl('Make grid');
  fireAccessibilityAction(getControl('Grid photo 1', 'checkbox'), 'activate');
  fireAccessibilityAction(getControl('Grid photo 2', 'checkbox'), 'activate');
  await pressControl('Save');

  expect((await findOutput()).edit.sourceCaptureIds).toEqual([kept.id, pending.id]);
  expect(screen).toHavePathname('/review');
  expect((await findCapture(context.database, pending.id)).status).toBe('pending');
});
