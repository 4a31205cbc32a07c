import { screen } from 'expo-router/testing-library';

import { updateSettings } from '@/application/preferences';
import { readSettings } from '@/data/settingsRepository';
import { changeAppState, pressControl, renderApp } from '@tests/support/renderApp';
import {
  createTestContext,
  getScenario,
  listFilePaths,
  takePhoto,
} from '@tests/support/testContext';

test('a database that cannot be opened shows the recovery screen and erases nothing', async () => {
  const context = await createTestContext();
  await takePhoto(context);
  getScenario(context).database = 'error';

  await renderApp(context);

  expect(screen.getByText('Jotlens can’t open its data')).toBeOnTheScreen();
  expect(listFilePaths(context)).toHaveLength(2);
});

test('the recovery screen opens the app once a retry succeeds', async () => {
  const context = await createTestContext();
  getScenario(context).database = 'error';
  await renderApp(context, '/gallery');
  getScenario(context).database = 'success';

  await pressControl('Try again');

  expect(screen.getByRole('heading', { name: 'Gallery' })).toBeOnTheScreen();
});

test('revoking location access turns Save location off on return, with a notice', async () => {
  const context = await createTestContext({ location: 'granted' });
  await updateSettings(context, { saveLocation: true });
  await renderApp(context, '/gallery');

  await changeAppState('background');
  getScenario(context).location = 'blocked';
  await changeAppState('active');

  expect(screen.getByText(/Location access is off/)).toBeOnTheScreen();
  expect(await readSettings(context.database)).toMatchObject({ saveLocation: false });
});
