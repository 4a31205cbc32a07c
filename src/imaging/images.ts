'worklet';

import {
  AlphaType,
  BlendMode,
  ColorType,
  FilterMode,
  ImageFormat,
  MipmapMode,
  Skia,
  type SkCanvas,
  type SkData,
  type SkImage,
} from '@shopify/react-native-skia';

import { createAppError } from '@/domain/errors';
import { scaleSize, type Size } from '@/domain/geometry';
import type { ImagingContext } from '@/domain/imagingContext';
import { assembleJpeg, parseJpeg } from '@/export/jpeg';

import { runWithDisposal } from './disposal';

/** The native `Data.fromBytes` copies a view's whole buffer, so a partial view is copied first. */
function createData(bytes: Uint8Array): SkData {
  return Skia.Data.fromBytes(bytes.byteLength === bytes.buffer.byteLength ? bytes : bytes.slice());
}

export function getImageSize(image: SkImage): Size {
  return { width: image.width(), height: image.height() };
}

/**
 * Returns the upright image, which the caller disposes.
 * @throws `corrupt_image` when Skia cannot decode `bytes`.
 */
export function decodeImage(bytes: Uint8Array): SkImage {
  return runWithDisposal((track) => {
    const image = Skia.Image.MakeImageFromEncoded(track(createData(bytes)));
    if (!image) throw createAppError('corrupt_image', `Cannot decode ${bytes.length} bytes.`);
    return image;
  });
}

/** Runs `draw` on a new surface and returns its snapshot, which the caller disposes. */
export function renderImage(
  context: ImagingContext,
  size: Size,
  draw: (canvas: SkCanvas) => void,
): SkImage {
  return runWithDisposal((track) => {
    const surface = track(context.createSurface(size.width, size.height));
    draw(surface.getCanvas());
    surface.flush();
    return surface.makeImageSnapshot();
  });
}

/** Draws `image` at the origin without blending, which a new surface does not need. */
export function copyImage(
  canvas: SkCanvas,
  image: SkImage,
  filter: FilterMode,
  mipmap: MipmapMode,
): void {
  const paint = Skia.Paint();
  paint.setBlendMode(BlendMode.Src);
  canvas.drawImageOptions(image, 0, 0, filter, mipmap, paint);
  paint.dispose();
}

function resampleImage(context: ImagingContext, image: SkImage, size: Size): SkImage {
  return renderImage(context, size, (canvas) => {
    canvas.scale(size.width / image.width(), size.height / image.height());
    copyImage(canvas, image, FilterMode.Linear, MipmapMode.None);
  });
}

/** Returns `image` at `size`, halving in steps so that a large reduction does not alias. */
export function resizeImage(context: ImagingContext, image: SkImage, size: Size): SkImage {
  const reduction = Math.min(image.width() / size.width, image.height() / size.height);
  const halvingCount = Math.max(0, Math.ceil(Math.log2(reduction)) - 1);
  let resized = resampleImage(context, image, scaleSize(size, 2 ** halvingCount));
  for (let step = halvingCount - 1; step >= 0; step--) {
    const larger = resized;
    try {
      resized = resampleImage(context, larger, scaleSize(size, 2 ** step));
    } finally {
      larger.dispose();
    }
  }
  return resized;
}

/** Returns unpremultiplied RGBA bytes. Use it on small images only. */
export function readRgbaPixels(image: SkImage): Uint8Array {
  const size = getImageSize(image);
  const pixels = image.readPixels(0, 0, {
    width: size.width,
    height: size.height,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul,
  });
  if (!pixels) {
    throw createAppError('out_of_memory', `Cannot read ${size.width} × ${size.height} pixels.`);
  }
  return pixels as Uint8Array;
}

/** Returns the unpremultiplied RGBA bytes of `image` at `size`. */
export function readResizedPixels(context: ImagingContext, image: SkImage, size: Size): Uint8Array {
  return runWithDisposal((track) => readRgbaPixels(track(resizeImage(context, image, size))));
}

/** Returns a raster image of unpremultiplied RGBA `pixels`, which the caller disposes. */
export function createRgbaImage(pixels: Uint8Array, size: Size): SkImage {
  return runWithDisposal((track) => {
    const image = Skia.Image.MakeImage(
      {
        width: size.width,
        height: size.height,
        colorType: ColorType.RGBA_8888,
        alphaType: AlphaType.Unpremul,
      },
      track(createData(pixels)),
      size.width * 4,
    );
    if (!image) {
      throw createAppError('out_of_memory', `Cannot create ${size.width} × ${size.height} image.`);
    }
    return image;
  });
}

/** Returns `image` in CPU memory, where any thread can use and dispose it. The caller owns both. */
export function copyToRasterImage(image: SkImage): SkImage {
  const rasterImage = image.makeNonTextureImage();
  if (!rasterImage) {
    throw createAppError(
      'out_of_memory',
      `Cannot copy ${image.width()} × ${image.height()} pixels.`,
    );
  }
  return rasterImage;
}

function encodeImage(image: SkImage, format: ImageFormat, quality: number): Uint8Array {
  // The native method returns null on failure, although its type says otherwise.
  const bytes: Uint8Array | null = image.encodeToBytes(format, quality);
  if (!bytes) {
    throw createAppError('out_of_memory', `Cannot encode ${image.width()} × ${image.height()}.`);
  }
  return bytes;
}

export function encodeJpeg(image: SkImage, quality: number): Uint8Array {
  return encodeImage(image, ImageFormat.JPEG, quality);
}

export function encodePng(image: SkImage): Uint8Array {
  return encodeImage(image, ImageFormat.PNG, 100);
}

/** Omits the sRGB profile that Skia embeds. The only metadata is `profileSegments`. */
export function encodeBareJpeg(
  image: SkImage,
  quality: number,
  profileSegments: Uint8Array[] = [],
): Uint8Array {
  return assembleJpeg(profileSegments, parseJpeg(encodeJpeg(image, quality)).imageSegments);
}
