import { screen } from 'expo-router/testing-library';

import { pressControl, renderApp } from '@tests/support/renderApp';
import { createTestContext } from '@tests/support/testContext';

test('an error during a render offers a retry, which restores the screen', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const context = await createTestContext();
  const { system } = context.services;
  // React cannot render an object as text.
  system.appVersion = {};
  await renderApp(context, '/settings');
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  system.appVersion = '1.2.3';
  await pressControl('Try again');

  expect(screen.getByText('1.2.3')).toBeOnTheScreen();
});
