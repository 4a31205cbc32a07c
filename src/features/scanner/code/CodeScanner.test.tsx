import { screen } from 'expo-router/testing-library';

import { pressControl, renderApp } from '@tests/support/renderApp';
import { createTestContext } from '@tests/support/testContext';
import { listScanTitles } from '@tests/support/testScans';

test('a picked image without a code is reported and saves no scan', async () => {
  const context = await createTestContext({ code: 'none' });
  await renderApp(context, '/scanner?tab=code');

  await pressControl('Scan from a photo');

  expect(await screen.findByText(/^No code found in that picture/)).toBeOnTheScreen();
  expect(screen).toHavePathname('/scanner');
  expect(await listScanTitles(context)).toEqual([]);
});
