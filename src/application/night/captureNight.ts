import type { SkImage } from '@shopify/react-native-skia';

import { throwIfAborted } from '@/domain/async';
import type { Capture } from '@/domain/capture';
import { MIN_NIGHT_FRAME_COUNT, type NightOutcome } from '@/domain/night';
import { encodeNightStill, type NightFrame } from '@/imaging/night/nightJobs';

import type { AppContext } from '../appContext';
import type { CaptureContext } from '../capture/captureContext';
import { saveStill } from '../capture/saveStill';
import { mergeNightFrames } from './mergeNightFrames';
import {
  isAborted,
  takeNightFrames,
  type NightFramesRequest,
  type NightBurst,
} from './takeNightFrames';

export interface NightRequest extends NightFramesRequest {
  captureContext: CaptureContext;
}

export interface NightResult {
  capture: Capture;
  outcome: NightOutcome;
}

/** Returns null when the burst cannot be merged. Disposes every frame but `reference`. */
async function mergeBurst(
  context: AppContext,
  burst: NightBurst,
  reference: NightFrame,
  request: NightRequest,
): Promise<SkImage | null> {
  const images = burst.frames.map((frame) => frame.image);
  const earlierFrames = images.slice(0, burst.frames.indexOf(reference));
  const laterFrames = images.slice(earlierFrames.length + 1);
  if (burst.wasShaken || images.length < MIN_NIGHT_FRAME_COUNT) {
    [...earlierFrames, ...laterFrames].forEach((image) => image.dispose());
    return null;
  }
  return mergeNightFrames(context.services.imageWorker, {
    reference: reference.image,
    earlierFrames,
    laterFrames,
    tones: ['lifted'],
    isAborted: () => isAborted(request),
    onProgress: (fraction) => request.onProgress?.({ phase: 'merging', fraction }),
  }).then(
    ([image]) => image,
    () => null,
  );
}

/**
 * Takes, merges and saves a Night photo. After shake or a failed merge it saves the sharpest
 * frame instead, with the mode `photo`, so that the Night badge marks only merged pictures.
 * @throws `cancelled` after `cancelSignal`, or after `signal` when no frame was taken.
 */
export async function captureNight(
  context: AppContext,
  request: NightRequest,
): Promise<NightResult> {
  const burst = await takeNightFrames(context.services, request);
  const sharpest = burst.frames.reduce((best, frame) =>
    frame.sharpness > best.sharpness ? frame : best,
  );
  request.onProgress?.({ phase: 'merging', fraction: 0 });
  const mergedImage = await mergeBurst(context, burst, sharpest, request);
  try {
    throwIfAborted(request.cancelSignal);
    request.onProgress?.({ phase: 'merging', fraction: 1 });
    const still = { image: mergedImage ?? sharpest.image, colorProfile: sharpest.colorProfile };
    const capture = await saveStill(context, {
      captureContext: request.captureContext,
      fields: { mode: mergedImage ? 'night' : 'photo' },
      render: (options) => context.services.imageWorker.run(encodeNightStill, { still, options }),
    });
    if (mergedImage) return { capture, outcome: 'merged' };
    return { capture, outcome: burst.wasShaken ? 'shaken' : 'merge_failed' };
  } finally {
    mergedImage?.dispose();
    sharpest.image.dispose();
  }
}
