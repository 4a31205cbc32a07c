'worklet';

import { clamp, fitRect, scaleSize, type Point, type Rect, type Size } from '../geometry';
import { toEditSource, type EditSource, type GridPhoto } from './recipe';

export const MAX_GRID_ZOOM = 3;
export const MAX_GRID_SIDE = 4096;
/** As a share of the output's longer side. */
const GUTTER_FRACTION = 0.012;

/** Column and row counts for portrait cells, by photo count. Landscape cells transpose them. */
const TRACK_COUNTS: Record<number, [number, number]> = {
  2: [2, 1],
  3: [3, 2],
  4: [2, 2],
  6: [3, 2],
};

export function createGridPhoto(source: EditSource): GridPhoto {
  return { source: toEditSource(source), zoom: 1, alignment: { x: 0.5, y: 0.5 } };
}

/** Returns each cell in columns and rows. Of three photos, the first spans two of each. */
function listCellSpans(photoCount: number, columnCount: number): Rect[] {
  const cellIndexes = photoCount === 3 ? [0, columnCount === 3 ? 2 : 4, 5] : [0, 1, 2, 3, 4, 5];
  return cellIndexes.slice(0, photoCount).map((cellIndex) => {
    const span = photoCount === 3 && cellIndex === 0 ? 2 : 1;
    const y = Math.floor(cellIndex / columnCount);
    return { x: cellIndex % columnCount, y, width: span, height: span };
  });
}

/**
 * Cells are 3:4, or 4:3 when most photos are landscape. They are as large as the sharpest photo
 * allows, up to an output of `MAX_GRID_SIDE`.
 */
export function layOutGrid(photos: GridPhoto[]): { size: Size; rects: Rect[] } {
  const landscapeCount = photos.filter(({ source }) => source.width > source.height).length;
  const isLandscape = landscapeCount > photos.length / 2;
  const columnCount = TRACK_COUNTS[photos.length][isLandscape ? 1 : 0];
  const rowCount = TRACK_COUNTS[photos.length][isLandscape ? 0 : 1];
  const shape = isLandscape ? { width: 4, height: 3 } : { width: 3, height: 4 };
  const longerSide = Math.max(columnCount * shape.width, rowCount * shape.height);
  const sourceScale =
    Math.max(...photos.map(({ source }) => fitRect(shape, source).width)) / shape.width;
  const scale = Math.min(sourceScale, (MAX_GRID_SIDE * (1 - 4 * GUTTER_FRACTION) - 4) / longerSide);
  const cell = scaleSize(shape, scale);
  const gutter = Math.max(1, Math.round(longerSide * scale * GUTTER_FRACTION));
  const pitch = { x: cell.width + gutter, y: cell.height + gutter };
  return {
    size: { width: columnCount * pitch.x + gutter, height: rowCount * pitch.y + gutter },
    rects: listCellSpans(photos.length, columnCount).map((span) => ({
      x: gutter + span.x * pitch.x,
      y: gutter + span.y * pitch.y,
      width: span.width * pitch.x - gutter,
      height: span.height * pitch.y - gutter,
    })),
  };
}

/** Returns the part of the source that a cell of the shape `cell` shows, in source pixels. */
export function getVisibleRegion({ source, zoom, alignment }: GridPhoto, cell: Size): Rect {
  const largest = fitRect(cell, source);
  const width = largest.width / zoom;
  const height = largest.height / zoom;
  return {
    x: (source.width - width) * alignment.x,
    y: (source.height - height) * alignment.y,
    width,
    height,
  };
}

/** Moves the photo by `offset`, in the units of `cell`, as far as it still covers the cell. */
export function moveGridPhoto(photo: GridPhoto, cell: Size, offset: Point): GridPhoto {
  const region = getVisibleRegion(photo, cell);
  const scale = region.width / cell.width;
  const moveAlignment = (alignment: number, distance: number, overflow: number) =>
    overflow < 1 ? alignment : clamp(alignment - (distance * scale) / overflow, 0, 1);
  return {
    ...photo,
    alignment: {
      x: moveAlignment(photo.alignment.x, offset.x, photo.source.width - region.width),
      y: moveAlignment(photo.alignment.y, offset.y, photo.source.height - region.height),
    },
  };
}

export function zoomGridPhoto(photo: GridPhoto, zoom: number): GridPhoto {
  return { ...photo, zoom: clamp(zoom, 1, MAX_GRID_ZOOM) };
}

export function replaceGridPhoto(photos: GridPhoto[], index: number, photo: GridPhoto) {
  return photos.map((existing, existingIndex) => (existingIndex === index ? photo : existing));
}

export function swapGridPhotos(photos: GridPhoto[], firstIndex: number, secondIndex: number) {
  const withSecondMoved = replaceGridPhoto(photos, firstIndex, photos[secondIndex]);
  return replaceGridPhoto(withSecondMoved, secondIndex, photos[firstIndex]);
}
