import { act, fireEvent, screen } from 'expo-router/testing-library';

import { createCaptureContext } from '@/application/capture/captureContext';
import { startVideoRecording } from '@/application/video/startVideoRecording';
import { createFakeCameraSession } from '@dev/fakes/fakeCameraSession';
import { insertCaptureFiles, insertCaptureRows } from '@dev/sampleData/captureRows';
import { confirmDeletion, pressControl, renderApp } from '@tests/support/renderApp';
import { createTestContext, getScenario } from '@tests/support/testContext';
import { createSolidJpeg } from '@tests/support/testImages';

const PHOTO = createSolidJpeg('gray', { width: 30, height: 40 });

test('the banner asks for library access, and the earlier captures are then copied', async () => {
  const context = await createTestContext({ library: 'denied' });
  await insertCaptureFiles(context, PHOTO, Array(2).fill({ libraryStatus: 'queued' }));
  await renderApp(context, '/gallery');
  expect(screen.getByText('2 items only in Jotlens')).toBeOnTheScreen();

  getScenario(context).library = 'prompt';
  await pressControl('Allow');

  expect(screen.queryByText(/only in Jotlens/)).toBeNull();
  expect(context.services.photoLibrary.assets.size).toBe(2);
});

test('a video whose export failed is finished from the banner', async () => {
  const context = await createTestContext({ video: 'error' });
  const session = createFakeCameraSession(context.services.environment);
  const captureContext = { ...createCaptureContext(context, 'video'), status: 'kept' };
  const recording = await startVideoRecording(context, session, captureContext);
  await Promise.allSettled([recording.saved, recording.stop()]);
  await renderApp(context, '/gallery');

  await pressControl('Fix');
  getScenario(context).video = 'success';
  await pressControl('Try again');

  expect(screen.queryByText('1 video not finished')).toBeNull();
  expect(screen.getByRole('button', { name: /^Video, / })).toBeOnTheScreen();
});

test('a capture without its file shows a placeholder and can be deleted', async () => {
  const context = await createTestContext();
  await insertCaptureRows(context, [{}]);
  await renderApp(context, '/gallery');
  await pressControl(/^Photo, /);
  await act(async () =>
    fireEvent(screen.getByLabelText('Photo'), 'error', { nativeEvent: { error: 'No such file.' } }),
  );
  expect(screen.getByText('This file is missing or damaged.')).toBeOnTheScreen();

  await pressControl('Delete');
  await confirmDeletion();

  expect(screen.getByText('Nothing captured yet')).toBeOnTheScreen();
});
