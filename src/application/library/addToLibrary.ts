import { rejectAfterTimeout } from '@/domain/async';
import type { Capture } from '@/domain/capture';
import { formatTime, getCreationTime } from '@/domain/time';
import { createLibraryFileStem } from '@/export/fileName';
import { createMotionPhoto } from '@/export/motionPhoto';

import type { AppContext } from '../appContext';
import { convertToPreferredFormat } from '../sharing/convertPhoto';

export type LibraryAssetIds = Pick<Capture, 'libraryAssetId' | 'libraryClipAssetId'>;

/** Long enough to copy a video of several gigabytes. */
export const LIBRARY_TIMEOUT_MS = 180_000;

function addFile({ services }: AppContext, path: string): Promise<string> {
  const addition = services.photoLibrary.addAsset(services.fileStorage.getUri(path));
  return rejectAfterTimeout(addition, LIBRARY_TIMEOUT_MS);
}

/** The library names an asset after its file, so this adds a copy that is named `fileName`. */
export function addFileWithName(
  context: AppContext,
  sourcePath: string,
  fileName: string,
): Promise<string> {
  return context.mediaStore.runInTemporaryDirectory(async (directory) => {
    const path = `${directory}/${fileName}`;
    await context.services.fileStorage.copy(sourcePath, path);
    return addFile(context, path);
  });
}

/** The frames of a burst share their seconds, so milliseconds keep them distinct and in order. */
function createFileStem(capture: Capture): string {
  const time = getCreationTime(capture);
  const suffix = capture.kind === 'burst_frame' ? `_${formatTime(time, 'SSS')}` : '';
  return createLibraryFileStem(time) + suffix;
}

/** Adds the still as JPEG or HEIC, as chosen in Settings. */
function addStill(context: AppContext, capture: Capture): Promise<string> {
  const stem = createFileStem(capture);
  return context.mediaStore.runInTemporaryDirectory(async (directory) => {
    const heicPath = `${directory}/${stem}.heic`;
    const { path } = await convertToPreferredFormat(context, capture.localUri, heicPath);
    if (path === heicPath) return addFile(context, heicPath);
    return addFileWithName(context, path, `${stem}.jpg`);
  });
}

function addMotionPhoto(context: AppContext, capture: Capture, clipPath: string): Promise<string> {
  const { fileStorage } = context.services;
  return context.mediaStore.runInTemporaryDirectory(async (directory) => {
    // The format asks for a file name that ends in "MP".
    const path = `${directory}/${createFileStem(capture)}.MP.jpg`;
    const stillBytes = await fileStorage.readBytes(capture.localUri);
    const clipBytes = await fileStorage.readBytes(clipPath);
    await fileStorage.writeBytes(path, createMotionPhoto(stillBytes, clipBytes));
    return addFile(context, path);
  });
}

/** Resolves to null after a failure, because a rejection would add the still again on the retry. */
function addPairedClip(context: AppContext, capture: Capture, clipPath: string) {
  return addFileWithName(context, clipPath, `${createFileStem(capture)}.mp4`).catch(() => null);
}

/** Adds the capture in the form that the library expects. Only after a `timeout` rejection can it have been added. */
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
    libraryClipAssetId: hasClip ? await addPairedClip(context, capture, clipUri) : null,
  };
}
