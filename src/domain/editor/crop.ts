'worklet';

import { clamp, fitRect, type Point, type Rect, type Size } from '../geometry';
import type { CropAspect, Framing, Recipe } from './recipe';

/** On each axis, 0 is the left or top edge of the crop and 1 is the opposite edge. */
export type CropCorner = Point;

/** The smallest crop, as a share of each side of the frame. */
export const MIN_CROP_SIDE = 0.1;
/** Keeps floating-point error from removing a row or column of pixels. */
const EPSILON = 1e-6;

const ASPECTS: Record<CropAspect, { ratio: number | null; rotated: CropAspect }> = {
  free: { ratio: null, rotated: 'free' },
  '1:1': { ratio: 1, rotated: '1:1' },
  '4:3': { ratio: 4 / 3, rotated: '3:4' },
  '3:4': { ratio: 3 / 4, rotated: '4:3' },
  '16:9': { ratio: 16 / 9, rotated: '9:16' },
  '9:16': { ratio: 9 / 16, rotated: '16:9' },
};

/**
 * Returns the area that can be cropped, in source pixels: the largest rectangle of the rotated
 * photo's aspect ratio that straightening leaves without an empty corner.
 */
export function getFrameSize({ source, quarterTurns, straightenDegrees }: Recipe): Size {
  const isSideways = quarterTurns % 2 === 1;
  const width = isSideways ? source.height : source.width;
  const height = isSideways ? source.width : source.height;
  const angle = (Math.abs(straightenDegrees) * Math.PI) / 180;
  const zoom = Math.cos(angle) + Math.sin(angle) * Math.max(width / height, height / width);
  return { width: width / zoom, height: height / zoom };
}

/** Returns the crop in whole pixels of the frame, so that cropping alone resamples nothing. */
export function getCropPixels(crop: Rect, frame: Size): Rect {
  const width = Math.max(1, Math.floor(crop.width * frame.width + EPSILON));
  const height = Math.max(1, Math.floor(crop.height * frame.height + EPSILON));
  return {
    x: clamp(Math.round(crop.x * frame.width), 0, frame.width - width),
    y: clamp(Math.round(crop.y * frame.height), 0, frame.height - height),
    width,
    height,
  };
}

export function moveCrop(crop: Rect, offset: Point): Rect {
  return {
    ...crop,
    x: clamp(crop.x + offset.x, 0, 1 - crop.width),
    y: clamp(crop.y + offset.y, 0, 1 - crop.height),
  };
}

function centerCrop(size: Size, crop: Rect): Rect {
  const offset = { x: (crop.width - size.width) / 2, y: (crop.height - size.height) / 2 };
  return moveCrop({ x: crop.x, y: crop.y, width: size.width, height: size.height }, offset);
}

/** Scales `size` uniformly to at least `MIN_CROP_SIDE` and at most `limit`, which prevails. */
function constrainSize(size: Size, scale: number, limit: Size): Size {
  const minimumScale = MIN_CROP_SIDE / Math.min(size.width, size.height);
  const maximumScale = Math.min(limit.width / size.width, limit.height / size.height);
  const allowedScale = clamp(scale, minimumScale, maximumScale);
  return { width: size.width * allowedScale, height: size.height * allowedScale };
}

/** Scales the crop about its centre, inside the frame. */
export function scaleCrop(crop: Rect, scale: number): Rect {
  return centerCrop(constrainSize(crop, scale, { width: 1, height: 1 }), crop);
}

/** Moves `corner` by `offset`. The opposite corner stays, and so does a fixed aspect ratio. */
export function dragCropCorner(framing: Framing, corner: CropCorner, offset: Point): Rect {
  const { crop } = framing;
  const limit = {
    width: corner.x === 1 ? 1 - crop.x : crop.x + crop.width,
    height: corner.y === 1 ? 1 - crop.y : crop.y + crop.height,
  };
  const draggedWidth = crop.width + (corner.x === 1 ? offset.x : -offset.x);
  const draggedHeight = crop.height + (corner.y === 1 ? offset.y : -offset.y);
  const size =
    framing.cropAspect === 'free'
      ? {
          width: clamp(draggedWidth, MIN_CROP_SIDE, limit.width),
          height: clamp(draggedHeight, MIN_CROP_SIDE, limit.height),
        }
      : constrainSize(crop, (draggedWidth + draggedHeight) / (crop.width + crop.height), limit);
  return {
    x: corner.x === 1 ? crop.x : limit.width - size.width,
    y: corner.y === 1 ? crop.y : limit.height - size.height,
    width: size.width,
    height: size.height,
  };
}

/** Returns the largest crop of `cropAspect` near the current one's centre. Free keeps the crop. */
export function applyCropAspect(recipe: Recipe, cropAspect: CropAspect): Partial<Framing> {
  const { ratio } = ASPECTS[cropAspect];
  if (ratio === null) return { cropAspect };
  const frame = getFrameSize({ ...recipe, straightenDegrees: 0 });
  const normalizedRatio = (ratio * frame.height) / frame.width;
  const size = fitRect({ width: normalizedRatio, height: 1 }, { width: 1, height: 1 });
  return { cropAspect, crop: centerCrop(size, recipe.crop) };
}

/** Turns the photo and its crop by 90°. */
export function rotateClockwise({ quarterTurns, crop, cropAspect }: Framing): Partial<Framing> {
  return {
    quarterTurns: (quarterTurns + 1) % 4,
    cropAspect: ASPECTS[cropAspect].rotated,
    crop: { x: 1 - crop.y - crop.height, y: crop.x, width: crop.height, height: crop.width },
  };
}

/**
 * Returns the corner near `point`, or null. `point` and `reach` are in the units of `frame`.
 * The middle third of a small crop belongs to no corner, so that it can still be moved.
 */
export function findCropCorner(
  crop: Rect,
  frame: Size,
  point: Point,
  reach: number,
): CropCorner | null {
  const findEdge = (position: number, start: number, length: number) => {
    const innerReach = Math.min(reach, length / 3);
    if (position >= start - reach && position <= start + innerReach) return 0;
    return position >= start + length - innerReach && position <= start + length + reach ? 1 : null;
  };
  const x = findEdge(point.x, crop.x * frame.width, crop.width * frame.width);
  const y = findEdge(point.y, crop.y * frame.height, crop.height * frame.height);
  return x === null || y === null ? null : { x, y };
}
