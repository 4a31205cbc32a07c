import { screen } from 'expo-router/testing-library';

import { readSettings } from '@/data/settingsRepository';
import { pressControl, renderApp } from '@tests/support/renderApp';
import { createTestContext } from '@tests/support/testContext';

test('each option is stored', async () => {
  const context = await createTestContext();
  await renderApp(context, '/settings');

  for (const name of ['Preview before saving', 'Motion photos by default', 'Shutter sound']) {
    await pressControl(name, 'switch');
  }
  await pressControl('HEIC', 'radio');
  await pressControl('4K', 'radio');

  expect(await readSettings(context.database)).toMatchObject({
    previewBeforeSave: false,
    motionDefault: true,
    shutterSound: false,
    photoFormat: 'heic',
    videoResolution: '4k',
  });
});

test('options that the phone lacks are not offered', async () => {
  await renderApp(await createTestContext({ camera: 'basic', heic: 'unsupported' }), '/settings');

  expect(screen.getByText('1080p')).toBeOnTheScreen();
  expect(screen.queryByText(/HEIC|4K|Shutter sound/)).toBeNull();
});
