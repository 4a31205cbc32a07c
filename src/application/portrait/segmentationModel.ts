import { rejectAfterTimeout } from '@/domain/async';
import { getErrorCode } from '@/domain/errors';

import type { AppContext } from '../appContext';

/** For one run of the model. The first run includes loading it. */
export const SEGMENTATION_TIMEOUT_MS = 5000;

/** Whether the first run of each launch succeeded. Absent until a run has settled. */
const isModelLoaded = new WeakMap<AppContext, boolean>();

/** False where the model cannot run, and for the rest of the launch once it failed to load. */
export async function isPortraitAvailable(context: AppContext): Promise<boolean> {
  return isModelLoaded.get(context) ?? context.services.personSegmenter.isAvailable();
}

/** Runs the model. A timeout does not count as a failed load: the app may have been suspended. */
export async function runSegmentation(
  context: AppContext,
  rgb: Float32Array,
): Promise<Float32Array> {
  try {
    const run = context.services.personSegmenter.segment(rgb);
    const probabilities = await rejectAfterTimeout(run, SEGMENTATION_TIMEOUT_MS);
    isModelLoaded.set(context, true);
    return probabilities;
  } catch (error) {
    if (!isModelLoaded.has(context) && getErrorCode(error) !== 'timeout') {
      isModelLoaded.set(context, false);
    }
    throw error;
  }
}
