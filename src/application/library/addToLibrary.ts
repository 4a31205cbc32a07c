import type { Capture } from '@/domain/capture';

import type { AppContext } from '../appContext';

export type LibraryAssetIds = Pick<Capture, 'libraryAssetId' | 'libraryClipAssetId'>;

/** Adds the capture in the form that the library expects. A rejection means nothing was added. */
export async function addToLibrary(
  context: AppContext,
  capture: Capture,
): Promise<LibraryAssetIds> {
  const { photoLibrary, fileStorage } = context.services;
  const libraryAssetId = await photoLibrary.addAsset(fileStorage.getUri(capture.localUri));
  return { libraryAssetId, libraryClipAssetId: null };
}
