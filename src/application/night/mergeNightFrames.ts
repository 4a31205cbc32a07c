import type { SkImage } from '@shopify/react-native-skia';

import { createAppError } from '@/domain/errors';
import { alignFrame, type Alignment } from '@/imaging/night/alignFrame';
import { mergeFrames, type MergeInput } from '@/imaging/night/nightJobs';
import type { ImageWorker } from '@/services/ImageWorker';

export interface MergeRequest {
  reference: SkImage;
  /** The other frames, in capture order. Each is disposed, also on failure. */
  earlierFrames: SkImage[];
  laterFrames: SkImage[];
  tones: MergeInput['tones'];
  /** Checked before each job. */
  isAborted?: () => boolean;
  onProgress?: (fraction: number) => void;
}

/** The share of the progress that alignment takes; merging and denoising take the rest. */
const ALIGNMENT_SHARE = 0.7;

/**
 * Returns one image for each of `tones`. Each frame is aligned by its own job and then replaced,
 * which bounds memory and gives progress and cancellation between jobs.
 */
export async function mergeNightFrames(
  imageWorker: ImageWorker,
  request: MergeRequest,
): Promise<SkImage[]> {
  const { reference, earlierFrames, laterFrames, tones, isAborted, onProgress } = request;
  const requireActive = () => {
    if (isAborted?.()) throw createAppError('cancelled', 'The merge was aborted.');
  };
  // Both sequences lead away from the reference, so that each flow predicts the next.
  const images = [...earlierFrames].reverse().concat(laterFrames);
  try {
    let previousFlow: Uint8Array | null = null;
    for (const [index, frame] of images.entries()) {
      requireActive();
      if (index === earlierFrames.length) previousFlow = null;
      const input = { reference, frame, previousFlow };
      const alignment: Alignment = await imageWorker.run(alignFrame, input);
      images[index] = alignment.image;
      frame.dispose();
      previousFlow = alignment.flow;
      onProgress?.((ALIGNMENT_SHARE * (index + 1)) / images.length);
    }
    requireActive();
    return await imageWorker.run(mergeFrames, { reference, alignedFrames: images, tones });
  } finally {
    images.forEach((image) => image.dispose());
  }
}
