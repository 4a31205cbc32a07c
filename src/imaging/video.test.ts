import { parseJpeg } from '@/export/jpeg';
import { isolateWorklet } from '@tests/support/isolateWorklet';
import { createSolidJpeg, decodePixels, imagingContext } from '@tests/support/testImages';
import { createTestWatermark } from '@tests/support/watermarkFixtures';

import { encodePosterThumbnail, renderVideoOverlay } from './video';

test('the overlay is transparent except for the stamp, in an isolated context', () => {
  const input = { size: { width: 390, height: 690 }, watermark: createTestWatermark() };

  const { pixels } = decodePixels(isolateWorklet(renderVideoOverlay)(imagingContext, input));

  const getAlpha = (x, y) => pixels[(y * 390 + x) * 4 + 3];
  expect([getAlpha(200, 300), getAlpha(18, 660)]).toEqual([0, 153]);
});

test('a poster becomes a thumbnail, in an isolated context', () => {
  const poster = createSolidJpeg('teal', { width: 540, height: 960 });

  const thumbnail = isolateWorklet(encodePosterThumbnail)(imagingContext, poster);

  expect(parseJpeg(thumbnail).size).toEqual({ width: 270, height: 480 });
});
