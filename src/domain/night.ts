export const MIN_NIGHT_FRAME_COUNT = 4;
export const MAX_NIGHT_FRAME_COUNT = 8;
export const NIGHT_FRAME_INTERVAL_MS = 250;

/** The length of the countdown. A slow camera extends the hold to at most `MAX_NIGHT_HOLD_MS`. */
const NIGHT_HOLD_MS = MAX_NIGHT_FRAME_COUNT * NIGHT_FRAME_INTERVAL_MS;
export const MAX_NIGHT_HOLD_MS = 3000;

/** The longer side of a Night photo, in pixels. Larger frames are scaled down to it. */
export const NIGHT_MAX_SIDE = 2048;

/** Hand tremor stays below 5 °/s. At this rate, a 1/15 s exposure smears over 30 pixels. */
const MAX_ROTATION_DEGREES_PER_SECOND = 20;

/** In m/s². It is a tilt of about 9°, or a jolt of the same strength. */
const MAX_GRAVITY_CHANGE = 1.5;

export type NightOutcome = 'merged' | 'shaken' | 'merge_failed';

/** `fraction` runs from 0 to 1 within each phase. */
export type NightProgress =
  | { phase: 'holding'; fraction: number; remainingSeconds: number }
  | { phase: 'merging'; fraction: number };

interface MotionReading {
  gravity: { x: number; y: number; z: number };
  rotationDegreesPerSecond: number | null;
}

/** Without a gyroscope, `reading` is compared with the first reading of the hold. */
export function exceedsShakeThreshold(reading: MotionReading, first: MotionReading): boolean {
  if (reading.rotationDegreesPerSecond !== null) {
    return reading.rotationDegreesPerSecond > MAX_ROTATION_DEGREES_PER_SECOND;
  }
  const { x, y, z } = reading.gravity;
  const gravityChange = Math.hypot(x - first.gravity.x, y - first.gravity.y, z - first.gravity.z);
  return gravityChange > MAX_GRAVITY_CHANGE;
}

export function getHoldingProgress(frameCount: number): NightProgress {
  const fraction = frameCount / MAX_NIGHT_FRAME_COUNT;
  const remainingSeconds = Math.max(1, Math.ceil(((1 - fraction) * NIGHT_HOLD_MS) / 1000));
  return { phase: 'holding', fraction, remainingSeconds };
}
