import { screen } from 'expo-router/testing-library';

import { saveActivePreset } from '@/application/watermarkPresets';
import { listCapturesByStatus } from '@/data/captureRepository';

import { advanceTime, pressControl, renderApp } from '../support/renderApp';
import { countPixelsDifferingFromStamp } from '../support/stampAssertions';
import { createTestContext } from '../support/testContext';
import { createPreset } from '../support/watermarkFixtures';

test('the viewfinder and the saved image show the time and "Site A" in the chosen corner', async () => {
  const context = await createTestContext();
  const style = createPreset({ layout: 'simple', position: 'top_right', customText: 'Site A' });
  await saveActivePreset(context, style);
  await renderApp(context);
  jest.setSystemTime(new Date(2027, 0, 11, 9, 41, 5));
  await advanceTime(1000);

  expect(screen.getByLabelText('Watermark: Mon 11 Jan 2027, 09:41, Site A')).toBeOnTheScreen();
  await pressControl('Take photo');
  await pressControl('Keep');

  const [capture] = await listCapturesByStatus(context.database, 'kept');
  const compareWithLines = (lines) =>
    countPixelsDifferingFromStamp(context, capture, {
      style,
      content: { headline: null, headlineDetails: [], lines },
    });
  expect(await compareWithLines(['Mon 11 Jan 2027, 09:41', 'Site A'])).toBe(0);
  expect(await compareWithLines(['Mon 11 Jan 2027, 09:42', 'Site A'])).toBeGreaterThan(10);
});
