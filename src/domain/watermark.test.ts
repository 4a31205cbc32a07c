import { createFix, createPreset, SHUTTER_TIME } from '@tests/support/watermarkFixtures';

import {
  createWatermark,
  createWatermarkText,
  formatStampTime,
  getWatermarkLines,
} from './watermark';

const getLines = (overrides) =>
  getWatermarkLines(createWatermark(createPreset(overrides), SHUTTER_TIME, null));
const getPlace = (overrides, location) =>
  createWatermarkText(createPreset({ showPlace: true, ...overrides }), SHUTTER_TIME, location)
    .place;

test.each([
  ['24h', 'Mon 11 Jan 2027, 09:41'],
  ['24h_seconds', 'Mon 11 Jan 2027, 09:41:05'],
  ['12h', 'Mon 11 Jan 2027, 9:41 AM'],
  ['12h_seconds', 'Mon 11 Jan 2027, 9:41:05 AM'],
  ['iso8601', '2027-01-11T09:41:05+01:00'],
])('the time format %s', (timeFormat, expected) => {
  expect(formatStampTime(SHUTTER_TIME, timeFormat)).toBe(expected);
});

test('a negative half-hour offset moves the date back', () => {
  const time = { ...SHUTTER_TIME, utcOffsetMinutes: -570 };

  expect(formatStampTime(time, 'iso8601')).toBe('2027-01-10T23:11:05-09:30');
});

test.each([
  ['check_in', ['09:41', 'Mon 11 Jan 2027', 'UTC+01:00', 'Site A']],
  ['memory', ['’27 1 11  09:41', 'Site A']],
  ['simple', ['Mon 11 Jan 2027, 09:41', 'Site A']],
])('the lines of the layout %s', (layout, expected) => {
  expect(getLines({ layout, customText: 'Site A' })).toEqual(expected);
});

test('a pasted note with line breaks becomes one line', () => {
  expect(getLines({ showTime: false, customText: ' Site A\r\n\tgate ' })).toEqual(['Site A gate']);
});

test('a preset with nothing to show has no watermark', () => {
  expect(createWatermark(createPreset({ showTime: false }), SHUTTER_TIME, null)).toBeNull();
});

test.each([
  ['no fix', {}, null, 'Location unavailable'],
  ['coordinates with accuracy', {}, { fix: createFix() }, '41.89021, 12.49223 · ±6 m'],
  [
    'no accuracy outside Check-in',
    { layout: 'simple' },
    { fix: createFix() },
    '41.89021, 12.49223',
  ],
  ['a place name', { placeStyle: 'name' }, { fix: createFix(), placeName: 'Rome' }, 'Rome · ±6 m'],
  [
    'no place name',
    { placeStyle: 'name' },
    { fix: createFix(), placeName: null },
    '41.89021, 12.49223 · ±6 m',
  ],
  [
    'a mocked fix',
    {},
    { fix: createFix({ isMocked: true }) },
    '41.89021, 12.49223 · ±6 m · Mock location',
  ],
  ['zero', {}, { fix: createFix({ latitude: 0, longitude: -1e-9 }) }, '0.00000, 0.00000 · ±6 m'],
])('the place for %s', (_, overrides, location, expected) => {
  expect(getPlace(overrides, location)).toBe(expected);
});
