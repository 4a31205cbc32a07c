import fc from 'fast-check';

import { BASIC_CAPABILITIES, FULL_CAPABILITIES } from '@dev/fakes/fakeCameraCapabilities';

import { formatProValue, getStopIndex, limitProSettings, listProStops } from './proControls';

test('exposure runs from −2 to +2 EV in thirds, however wide the range is', () => {
  const capabilities = { ...FULL_CAPABILITIES, exposureRange: { minimum: -8, maximum: 8 } };
  const labels = listProStops('ev', capabilities).map((ev) => formatProValue('ev', ev));
  expect(labels.join(' ')).toBe('−2.0 −1.7 −1.3 −1.0 −0.7 −0.3 0.0 +0.3 +0.7 +1.0 +1.3 +1.7 +2.0');
});

test('a range that a rounded step leaves just short of ±2 EV still has 13 stops', () => {
  const capabilities = { ...FULL_CAPABILITIES, exposureRange: { minimum: -1.992, maximum: 1.992 } };
  expect(listProStops('ev', capabilities)).toHaveLength(13);
});

test('ISO offers Auto, both ends of the range and the standard values between them', () => {
  const capabilities = { ...FULL_CAPABILITIES, isoRange: { minimum: 34, maximum: 110 } };
  expect(listProStops('iso', capabilities)).toEqual([null, 34, 40, 50, 64, 80, 100, 110]);
});

test('white balance offers Auto and 2500 to 8000 K', () => {
  const stops = listProStops('wbKelvin', FULL_CAPABILITIES);
  expect([stops[0], stops[1], stops.at(-1)]).toEqual([null, 2500, 8000]);
});

test('a camera without a control applies its automatic value', () => {
  const capabilities = { ...BASIC_CAPABILITIES, exposureRange: { minimum: 0, maximum: 0 } };
  const limited = limitProSettings({ ev: 1, iso: 800, wbKelvin: 5200 }, capabilities);
  expect(limited).toEqual({ ev: 0, iso: null, wbKelvin: null });
});

test('a limited ISO is a stop within the range of the camera', () => {
  const iso = fc.integer({ min: 1, max: 20_000 });
  fc.assert(
    fc.property(iso, iso, iso, (first, second, selectedIso) => {
      const isoRange = { minimum: Math.min(first, second), maximum: Math.max(first, second) };
      const capabilities = { ...FULL_CAPABILITIES, isoRange };
      const limited = limitProSettings({ ev: 0, iso: selectedIso, wbKelvin: null }, capabilities);
      expect(listProStops('iso', capabilities)).toContain(limited.iso);
      expect(limited.iso).toBeGreaterThanOrEqual(isoRange.minimum);
      expect(limited.iso).toBeLessThanOrEqual(isoRange.maximum);
    }),
  );
});

test('a position beyond the ruler selects its nearest end', () => {
  expect([-0.3, 0.5, 1.4].map((fraction) => getStopIndex(fraction, 13))).toEqual([0, 6, 12]);
});
