import { createOrientationSegment } from '@/export/exif';
import { replaceExifSegment } from '@/export/jpeg';

const EXIF_ORIENTATIONS: Record<number, number> = { 0: 1, 90: 6, 180: 3, 270: 8 };

/** Returns a copy whose EXIF holds only the clockwise `degrees` that make the pixels upright. */
export function setJpegRotation(bytes: Uint8Array, degrees: number): Uint8Array {
  return replaceExifSegment(bytes, createOrientationSegment(EXIF_ORIENTATIONS[degrees]));
}
