export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export type Rect = Point & Size;

/** Corners clockwise from the top left, normalized to 0–1 of the upright image. */
export type Quad = [Point, Point, Point, Point];

/** In normalized coordinates. */
export const IMAGE_CENTER: Point = { x: 0.5, y: 0.5 };

export function clamp(value: number, minimum: number, maximum: number): number {
  'worklet';
  return Math.min(maximum, Math.max(minimum, value));
}

/** Scales `size` by `scale` to whole pixels, at least one on each axis. */
export function scaleSize(size: Size, scale: number): Size {
  'worklet';
  return {
    width: Math.max(1, Math.round(size.width * scale)),
    height: Math.max(1, Math.round(size.height * scale)),
  };
}

/** Shrinks `size` until its longer side is at most `maximumSide`. Never enlarges. */
export function limitSize(size: Size, maximumSide: number): Size {
  'worklet';
  return scaleSize(size, Math.min(1, maximumSide / Math.max(size.width, size.height)));
}

/** Returns the largest rectangle with the aspect ratio of `content`, centred in `container`. */
export function fitRect(content: Size, container: Size): Rect {
  'worklet';
  const scale = Math.min(container.width / content.width, container.height / content.height);
  const width = content.width * scale;
  const height = content.height * scale;
  return { x: (container.width - width) / 2, y: (container.height - height) / 2, width, height };
}

export function getDistance(first: Point, second: Point): number {
  'worklet';
  return Math.hypot(first.x - second.x, first.y - second.y);
}

export function scaleRect(rect: Rect, scaleX: number, scaleY: number): Rect {
  'worklet';
  return {
    x: rect.x * scaleX,
    y: rect.y * scaleY,
    width: rect.width * scaleX,
    height: rect.height * scaleY,
  };
}
