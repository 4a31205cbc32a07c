import type { Capture } from '@/domain/capture';
import { createAppError } from '@/domain/errors';
import { createPhotoMetadata } from '@/domain/photoMetadata';
import { disposeStillSource, type StillSource } from '@/domain/still';
import { encodeStill, type EncodedStill, type FinishOptions } from '@/imaging/still';

import type { AppContext } from '../appContext';
import { createStamp, type CaptureContext } from './captureContext';
import { createCapture, storeCapture, type StoreRequest } from './storeCapture';

/** Bounds the memory that unsaved stills hold, however slow the encoder is. */
export const MAX_QUEUED_STILL_COUNT = 10;

export function isSaveQueueFull(context: AppContext): boolean {
  return context.saveQueue.getTaskCount() >= MAX_QUEUED_STILL_COUNT;
}

/**
 * Call it before taking a picture, so that one that was taken is never refused.
 * @throws `queue_full` or `storage_full`.
 */
export async function requireCaptureCapacity(context: AppContext): Promise<void> {
  if (isSaveQueueFull(context)) {
    throw createAppError('queue_full', `${MAX_QUEUED_STILL_COUNT} stills are waiting to be saved.`);
  }
  await context.mediaStore.requireFreeSpace();
}

export interface RenderedStill extends EncodedStill {
  /** The mode that the picture turned out to have, if not that of the capture context. */
  mode?: Capture['mode'];
}

export interface StillRequest {
  captureContext: CaptureContext;
  /** Produces the file, by an image job that ends with `finishStill`. Called exactly once. */
  render: (options: FinishOptions) => Promise<RenderedStill>;
  /** Overrides the row's defaults, for example `kind` and `burstGroupId`. */
  fields?: Partial<Capture>;
  onInsert?: StoreRequest['onInsert'];
}

/** The pipeline of every still: wait for the location, render, then store. Saves run in order. */
export function saveStill(context: AppContext, request: StillRequest): Promise<Capture> {
  const { captureContext, render, fields, onInsert } = request;
  return context.saveQueue.enqueue(async () => {
    const stamp = createStamp(captureContext, await captureContext.location);
    const still = await render({
      watermark: stamp.watermark,
      metadata: createPhotoMetadata(captureContext.time, stamp.coordinates),
    });
    const capture = createCapture({
      ...stamp.fields,
      id: context.services.system.createUuid(),
      kind: 'photo',
      mode: still.mode ?? captureContext.mode,
      status: captureContext.status,
      width: still.width,
      height: still.height,
      byteCount: still.bytes.length,
      sharpness: still.sharpness,
      ...fields,
    });
    const writeFiles = async () => {
      await context.mediaStore.writeAtomically(capture.thumbnailUri, still.thumbnailBytes);
      await context.mediaStore.writeAtomically(capture.localUri, still.bytes);
    };
    await storeCapture(context, { capture, writeFiles, onInsert });
    return capture;
  });
}

/** Saves a still that needs no processing besides its watermark. Disposes a frame's image. */
export function savePhoto(
  context: AppContext,
  source: StillSource,
  captureContext: CaptureContext,
  fields?: Partial<Capture>,
): Promise<Capture> {
  return saveStill(context, {
    captureContext,
    fields,
    render: (options) => context.services.imageWorker.run(encodeStill, { source, options }),
  }).finally(() => disposeStillSource(source));
}
