import { findActiveLens, formatZoom } from './zoom';

test.each([
  [0.5, 0.54],
  [0.9, 0.54],
  [0.98, 1],
  [2.9, 1],
  [10, 3],
])('zoom %d selects the lens %d', (zoomFactor, expected) => {
  expect(findActiveLens([0.54, 1, 3], zoomFactor)).toBe(expected);
});

test('a zoom label has one decimal at most, and no leading zero', () => {
  expect([0.54, 1, 2.449, 10].map(formatZoom)).toEqual(['.5', '1', '2.4', '10']);
});
