const LEVEL_TOLERANCE_DEGREES = 1;

/** Tremor at the edge of the tolerance must not repeat the haptic. */
const HAPTIC_RESET_DEGREES = 2;

/** Tilts from lying flat. The gap between them stops the display from alternating. */
const FLAT_ENTRY_DEGREES = 20;
const FLAT_EXIT_DEGREES = 30;

/** The weight of a new sample in the low-pass filter. */
const SMOOTHING_FACTOR = 0.35;

/** x points to the right of the screen, y to its top and z out of it. */
interface Gravity {
  x: number;
  y: number;
  z: number;
}

export interface LevelReading {
  /** The phone lies face up or face down, so the level has two axes. */
  isFlat: boolean;
  isLevel: boolean;
  /** The distance from level: of the horizon, or of the worse axis when flat. */
  errorDegrees: number;
  /** The clockwise angle of the true horizon on the screen. */
  horizonDegrees: number;
  /** The multiple of 90° that is nearest to `horizonDegrees`. */
  referenceDegrees: number;
  /** How far the right edge and the top edge are raised. */
  rightTiltDegrees: number;
  topTiltDegrees: number;
}

export interface LevelState {
  gravity: Gravity;
  reading: LevelReading;
  /** True from reaching level until the phone has clearly left it. */
  hasReachedLevel: boolean;
}

function getAngleDegrees(opposite: number, adjacent: number): number {
  return (Math.atan2(opposite, adjacent) * 180) / Math.PI;
}

export function getLevelReading({ x, y, z }: Gravity, wasFlat = false): LevelReading {
  const tiltDegrees = getAngleDegrees(Math.hypot(x, y), Math.abs(z));
  const isFlat = tiltDegrees < (wasFlat ? FLAT_EXIT_DEGREES : FLAT_ENTRY_DEGREES);
  const horizonDegrees = getAngleDegrees(-x, -y);
  const referenceDegrees = Math.round(horizonDegrees / 90) * 90;
  const rightTiltDegrees = getAngleDegrees(-x, Math.abs(z));
  const topTiltDegrees = getAngleDegrees(-y, Math.abs(z));
  const errorDegrees = isFlat
    ? Math.max(Math.abs(rightTiltDegrees), Math.abs(topTiltDegrees))
    : Math.abs(horizonDegrees - referenceDegrees);
  return {
    isFlat,
    isLevel: errorDegrees <= LEVEL_TOLERANCE_DEGREES,
    errorDegrees,
    horizonDegrees,
    referenceDegrees,
    rightTiltDegrees,
    topTiltDegrees,
  };
}

export function updateLevel(previous: LevelState | null, sample: Gravity): LevelState {
  const smoothAxis = (axis: keyof Gravity) => {
    const previousValue = previous?.gravity[axis] ?? sample[axis];
    return previousValue + (sample[axis] - previousValue) * SMOOTHING_FACTOR;
  };
  const gravity = { x: smoothAxis('x'), y: smoothAxis('y'), z: smoothAxis('z') };
  const reading = getLevelReading(gravity, previous?.reading.isFlat);
  const isStillNear =
    previous?.hasReachedLevel === true && reading.errorDegrees <= HAPTIC_RESET_DEGREES;
  return { gravity, reading, hasReachedLevel: reading.isLevel || isStillNear };
}
