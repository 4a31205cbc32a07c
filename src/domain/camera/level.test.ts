import fc from 'fast-check';

import { getLevelReading, updateLevel } from './level';

const toRadians = (degrees) => (degrees * Math.PI) / 180;

/** The phone is turned clockwise by `rollDegrees` and leans back by `pitchDegrees`. */
function createGravity(rollDegrees, pitchDegrees = 0) {
  const inPlane = 9.81 * Math.cos(toRadians(pitchDegrees));
  return {
    x: inPlane * Math.sin(toRadians(rollDegrees)),
    y: -inPlane * Math.cos(toRadians(rollDegrees)),
    z: -9.81 * Math.sin(toRadians(pitchDegrees)),
  };
}

function countLevelArrivals(rollsDegrees) {
  let level = null;
  let arrivalCount = 0;
  for (const rollDegrees of rollsDegrees.flatMap((roll) => Array(20).fill(roll))) {
    const hadReachedLevel = level?.hasReachedLevel;
    level = updateLevel(level, createGravity(rollDegrees));
    if (level.hasReachedLevel && !hadReachedLevel) arrivalCount++;
  }
  return arrivalCount;
}

test('an upright phone is level within ±1° of each quarter turn, at any pitch', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(0, 90, 180, 270),
      fc.double({ min: -44, max: 44, noNaN: true }),
      fc.double({ min: -65, max: 65, noNaN: true }),
      (quarterTurn, errorDegrees, pitchDegrees) => {
        const reading = getLevelReading(createGravity(quarterTurn + errorDegrees, pitchDegrees));
        expect(reading.isFlat).toBe(false);
        expect(reading.errorDegrees).toBeCloseTo(Math.abs(errorDegrees));
      },
    ),
  );
});

test.each([
  [0.99, true],
  [-0.99, true],
  [1.01, false],
  [89.01, true],
  [-91.01, false],
])('a roll of %d° gives isLevel %s', (rollDegrees, expected) => {
  expect(getLevelReading(createGravity(rollDegrees)).isLevel).toBe(expected);
});

test('the horizon turns against the phone', () => {
  expect(getLevelReading(createGravity(5)).horizonDegrees).toBeCloseTo(-5);
});

test.each([
  ['top raised by 0.9°', createGravity(0, 89.1), true],
  ['top raised by 1.1°', createGravity(0, 88.9), false],
  ['left raised by 1.1°', createGravity(90, 88.9), false],
  ['face down', { x: 0, y: 0, z: 9.81 }, true],
])('a phone lying flat with its %s gives isLevel %s', (_, gravity, expected) => {
  expect(getLevelReading(gravity)).toMatchObject({ isFlat: true, isLevel: expected });
});

test('a flat reading names the raised edge', () => {
  expect(getLevelReading(createGravity(0, 85)).topTiltDegrees).toBeCloseTo(5);
  expect(getLevelReading(createGravity(90, 85)).rightTiltDegrees).toBeCloseTo(-5);
});

test('between 20° and 30° from flat, the level keeps its number of axes', () => {
  const gravity = createGravity(0, 65);
  expect(getLevelReading(gravity, true).isFlat).toBe(true);
  expect(getLevelReading(gravity, false).isFlat).toBe(false);
});

test('tremor across the tolerance counts as one arrival at level', () => {
  expect(countLevelArrivals([5, 0.8, 1.3, 0.7, 1.5, 0.9])).toBe(1);
});

test('a clear tilt allows a second arrival at level', () => {
  expect(countLevelArrivals([5, 0, 5, 0])).toBe(2);
});
