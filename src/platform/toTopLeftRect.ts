import type { Rect } from '@/domain/geometry';

/** Converts a normalized Vision box, whose origin is the image's bottom left. */
export function toTopLeftRect({ x, y, width, height }: Rect): Rect {
  return { x, y: 1 - y - height, width, height };
}
