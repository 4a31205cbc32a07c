import { useRef, useState } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import type { AnalyzedFrame } from '@/application/documents/addPage';
import { updateHold, type Hold, type HoldStatus } from '@/application/documents/autoCapture';
import { INITIAL_OUTLINE, updateOutline } from '@/domain/documents/steadyOutline';
import type { Quad } from '@/domain/geometry';
import type { LumaImage } from '@/domain/still';
import type { PageSignature } from '@/imaging/pageSignature';

export type TrackingStatus = Exclude<HoldStatus, 'complete'> | 'found';

interface PageTrackingOptions {
  canAutoCapture: boolean;
  previousSignature: PageSignature | null;
  onHoldComplete: (frame: AnalyzedFrame) => void;
}

interface PageTracking {
  status: TrackingStatus;
  outline: SharedValue<Quad | null>;
  handleFrame: (quad: Quad | null, image: LumaImage) => void;
  getLatestFrame: () => AnalyzedFrame | undefined;
}

/** Follows the page through live frames. Only a change of `status` renders. */
export function usePageTracking(options: PageTrackingOptions): PageTracking {
  const [status, setStatus] = useState<TrackingStatus>('searching');
  const outline = useSharedValue<Quad | null>(null);
  const outlineRef = useRef(INITIAL_OUTLINE);
  const holdRef = useRef<Hold | null>(null);
  const frameRef = useRef<AnalyzedFrame>(undefined);

  function handleFrame(quad: Quad | null, image: LumaImage) {
    outlineRef.current = updateOutline(outlineRef.current, quad);
    const steadyQuad = outlineRef.current.quad;
    outline.set(steadyQuad);
    frameRef.current = { image, quad: quad ?? steadyQuad };
    if (!options.canAutoCapture) {
      holdRef.current = null;
      return setStatus(steadyQuad ? 'found' : 'searching');
    }
    const frame = { image, quad, timeMs: Date.now() };
    const result = updateHold(holdRef.current, frame, options.previousSignature);
    holdRef.current = result.hold;
    if (result.status === 'complete') options.onHoldComplete(frame);
    else setStatus(steadyQuad ? result.status : 'searching');
  }

  return { status, outline, handleFrame, getLatestFrame: () => frameRef.current };
}
