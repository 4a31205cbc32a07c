import type { SkImage } from '@shopify/react-native-skia';

import type { Capture } from '@/domain/capture';
import { toEditSource } from '@/domain/editor/recipe';
import { createAppError } from '@/domain/errors';
import { renderPreviewImage } from '@/imaging/editor/editJobs';

import type { AppContext } from '../appContext';
import { requireSourceCapture } from './editSources';

export interface SourcePreview {
  capture: Capture;
  image: SkImage;
}

export interface PreviewCache {
  /**
   * Decodes a capture's still to at most `maximumSide` pixels, unless it is cached.
   * @throws `cancelled` when the cache is disposed first.
   */
  loadPreview(id: string, maximumSide: number): Promise<SourcePreview>;
  dispose(): void;
}

/** Owns the screen-sized images of one editing session. They stay, since undo can need them. */
export function createPreviewCache(context: AppContext): PreviewCache {
  const { fileStorage, imageWorker } = context.services;
  const previews = new Map<string, SourcePreview>();
  let isDisposed = false;

  return {
    async loadPreview(id, maximumSide) {
      const cached = previews.get(id);
      if (cached) return cached;
      const capture = await requireSourceCapture(context, id);
      const bytes = await fileStorage.readBytes(capture.localUri);
      const source = toEditSource(capture);
      const image = await imageWorker.run(renderPreviewImage, { source, bytes, maximumSide });
      if (isDisposed) {
        image.dispose();
        throw createAppError('cancelled', `The cache was disposed while "${id}" was decoded.`);
      }
      previews.set(id, { capture, image });
      return { capture, image };
    },
    dispose() {
      isDisposed = true;
      for (const { image } of previews.values()) image.dispose();
      previews.clear();
    },
  };
}
