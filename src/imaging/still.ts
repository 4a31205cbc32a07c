'worklet';

import { FilterMode, MipmapMode, type SkCanvas, type SkImage } from '@shopify/react-native-skia';

import { createAppError } from '@/domain/errors';
import { limitSize, type Size } from '@/domain/geometry';
import type { ImagingContext } from '@/domain/imagingContext';
import type { PhotoMetadata } from '@/domain/photoMetadata';
import type { StillSource } from '@/domain/still';
import type { Watermark } from '@/domain/watermark';
import { createExifSegment, replaceJpegMetadata } from '@/export/exif';
import { assembleJpeg, parseJpeg } from '@/export/jpeg';

import { runWithDisposal } from './disposal';
import {
  copyImage,
  decodeImage,
  encodeBareJpeg,
  encodeJpeg,
  getImageSize,
  renderImage,
} from './images';
import { measureSharpness } from './sharpness';
import { drawWatermark } from './watermark';

export const STILL_QUALITY = 92;
const MAX_STILL_PIXEL_COUNT = 110_000_000;
const THUMBNAIL_SIDE = 480;
const THUMBNAIL_QUALITY = 80;

/** What the last step of the pipeline adds to a still, however its pixels were produced. */
export interface FinishOptions {
  watermark: Watermark | null;
  metadata: PhotoMetadata;
}

export interface EncodedStill extends Size {
  bytes: Uint8Array;
  thumbnailBytes: Uint8Array;
  sharpness: number;
}

export interface DecodedStill {
  /** Upright, with pixel values in the space of `colorProfile`. The caller disposes it. */
  image: SkImage;
  /** JPEG segments; none for sRGB. */
  colorProfile: Uint8Array[];
}

/** The pixels of a still: `draw` paints the whole of a frame of `size`. */
export interface StillContent {
  size: Size;
  draw: (canvas: SkCanvas) => void;
  colorProfile: Uint8Array[];
}

/** @throws `image_too_large` above `MAX_STILL_PIXEL_COUNT`. */
export function requireSupportedSize({ width, height }: Size): void {
  if (width * height > MAX_STILL_PIXEL_COUNT) {
    throw createAppError('image_too_large', `The image is ${width} × ${height} pixels.`);
  }
}

/**
 * Decodes without the colour profile, so that no platform converts the pixels and the same
 * profile describes the output.
 */
function decodeUnmirrored(source: StillSource): DecodedStill {
  if (source.type === 'frame') return { image: source.image, colorProfile: [] };
  const { exifSegment, colorProfileSegments, imageSegments, size, componentCount } = parseJpeg(
    source.bytes,
  );
  requireSupportedSize(size);
  // A greyscale or CMYK profile cannot describe the RGB output.
  if (colorProfileSegments.length === 0 || componentCount !== 3) {
    return { image: decodeImage(source.bytes), colorProfile: [] };
  }
  return {
    image: decodeImage(assembleJpeg(exifSegment ? [exifSegment] : [], imageSegments)),
    colorProfile: colorProfileSegments,
  };
}

function createStillContent(source: StillSource, decoded: DecodedStill): StillContent {
  const { image, colorProfile } = decoded;
  const draw = (canvas: SkCanvas) => {
    if (source.type === 'jpeg' && source.needsMirroring) {
      canvas.translate(image.width(), 0);
      canvas.scale(-1, 1);
    }
    copyImage(canvas, image, FilterMode.Nearest, MipmapMode.None);
  };
  return { size: getImageSize(image), draw, colorProfile };
}

/** Returns the picture as the viewfinder showed it. A frame's own image is passed through. */
export function decodeStill(context: ImagingContext, source: StillSource): DecodedStill {
  const decoded = decodeUnmirrored(source);
  if (source.type === 'frame' || !source.needsMirroring) return decoded;
  const { size, draw, colorProfile } = createStillContent(source, decoded);
  return runWithDisposal((track) => {
    track(decoded.image);
    return { image: renderImage(context, size, draw), colorProfile };
  });
}

/** Returns a JPEG for lists and grids. */
export function encodeThumbnail(
  context: ImagingContext,
  image: SkImage,
  colorProfile: Uint8Array[],
): Uint8Array {
  const size = limitSize(getImageSize(image), THUMBNAIL_SIDE);
  return runWithDisposal((track) => {
    const thumbnail = renderImage(context, size, (canvas) => {
      canvas.scale(size.width / image.width(), size.height / image.height());
      copyImage(canvas, image, FilterMode.Linear, MipmapMode.Nearest);
    });
    return encodeBareJpeg(track(thumbnail), THUMBNAIL_QUALITY, colorProfile);
  });
}

function describeStill(
  context: ImagingContext,
  image: SkImage,
  colorProfile: Uint8Array[],
): Omit<EncodedStill, 'bytes'> {
  return {
    ...getImageSize(image),
    thumbnailBytes: encodeThumbnail(context, image, colorProfile),
    sharpness: measureSharpness(context, image),
  };
}

/** Draws `content` and then the watermark, and encodes once, with EXIF and a thumbnail. */
export function finishStill(
  context: ImagingContext,
  content: StillContent,
  options: FinishOptions,
): EncodedStill {
  const image = renderImage(context, content.size, (canvas) => {
    canvas.save();
    content.draw(canvas);
    canvas.restore();
    if (options.watermark) drawWatermark(canvas, content.size, options.watermark, context.fonts);
  });
  return runWithDisposal((track) => {
    const { imageSegments } = parseJpeg(encodeJpeg(track(image), STILL_QUALITY));
    const exifSegment = createExifSegment(options.metadata, 1, {
      size: content.size,
      colorProfileSegments: content.colorProfile,
    });
    return {
      ...describeStill(context, image, content.colorProfile),
      bytes: assembleJpeg([exifSegment, ...content.colorProfile], imageSegments),
    };
  });
}

/**
 * The image job for an unprocessed still. Without a watermark, a JPEG keeps its compressed data.
 * The input stays valid, so that the worker can repeat the job.
 */
export function encodeStill(
  context: ImagingContext,
  input: { source: StillSource; options: FinishOptions },
): EncodedStill {
  const { source, options } = input;
  return runWithDisposal((track) => {
    if (source.type === 'jpeg' && !options.watermark) {
      const { image, colorProfile } = decodeStill(context, source);
      return {
        ...describeStill(context, track(image), colorProfile),
        bytes: replaceJpegMetadata(source.bytes, options.metadata, source.needsMirroring),
      };
    }
    const decoded = decodeUnmirrored(source);
    if (source.type === 'jpeg') track(decoded.image);
    return finishStill(context, createStillContent(source, decoded), options);
  });
}
