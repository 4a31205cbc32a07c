import { screen } from 'expo-router/testing-library';

import { updateSettings } from '@/application/preferences';

import { pressControl, renderApp } from '../support/renderApp';
import { createTestContext } from '../support/testContext';
import { REPORT_TEXT } from '../support/testDocuments';

test('a scanned page shows its text without a network, and Copy text copies it', async () => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('Offline.'));
  const context = await createTestContext();
  context.services.environment.stillSize = { width: 96, height: 128 };
  await updateSettings(context, { documentAutoCapture: false });
  await renderApp(context, '/scanner?tab=document');

  await pressControl('Scan page');
  await pressControl('Keep page');
  await pressControl('Done (1)');
  expect(await screen.findByLabelText('Text on page 1')).toHaveDisplayValue(REPORT_TEXT, {
    normalizer: (text) => text,
  });

  await pressControl('Copy text');
  expect(context.services.system.state.clipboardText).toBe(REPORT_TEXT);
  expect(fetchSpy).not.toHaveBeenCalled();
});
