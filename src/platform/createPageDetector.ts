import { detectPageInFrame } from '@/imaging/pageDetection/detectPageInFrame';
import { detectPageInStill } from '@/imaging/pageDetection/detectPageInStill';
import type { ImageWorker } from '@/services/ImageWorker';
import type { PageDetector } from '@/services/PageDetector';

export function createPageDetector(imageWorker: ImageWorker): PageDetector {
  return {
    detectInFrame: detectPageInFrame,
    detectInStill: (imageBytes) => imageWorker.run(detectPageInStill, imageBytes),
  };
}
