'worklet';

import { FilterMode, MipmapMode, Skia, type SkImage } from '@shopify/react-native-skia';

import { clamp, getDistance, limitSize, scaleSize, type Quad, type Size } from '@/domain/geometry';
import type { ImagingContext } from '@/domain/imagingContext';
import type { PageLook } from '@/domain/pageLook';
import { isConvexQuad, scaleQuad } from '@/domain/quad';

import { runWithDisposal } from '../disposal';
import { decodeImage, encodeBareJpeg, getImageSize, renderImage, resizeImage } from '../images';
import { createHomography, estimateRectangle, invertHomography } from '../perspective';
import { applyLook } from './applyLook';

export interface PageRenderRequest {
  imageBytes: Uint8Array;
  quad: Quad;
  look: PageLook;
  /** Clockwise. Any integer. */
  quarterTurns: number;
}

/** Both images are JPEG without metadata. */
export interface RenderedPage extends Size {
  bytes: Uint8Array;
  thumbnailBytes: Uint8Array;
}

/** A4 at 200 dpi. */
const MAX_PIXEL_COUNT = 1654 * 2339;
const MAX_SIDE = 4096;
/** A tilt of 60°. */
const MAX_FORESHORTENING = 2;
const HALF_CONFIDENCE_SKEW = 0.12;
/** Bilinear sampling aliases beyond this reduction. */
const MAX_WARP_REDUCTION = 2;
const TARGET_BYTE_COUNT = 350_000;
const JPEG_QUALITIES = [85, 72, 60, 50, 40, 32];
const THUMBNAIL_SIDE = 480;
const THUMBNAIL_QUALITY = 80;

/** Returns the size with the page's true aspect ratio that loses no resolution on either axis. */
function getFullPageSize(quad: Quad, imageSize: Size): Size {
  const corners = scaleQuad(quad, imageSize.width, imageSize.height);
  const [top, right, bottom, left] = corners.map((corner, index) =>
    getDistance(corner, corners[(index + 1) % 4]),
  );
  const sideRatio = (top + bottom) / (left + right);
  const rectangle = estimateRectangle(corners, imageSize);
  const foreshortening = clamp(
    rectangle.aspectRatio / sideRatio,
    1 / MAX_FORESHORTENING,
    MAX_FORESHORTENING,
  );
  // Corners that no rectangle explains, such as a freehand crop, keep their visible proportions.
  const confidence = 1 / (1 + (rectangle.skew / HALF_CONFIDENCE_SKEW) ** 2);
  const aspectRatio = sideRatio * foreshortening ** confidence;
  const height = Math.max(left, right, top / aspectRatio, bottom / aspectRatio);
  return { width: height * aspectRatio, height };
}

function rectifyPage(context: ImagingContext, photo: SkImage, quad: Quad): SkImage {
  return runWithDisposal((track) => {
    const photoSize = getImageSize(photo);
    const fullSize = getFullPageSize(quad, photoSize);
    const scale = Math.min(1, Math.sqrt(MAX_PIXEL_COUNT / (fullSize.width * fullSize.height)));
    const size = limitSize(scaleSize(fullSize, scale), MAX_SIDE);
    const source =
      scale * MAX_WARP_REDUCTION < 1
        ? track(resizeImage(context, photo, scaleSize(photoSize, scale * MAX_WARP_REDUCTION)))
        : photo;
    const homography = createHomography(scaleQuad(quad, source.width(), source.height()));
    return renderImage(context, size, (canvas) => {
      canvas.clear(Skia.Color('white'));
      canvas.scale(size.width, size.height);
      canvas.concat(track(Skia.Matrix(invertHomography(homography))));
      canvas.drawImageOptions(source, 0, 0, FilterMode.Linear, MipmapMode.None);
    });
  });
}

/** Returns the best of `JPEG_QUALITIES` within `TARGET_BYTE_COUNT`, or else the last. */
function encodePage(page: SkImage): Uint8Array {
  let bytes = encodeBareJpeg(page, JPEG_QUALITIES[0]);
  for (const quality of JPEG_QUALITIES.slice(1)) {
    if (bytes.length > TARGET_BYTE_COUNT) bytes = encodeBareJpeg(page, quality);
  }
  return bytes;
}

/**
 * An `ImageJob` that rectifies, rotates and enhances the page inside `quad`.
 * @throws `corrupt_image` when `imageBytes` cannot be decoded.
 * @throws When `quad` fails `isConvexQuad`.
 */
export function renderPage(context: ImagingContext, request: PageRenderRequest): RenderedPage {
  const { imageBytes, quad, look, quarterTurns } = request;
  if (!isConvexQuad(quad)) {
    throw new Error(`quad must be convex and clockwise, but is ${JSON.stringify(quad)}.`);
  }
  const rotatedQuad = quad.map((_, index) => quad[(index + 4 - (quarterTurns % 4)) % 4]) as Quad;
  return runWithDisposal((track) => {
    const rectified = track(
      runWithDisposal((trackPhoto) =>
        rectifyPage(context, trackPhoto(decodeImage(imageBytes)), rotatedQuad),
      ),
    );
    const page = look === 'original' ? rectified : track(applyLook(context, rectified, look));
    const size = getImageSize(page);
    const thumbnail = track(resizeImage(context, page, limitSize(size, THUMBNAIL_SIDE)));
    return {
      bytes: encodePage(page),
      thumbnailBytes: encodeBareJpeg(thumbnail, THUMBNAIL_QUALITY),
      width: size.width,
      height: size.height,
    };
  });
}
