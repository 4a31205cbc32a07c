import { SHUTTER_TIME } from '@tests/support/watermarkFixtures';

import { formatDayLabel, formatDuration } from './time';

const HOUR_MS = 3_600_000;

test.each([
  [9, 'Today'],
  [10, 'Yesterday'],
  [48, 'Sat 9 Jan'],
  [24 * 20, 'Tue 22 Dec 2026'],
])('%d hours before 09:41 is %s', (hourCount, expected) => {
  const time = { ...SHUTTER_TIME, epochMs: SHUTTER_TIME.epochMs - hourCount * HOUR_MS };

  expect(formatDayLabel(time, SHUTTER_TIME)).toBe(expected);
});

test.each([
  [24_900, '0:24'],
  [HOUR_MS + 123_000, '1:02:03'],
])('%d ms reads %s', (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});
