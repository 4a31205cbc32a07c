import { screen } from 'expo-router/testing-library';

import { listCapturesByStatus } from '@/data/captureRepository';

import { pressControl, renderApp } from '../support/renderApp';
import { createTestContext } from '../support/testContext';

test('denying location leaves Save location off, with a notice and no latitude', async () => {
  const context = await createTestContext({ location: 'denied' });
  await renderApp(context, '/settings');

  await pressControl('Save location', 'switch');

  expect(screen.getByRole('switch', { name: 'Save location' })).not.toBeChecked();
  expect(screen.getByText(/location access wasn’t allowed/)).toBeOnTheScreen();
  await pressControl('Camera', 'tab');
  await pressControl('Take photo');
  expect(await listCapturesByStatus(context.database, 'pending')).toMatchObject([
    { latitude: null },
  ]);
});

test('with both location options off, no location call is made', async () => {
  const context = await createTestContext({ location: 'granted' });
  const { location } = context.services;
  const spies = [
    jest.spyOn(location, 'watchPosition'),
    jest.spyOn(location, 'getPlaceName'),
    jest.spyOn(location.permission, 'getStatus'),
    jest.spyOn(location.permission, 'request'),
  ];
  await renderApp(context);

  await pressControl('Take photo');
  await pressControl('Keep');
  await pressControl('Settings');
  await pressControl(/Watermark presets/);

  expect(spies.flatMap((spy) => spy.mock.calls)).toEqual([]);
});
