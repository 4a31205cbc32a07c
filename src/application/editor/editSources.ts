import { findCapture } from '@/data/captureRepository';
import type { Capture } from '@/domain/capture';
import { listSourceIds, type Recipe } from '@/domain/editor/recipe';
import { createAppError } from '@/domain/errors';
import { encodeEdit } from '@/imaging/editor/editJobs';
import type { EncodedStill, FinishOptions } from '@/imaging/still';

import type { AppContext } from '../appContext';

/** @throws `missing_file` for a deleted capture, and `unsupported_image` for a video. */
export async function requireSourceCapture(context: AppContext, id: string): Promise<Capture> {
  const capture = await findCapture(context.database, id);
  if (!capture) throw createAppError('missing_file', `No capture has the id "${id}".`);
  if (capture.kind === 'video') {
    throw createAppError('unsupported_image', `Capture "${id}" is a video.`);
  }
  return capture;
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
