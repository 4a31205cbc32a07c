import { screen } from 'expo-router/testing-library';

import { advanceTime, pressControl, renderApp } from '../support/renderApp';
import { createTestContext } from '../support/testContext';

test('Copy puts the 13 digits of an EAN-13 code on the clipboard, and Open is absent', async () => {
  const context = await createTestContext({ code: 'product' });
  await renderApp(context, '/scanner');
  await advanceTime(200);

  await pressControl('Copy');

  expect(context.services.system.state.clipboardText).toBe('4006381333931');
  expect(screen.queryByRole('button', { name: 'Open' })).toBeNull();
});
