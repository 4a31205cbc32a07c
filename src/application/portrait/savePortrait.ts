import type { Capture } from '@/domain/capture';
import type { PortraitBlur } from '@/domain/settings';
import type { JpegStill } from '@/domain/still';
import { encodePortrait } from '@/imaging/portrait/encodePortrait';
import { prepareFirstPass } from '@/imaging/portrait/segmentationPasses';
import { encodeStill, type EncodedStill, type FinishOptions } from '@/imaging/still';

import type { AppContext } from '../appContext';
import type { CaptureContext } from '../capture/captureContext';
import { saveStill, type RenderedStill } from '../capture/saveStill';
import { findPerson } from './findPerson';
import { runSegmentation } from './segmentationModel';

export interface PortraitRequest {
  still: JpegStill;
  captureContext: CaptureContext;
  blur: PortraitBlur;
}

export type PortraitOutcome = 'blurred' | 'no_person' | 'failed';

export interface PortraitResult {
  capture: Capture;
  outcome: PortraitOutcome;
}

/** Returns null when the photo holds no person. */
async function renderPortrait(
  context: AppContext,
  { still, blur }: PortraitRequest,
  options: FinishOptions,
): Promise<EncodedStill | null> {
  const { imageWorker } = context.services;
  const firstPass = await imageWorker.run(prepareFirstPass, still);
  const { photo, preview } = firstPass;
  try {
    const mask = await findPerson(imageWorker, (rgb) => runSegmentation(context, rgb), firstPass);
    return mask && (await imageWorker.run(encodePortrait, { photo, mask, blur, options }));
  } finally {
    photo.image.dispose();
    preview.dispose();
  }
}

/**
 * Saves `request.still` with a blurred background. With no person, or after any processing
 * failure, it saves the plain photo with the mode `photo`, which has no Portrait badge.
 */
export async function savePortrait(
  context: AppContext,
  request: PortraitRequest,
): Promise<PortraitResult> {
  let outcome: PortraitOutcome = 'failed';

  // Processing runs inside the save queue, so only one photo is decoded at a time.
  const renderStill = async (options: FinishOptions): Promise<RenderedStill> => {
    try {
      const portrait = await renderPortrait(context, request, options);
      outcome = portrait ? 'blurred' : 'no_person';
      if (portrait) return { ...portrait, mode: 'portrait' };
    } catch {
      outcome = 'failed';
    }
    const photo = await context.services.imageWorker.run(encodeStill, {
      source: request.still,
      options,
    });
    return { ...photo, mode: 'photo' };
  };

  const { captureContext } = request;
  const capture = await saveStill(context, { captureContext, render: renderStill });
  return { capture, outcome };
}
