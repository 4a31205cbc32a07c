import { fireEvent, screen } from 'expo-router/testing-library';

import { updateSettings } from '@/application/preferences';
import { setActiveNote } from '@/application/watermarkPresets';
import { listCapturesByStatus } from '@/data/captureRepository';
import { pressControl, renderApp } from '@tests/support/renderApp';
import { createTestContext } from '@tests/support/testContext';

async function openCamera(notes) {
  const context = await createTestContext();
  context.services.environment.stillSize = { width: 96, height: 128 };
  await updateSettings(context, { previewBeforeSave: false });
  for (const note of notes) await setActiveNote(context, note);
  await renderApp(context);
  return context;
}

async function takePhotoAndReadNote(context) {
  await pressControl('Take photo');
  const [capture] = await listCapturesByStatus(context.database, 'kept');
  return capture.watermarkText.note;
}

test('a note typed from the viewfinder is on the next photo', async () => {
  const context = await openCamera([]);
  await pressControl('Add a note');
  fireEvent.changeText(screen.getByLabelText('Note'), ' Site  A ');
  await pressControl('Done');

  expect(await takePhotoAndReadNote(context)).toBe('Site A');
});

test('a recent note is applied with one tap', async () => {
  const context = await openCamera(['Site A', 'Site B']);
  await pressControl('Edit note: Site B');
  await pressControl('Site A');

  expect(screen.queryByText('Recent notes')).toBeNull();
  expect(await takePhotoAndReadNote(context)).toBe('Site A');
});
