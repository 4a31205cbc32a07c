import { saveActivePreset } from '@/application/watermarkPresets';
import { listCapturesByStatus } from '@/data/captureRepository';

import { pressControl, renderApp } from '../support/renderApp';
import { countPixelsDifferingFromStamp } from '../support/stampAssertions';
import { createTestContext } from '../support/testContext';
import { createPreset } from '../support/watermarkFixtures';

test('offline, a place name watermark shows coordinates with 5 decimals', async () => {
  const context = await createTestContext({ location: 'granted', geocoder: 'error' });
  const style = createPreset({
    layout: 'simple',
    showTime: false,
    showPlace: true,
    placeStyle: 'name',
  });
  await saveActivePreset(context, style);
  await renderApp(context);

  await pressControl('Take photo');

  const [capture] = await listCapturesByStatus(context.database, 'pending');
  const content = { headline: null, headlineDetails: [], lines: ['41.89021, 12.49223'] };
  expect(await countPixelsDifferingFromStamp(context, capture, { style, content })).toBe(0);
});
