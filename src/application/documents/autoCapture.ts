import type { Quad } from '@/domain/geometry';
import { getMaximumCornerDistance, getPolygonArea } from '@/domain/quad';
import { createPageSignature, isSamePage, type PageSignature } from '@/imaging/pageSignature';

import type { AnalyzedFrame } from './addPage';

const HOLD_DURATION_MS = 800;
/** As shares of the frame. */
const MAX_DRIFT = 0.03;
const MIN_PAGE_AREA = 0.12;
/** A hold outlasts a frame or two in which the detector misses the page. */
const MAX_DETECTION_GAP_MS = 450;

/** The page as it was when it came to rest. */
export interface Hold {
  quad: Quad;
  /** Null until the second frame at rest, so that a moving page costs no pixel work. */
  signature: PageSignature | null;
  startMs: number;
  lastSeenMs: number;
  isDuplicate: boolean;
}

export type HoldStatus = 'searching' | 'too_far' | 'holding' | 'duplicate' | 'complete';

/**
 * Completes when the page has stayed in position and shown the same print for
 * `HOLD_DURATION_MS`, and that print is not the one of `previousSignature`.
 */
export function updateHold(
  hold: Hold | null,
  { image, quad, timeMs }: AnalyzedFrame & { timeMs: number },
  previousSignature: PageSignature | null,
): { hold: Hold | null; status: HoldStatus } {
  const activeHold = hold && timeMs - hold.lastSeenMs <= MAX_DETECTION_GAP_MS ? hold : null;
  const continueHold = (nextHold: Hold) => ({
    hold: nextHold,
    status: nextHold.isDuplicate ? ('duplicate' as const) : ('holding' as const),
  });
  if (!quad) return activeHold ? continueHold(activeHold) : { hold: null, status: 'searching' };
  if (getPolygonArea(quad) < MIN_PAGE_AREA) return { hold: null, status: 'too_far' };

  const newHold = { quad, startMs: timeMs, lastSeenMs: timeMs };
  if (!activeHold || getMaximumCornerDistance(activeHold.quad, quad) > MAX_DRIFT) {
    return continueHold({
      ...newHold,
      signature: null,
      isDuplicate: activeHold?.isDuplicate ?? false,
    });
  }
  // A duplicate is examined again sooner, so that a page laid on top of it is noticed quickly.
  const durationMs = activeHold.isDuplicate ? HOLD_DURATION_MS / 2 : HOLD_DURATION_MS;
  if (activeHold.signature && timeMs - activeHold.startMs < durationMs) {
    return continueHold({ ...activeHold, lastSeenMs: timeMs });
  }

  const signature = createPageSignature(image, quad);
  const isDuplicate = previousSignature !== null && isSamePage(signature, previousSignature);
  if (!activeHold.signature) {
    return continueHold({ ...activeHold, lastSeenMs: timeMs, signature, isDuplicate });
  }
  const isComplete =
    !isDuplicate && !activeHold.isDuplicate && isSamePage(signature, activeHold.signature);
  return isComplete
    ? { hold: null, status: 'complete' }
    : continueHold({ ...newHold, signature, isDuplicate });
}
