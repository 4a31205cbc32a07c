import type { Capture } from '@/domain/capture';
import { createMotionPhoto } from '@/export/motionPhoto';

import type { AppContext } from '../appContext';
import { convertToPreferredFormat } from '../sharing/convertPhoto';

export type LibraryAssetIds = Pick<Capture, 'libraryAssetId' | 'libraryClipAssetId'>;

function addFile({ services }: AppContext, path: string): Promise<string> {
  return services.photoLibrary.addAsset(services.fileStorage.getUri(path));
}

/** Adds the still as JPEG or HEIC, as chosen in Settings. */
function addStill(context: AppContext, capture: Capture): Promise<string> {
  return context.mediaStore.runInTemporaryDirectory(async (directory) => {
    const heicPath = `${directory}/${capture.id}.heic`;
    const { path } = await convertToPreferredFormat(context, capture.localUri, heicPath);
    return addFile(context, path);
  });
}

function addMotionPhoto(context: AppContext, capture: Capture, clipPath: string): Promise<string> {
  const { fileStorage } = context.services;
  return context.mediaStore.runInTemporaryDirectory(async (directory) => {
    // The format asks for a file name that ends in "MP".
    const path = `${directory}/${capture.id}.MP.jpg`;
    const stillBytes = await fileStorage.readBytes(capture.localUri);
    const clipBytes = await fileStorage.readBytes(clipPath);
    await fileStorage.writeBytes(path, createMotionPhoto(stillBytes, clipBytes));
    return addFile(context, path);
  });
}

/** Adds the capture in the form that the library expects. A rejection means nothing was added. */
export async function addToLibrary(
  context: AppContext,
  capture: Capture,
): Promise<LibraryAssetIds> {
  const { photoLibrary, fileStorage } = context.services;
  const { kind, localUri, clipUri } = capture;
  if (kind === 'video') {
    return { libraryAssetId: await addFile(context, localUri), libraryClipAssetId: null };
  }
  const hasClip = clipUri !== null && (await fileStorage.getByteCount(clipUri)) !== null;
  if (hasClip && photoLibrary.supportsMotionPhoto) {
    const libraryAssetId = await addMotionPhoto(context, capture, clipUri);
    return { libraryAssetId, libraryClipAssetId: null };
  }
  return {
    libraryAssetId: await addStill(context, capture),
    // Rejecting now would add the still again on the retry. The app keeps the clip either way.
    libraryClipAssetId: hasClip ? await addFile(context, clipUri).catch(() => null) : null,
  };
}
