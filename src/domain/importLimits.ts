import { createAppError } from './errors';
import type { Size } from './geometry';

/** Exceeds the 16320 × 12240 pixels of a 200 MP camera. */
export const MAX_IMPORT_PIXEL_COUNT = 250_000_000;

/**
 * The longer side of an imported image after reduction. Android reduces by powers of two, so its
 * result can be half as long, which still exceeds the 2339 pixels of an A4 page at 200 dpi.
 */
export const MAX_IMPORT_SIDE = 5120;

/** @throws `image_too_large` above `MAX_IMPORT_PIXEL_COUNT`. */
export function requireImportableSize({ width, height }: Size): void {
  if (width * height > MAX_IMPORT_PIXEL_COUNT) {
    throw createAppError('image_too_large', `The picked image is ${width} × ${height} pixels.`);
  }
}
