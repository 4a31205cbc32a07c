import { Skia } from '@shopify/react-native-skia';
import fc from 'fast-check';

import { TIME_FORMATS, WATERMARK_LAYOUTS, WATERMARK_POSITIONS } from '@/domain/watermarkPreset';
import { imagingContext, readPixels } from '@tests/support/testImages';
import { createTestWatermark, findBounds } from '@tests/support/watermarkFixtures';

import { renderImage } from './images';
import { createParagraph } from './text';
import { drawWatermark } from './watermark';

const PORTRAIT = { width: 390, height: 520 };

function drawOnColor(color, overrides, size = PORTRAIT) {
  const image = renderImage(imagingContext, size, (canvas) => {
    canvas.clear(Skia.Color(color));
    drawWatermark(canvas, size, createTestWatermark(overrides), imagingContext.fonts);
  });
  const pixels = readPixels(image);
  image.dispose();
  return pixels;
}

const findStampBounds = (overrides, size = PORTRAIT) =>
  findBounds(drawOnColor('#808080', overrides, size), ([red]) => Math.abs(red - 128) > 8);

function getLuminance(channel) {
  return ((channel / 255 + 0.055) / 1.055) ** 2.4;
}

test.each([
  ['top_left', { left: 14, top: 14 }],
  ['top_right', { right: 375, top: 14 }],
  ['bottom_left', { left: 14, bottom: 505 }],
  ['bottom_right', { right: 375, bottom: 505 }],
])('%s touches its margins', (position, expected) => {
  expect(findStampBounds({ position })).toMatchObject(expected);
});

test('bottom_center is centred', () => {
  const { left, right } = findStampBounds({ position: 'bottom_center' });

  expect(left + right).toBeCloseTo(PORTRAIT.width, -1);
});

test('landscape and portrait frames get a stamp of the same size', () => {
  const preset = { position: 'top_left', customText: 'Site A' };

  expect(findStampBounds(preset, { width: 520, height: 390 })).toEqual(findStampBounds(preset));
});

test('120 × W at size L wraps inside the margins', () => {
  const { left, right, top } = findStampBounds({ customText: 'W'.repeat(120), size: 'L' });

  expect(left).toBeGreaterThanOrEqual(14);
  expect(right).toBeLessThanOrEqual(PORTRAIT.width - 14);
  expect(top).toBeLessThan(findStampBounds({ customText: 'W', size: 'L' }).top - 60);
});

test('every combination of options stays inside the margins', () => {
  const options = fc.record({
    layout: fc.constantFrom(...WATERMARK_LAYOUTS),
    timeFormat: fc.constantFrom(...TIME_FORMATS),
    position: fc.constantFrom(...WATERMARK_POSITIONS),
    size: fc.constantFrom('S', 'M', 'L'),
    showPlace: fc.boolean(),
    customText: fc.string({ maxLength: 120, size: 'max' }),
  });
  fc.assert(
    fc.property(options, (preset) => {
      const { left, top, right, bottom } = findStampBounds(preset, { width: 195, height: 195 });
      expect(Math.min(left, top, 194 - right, 194 - bottom)).toBeGreaterThanOrEqual(6);
    }),
    { numRuns: 30 },
  );
});

test('mixed scripts and emoji all resolve to glyphs', () => {
  const paragraph = createParagraph(
    imagingContext.fonts,
    '工地 موقع ₪ 👷 현장 स्थल งาน',
    { fontSize: 12 },
    300,
  );

  expect(paragraph.ref.unresolvedCodepoints()).toEqual([]);
});

test('the final full stop of a Hebrew note is at its left end', () => {
  const paragraph = createParagraph(imagingContext.fonts, 'שלום.', { fontSize: 12 }, 300);

  expect(paragraph.getRectsForRange(4, 5)[0].x).toBeLessThan(1);
});

test.each(['check_in', 'simple'])('white %s text over snow has a contrast of 4.5', (layout) => {
  const plateGreen = drawOnColor('white', { layout }).getRgb(18, 492)[1];

  expect(1.05 / (getLuminance(plateGreen) + 0.05)).toBeGreaterThanOrEqual(4.5);
});

test('white Memory text over snow has a dark outline', () => {
  const { right } = findBounds(drawOnColor('white', { layout: 'memory' }), ([red]) => red < 110);

  expect(right).toBeGreaterThan(100);
});

test('navy text gets a light plate', () => {
  expect(drawOnColor('black', { colorHex: '#0D1B2A' }).getRgb(18, 492)[1]).toBeGreaterThan(140);
});
