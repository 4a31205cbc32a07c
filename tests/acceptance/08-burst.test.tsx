import { fireEvent, screen } from 'expo-router/testing-library';

import { listCapturesByStatus } from '@/data/captureRepository';
import { getCapturePaths } from '@/domain/capture';
import { advanceTime, applyLayout, pressControl, renderApp } from '@tests/support/renderApp';
import { createTestContext, listFilePaths } from '@tests/support/testContext';

test('3 frames kept from a 2 s burst are 3 Gallery items of one burst', async () => {
  const context = await createTestContext();
  context.services.environment.stillSize = { width: 96, height: 128 };
  await renderApp(context);

  fireEvent(screen.getByRole('button', { name: 'Take photo' }), 'longPress');
  await advanceTime(1950);
  expect(screen.getByText('Burst · 20 of 30')).toBeOnTheScreen();
  fireEvent(screen.getByRole('button', { name: 'Stop burst' }), 'pressOut');
  await advanceTime(100);

  expect(await screen.findByText('Burst · 20 frames')).toBeOnTheScreen();
  await applyLayout();
  for (const frameNumber of [1, 2, 4]) await pressControl(`Keep frame ${frameNumber}`, 'checkbox');
  await pressControl('Keep 3 selected');
  await pressControl('Gallery');
  expect(await screen.findByText(/^3 items/)).toBeOnTheScreen();

  const frames = await listCapturesByStatus(context.database, 'kept');
  expect(frames.map((frame) => frame.kind)).toEqual(Array(3).fill('burst_frame'));
  expect([...new Set(frames.map((frame) => frame.burstGroupId))]).toEqual([expect.any(String)]);
  expect(await listCapturesByStatus(context.database, 'pending')).toEqual([]);
  expect(listFilePaths(context)).toEqual(frames.flatMap(getCapturePaths).sort());
});
