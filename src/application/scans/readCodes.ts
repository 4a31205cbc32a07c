import { rejectAfterTimeout } from '@/domain/async';
import type { CodeFormat } from '@/domain/codeFormat';
import { decodeBytes } from '@/domain/codes/charsets';
import { getDistance, IMAGE_CENTER } from '@/domain/geometry';
import type { DetectedCode } from '@/services/CodeDetector';

import type { AppContext } from '../appContext';
import { reduceImage, runWithPickedImages } from '../pickedImages';

export const IMAGE_DETECTION_TIMEOUT_MS = 15_000;

export interface ReadCode {
  format: CodeFormat;
  payload: string;
}

function readPayload({ text, bytes }: DetectedCode): string {
  // U+FFFD means that the platform assumed UTF-8 for bytes in another charset.
  const isTextUsable = Boolean(text) && !text?.includes('\uFFFD');
  return !isTextUsable && bytes ? decodeBytes(bytes) : (text ?? '');
}

function getDistanceFromCenter({ center }: DetectedCode): number {
  return getDistance(center, IMAGE_CENTER);
}

/** Returns the codes that have a payload, with the one nearest the centre first. */
export function readCodes(codes: DetectedCode[]): ReadCode[] {
  return [...codes]
    .sort((first, second) => getDistanceFromCenter(first) - getDistanceFromCenter(second))
    .map((code) => ({ format: code.format, payload: readPayload(code) }))
    .filter(({ payload }) => payload !== '');
}

/** Resolves to null when the picker is dismissed. The picker's copy of the image is removed. */
export function readCodesInPickedImage(context: AppContext): Promise<ReadCode[] | null> {
  const { fileStorage, codeDetector } = context.services;
  return runWithPickedImages(context, 1, async ([image]) => {
    if (!image) return null;
    const path = await reduceImage(context, image);
    const detection = codeDetector.detectInImage(fileStorage.getUri(path));
    return readCodes(await rejectAfterTimeout(detection, IMAGE_DETECTION_TIMEOUT_MS));
  });
}
