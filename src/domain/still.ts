import type { SkImage } from '@shopify/react-native-skia';

export interface JpegStill {
  type: 'jpeg';
  bytes: Uint8Array;
  /** The picture must be flipped horizontally after its EXIF orientation is applied. */
  needsMirroring: boolean;
}

/** An upright raster image, valid on any thread. Its receiver disposes it. */
export interface FrameStill {
  type: 'frame';
  image: SkImage;
}

/** Unwatermarked pixels from the camera. They exist only in memory. */
export type StillSource = JpegStill | FrameStill;

/** An upright 8-bit luminance image without row padding. */
export interface LumaImage {
  pixels: Uint8Array;
  width: number;
  height: number;
}

export function disposeStillSource(source: StillSource): void {
  if (source.type === 'frame') source.image.dispose();
}
