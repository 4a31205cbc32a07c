import type { ImagingContext } from '@/domain/imagingContext';
import type { ImageWorker } from '@/services/ImageWorker';

/** Runs the real jobs in real Skia, on the calling thread. */
export function createInlineImageWorker(context: ImagingContext): ImageWorker {
  return {
    loadFonts: async () => context.fonts,
    run: (job, input) => Promise.resolve().then(() => job(context, input)),
  };
}
