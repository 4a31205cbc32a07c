import { exceedsShakeThreshold, getHoldingProgress } from './night';

const upright = { x: 0, y: -9.8, z: 0 };

test.each([
  ['hand tremor', upright, 4, false],
  ['a swing', upright, 45, true],
  ['a slight tilt without a gyroscope', { x: 0.3, y: -9.8, z: 0 }, null, false],
  ['a jolt without a gyroscope', { x: 0, y: -9.8, z: 3 }, null, true],
])('shake detection for %s', (_, gravity, rotationDegreesPerSecond, expected) => {
  const first = { gravity: upright, rotationDegreesPerSecond: null };

  expect(exceedsShakeThreshold({ gravity, rotationDegreesPerSecond }, first)).toBe(expected);
});

test('the countdown runs from 2 to 1 and never shows 0', () => {
  expect([0, 4, 8].map(getHoldingProgress)).toMatchObject([
    { fraction: 0, remainingSeconds: 2 },
    { fraction: 0.5, remainingSeconds: 1 },
    { fraction: 1, remainingSeconds: 1 },
  ]);
});
