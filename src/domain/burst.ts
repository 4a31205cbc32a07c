import type { Capture } from './capture';

/** Returns the id of the sharpest frame of each burst. */
export function findSharpestIds(captures: Capture[]): Set<string> {
  const sharpestByBurst = new Map<string, Capture>();
  for (const capture of captures) {
    if (!capture.burstGroupId) continue;
    const sharpest = sharpestByBurst.get(capture.burstGroupId);
    if (!sharpest || (capture.sharpness ?? 0) > (sharpest.sharpness ?? 0)) {
      sharpestByBurst.set(capture.burstGroupId, capture);
    }
  }
  return new Set([...sharpestByBurst.values()].map((capture) => capture.id));
}
