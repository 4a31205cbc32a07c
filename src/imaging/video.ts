'worklet';

import type { Size } from '@/domain/geometry';
import type { ImagingContext } from '@/domain/imagingContext';
import type { Watermark } from '@/domain/watermark';

import { runWithDisposal } from './disposal';
import { decodeImage, encodePng, renderImage } from './images';
import { encodeThumbnail } from './still';
import { drawWatermark } from './watermark';

/** Returns a transparent PNG of `size` that holds only the watermark. */
export function renderVideoOverlay(
  context: ImagingContext,
  { size, watermark }: { size: Size; watermark: Watermark },
): Uint8Array {
  return runWithDisposal((track) => {
    const overlay = renderImage(context, size, (canvas) =>
      drawWatermark(canvas, size, watermark, context.fonts),
    );
    return encodePng(track(overlay));
  });
}

export function encodePosterThumbnail(
  context: ImagingContext,
  posterBytes: Uint8Array,
): Uint8Array {
  return runWithDisposal((track) => encodeThumbnail(context, track(decodeImage(posterBytes)), []));
}
