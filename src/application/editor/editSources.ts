import type { SkImage } from '@shopify/react-native-skia';

import { findCapture } from '@/data/captureRepository';
import type { Capture } from '@/domain/capture';
import { listSourceIds, toEditSource, type Recipe } from '@/domain/editor/recipe';
import { createAppError } from '@/domain/errors';
import { encodeEdit, renderPreviewImage } from '@/imaging/editor/editJobs';
import type { EncodedStill, FinishOptions } from '@/imaging/still';

import type { AppContext } from '../appContext';

export interface SourcePreview {
  capture: Capture;
  image: SkImage;
}

/** @throws `missing_file` for a deleted capture, and `unsupported_image` for a video. */
export async function requireSourceCapture(context: AppContext, id: string): Promise<Capture> {
  const capture = await findCapture(context.database, id);
  if (!capture) throw createAppError('missing_file', `No capture has the id "${id}".`);
  if (capture.kind === 'video') {
    throw createAppError('unsupported_image', `Capture "${id}" is a video.`);
  }
  return capture;
}

/** Decodes a capture's still to at most `maximumSide` pixels. The caller disposes the image. */
export async function loadSourcePreview(
  context: AppContext,
  id: string,
  maximumSide: number,
): Promise<SourcePreview> {
  const { fileStorage, imageWorker } = context.services;
  const capture = await requireSourceCapture(context, id);
  const bytes = await fileStorage.readBytes(capture.localUri);
  const source = toEditSource(capture);
  return {
    capture,
    image: await imageWorker.run(renderPreviewImage, { source, bytes, maximumSide }),
  };
}

/** Reads the sources and encodes the edit at full resolution, on the image worker. */
export async function renderEdit(
  context: AppContext,
  recipe: Recipe,
  options: FinishOptions,
): Promise<EncodedStill> {
  const { fileStorage, imageWorker } = context.services;
  const sourceBytes: Record<string, Uint8Array> = {};
  for (const id of listSourceIds(recipe)) {
    const { localUri } = await requireSourceCapture(context, id);
    sourceBytes[id] = await fileStorage.readBytes(localUri);
  }
  return imageWorker.run(encodeEdit, { recipe, sourceBytes, options });
}
