import { useEffect, useState } from 'react';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';

import { createPreviewCache } from '@/application/editor/previewCache';
import type { Capture } from '@/domain/capture';
import type { EditSource } from '@/domain/editor/recipe';
import type { FontSet } from '@/domain/imagingContext';
import type { PreviewImages } from '@/imaging/editor/preview';
import { useAppContext } from '@/store/AppContextProvider';

const PREVIEW_SIDE = 1600;
const GRID_PREVIEW_SIDE = 1024;

export interface EditorAssets {
  capture: Capture;
  fonts: FontSet;
  images: PreviewImages;
}

/** Adds a capture's image to the assets. */
export type LoadGridSource = (id: string) => Promise<EditSource>;

/** Loads what the preview of `captureId` draws with, and frees it on unmount. */
export function useEditorAssets(captureId: string) {
  const context = useAppContext();
  const [cache] = useState(() => createPreviewCache(context));
  const [assets, setAssets] = useState<EditorAssets | null>(null);
  const [failure, setFailure] = useState<{ error: unknown } | null>(null);

  useEffect(() => {
    Promise.all([
      cache.loadPreview(captureId, PREVIEW_SIDE),
      context.services.imageWorker.loadFonts(),
    ]).then(
      ([{ capture, image }, fonts]) =>
        setAssets({ capture, fonts, images: { [captureId]: image } }),
      (error) => setFailure({ error }),
    );
    const { dispose } = cache;
    // The UI thread can draw the images until it has processed this unmount.
    return () => scheduleOnUI(() => scheduleOnRN(dispose));
  }, [cache, captureId, context]);

  const loadGridSource: LoadGridSource = async (id) => {
    const { capture, image } = await cache.loadPreview(id, GRID_PREVIEW_SIDE);
    setAssets((loaded) => loaded && { ...loaded, images: { ...loaded.images, [id]: image } });
    return capture;
  };

  return { assets, failure, loadGridSource };
}
