'worklet';

import type { Point } from '@/domain/geometry';

const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

/** Returns `tapCount` evenly spread points of the unit disc. */
export function getSpiralTaps(tapCount: number): Point[] {
  return Array.from({ length: tapCount }, (_, index) => {
    const distance = Math.sqrt((index + 0.5) / tapCount);
    const angle = index * GOLDEN_ANGLE;
    return { x: distance * Math.cos(angle), y: distance * Math.sin(angle) };
  });
}

/** Returns the offset of every pixel within `radius`. */
export function getPixelTaps(radius: number): Point[] {
  const taps: Point[] = [];
  for (let y = -Math.floor(radius); y <= radius; y++) {
    for (let x = -Math.floor(radius); x <= radius; x++) {
      if (Math.hypot(x, y) <= radius) taps.push({ x, y });
    }
  }
  return taps;
}

/** Repeats the SkSL `statement` with `TAP` replaced by each of `taps`. ES2 has no array literals. */
export function unrollTaps(taps: Point[], statement: string): string {
  return taps
    .map((tap) => statement.replace('TAP', `float2(${tap.x.toFixed(3)}, ${tap.y.toFixed(3)})`))
    .join('\n');
}
