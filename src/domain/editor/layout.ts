'worklet';

import type { Point, Rect, Size } from '../geometry';
import { getCropPixels, getFrameSize } from './crop';
import { getVisibleRegion, layOutGrid } from './grid';
import type { EditSource, Recipe } from './recipe';

/** Where one photo goes in the output. */
export interface Cell {
  source: EditSource;
  /** In output pixels. */
  rect: Rect;
  /** The source is rotated clockwise about its centre by this angle. */
  rotationDegrees: number;
  /** The part of the rotated source that fills `rect`, in source pixels from its centre. */
  view: Rect;
}

export interface StampShape {
  paper: Rect;
  holeRadius: number;
  holeCenters: Point[];
}

/** All lengths are in output pixels. */
export interface EditLayout {
  size: Size;
  cells: Cell[];
  captionBox: Rect | null;
  stamp: StampShape | null;
}

/** Shares of the square root of the photo's area, which suits every aspect ratio. */
const POSTCARD = { border: 0.036, captionHeight: 0.17 };
const STAMP = { margin: 0.06, border: 0.062, pitch: 0.056, holeRadius: 0.017 };

function createFramedCell(recipe: Recipe): Cell {
  const frame = getFrameSize(recipe);
  const crop = getCropPixels(recipe.crop, frame);
  return {
    source: recipe.source,
    rect: { x: 0, y: 0, width: crop.width, height: crop.height },
    rotationDegrees: 90 * recipe.quarterTurns + recipe.straightenDegrees,
    view: { ...crop, x: crop.x - frame.width / 2, y: crop.y - frame.height / 2 },
  };
}

function getTemplateLength({ rect }: Cell, fraction: number): number {
  return Math.max(1, Math.round(Math.sqrt(rect.width * rect.height) * fraction));
}

function addBorder(cell: Cell, border: number, bottomBorder: number): EditLayout {
  const { width, height } = cell.rect;
  return {
    size: { width: width + 2 * border, height: height + border + bottomBorder },
    cells: [{ ...cell, rect: { x: border, y: border, width, height } }],
    captionBox: null,
    stamp: null,
  };
}

function layOutPostcard(cell: Cell): EditLayout {
  const border = getTemplateLength(cell, POSTCARD.border);
  const height = getTemplateLength(cell, POSTCARD.captionHeight);
  return {
    ...addBorder(cell, border, height),
    captionBox: { x: border, y: border + cell.rect.height, width: cell.rect.width, height },
  };
}

/** Each side has a whole number of teeth, and a hole at each end, so all corners are alike. */
function listHoleCenters({ x, y, width, height }: Rect, pitch: number): Point[] {
  const columnCount = Math.max(1, Math.round(width / pitch));
  const rowCount = Math.max(1, Math.round(height / pitch));
  const centers: Point[] = [];
  for (let column = 0; column <= columnCount; column++) {
    const centerX = x + (column * width) / columnCount;
    centers.push({ x: centerX, y }, { x: centerX, y: y + height });
  }
  for (let row = 1; row < rowCount; row++) {
    const centerY = y + (row * height) / rowCount;
    centers.push({ x, y: centerY }, { x: x + width, y: centerY });
  }
  return centers;
}

function layOutStamp(cell: Cell): EditLayout {
  const margin = getTemplateLength(cell, STAMP.margin);
  const border = margin + getTemplateLength(cell, STAMP.border);
  const layout = addBorder(cell, border, border);
  const { width, height } = layout.size;
  const paper = { x: margin, y: margin, width: width - 2 * margin, height: height - 2 * margin };
  const holeCenters = listHoleCenters(paper, getTemplateLength(cell, STAMP.pitch));
  const holeRadius = getTemplateLength(cell, STAMP.holeRadius);
  return { ...layout, stamp: { paper, holeRadius, holeCenters } };
}

function layOutGridCells({ gridPhotos }: Recipe): EditLayout {
  const { size, rects } = layOutGrid(gridPhotos);
  const cells = rects.map((rect, index) => {
    const { source } = gridPhotos[index];
    const region = getVisibleRegion(gridPhotos[index], rect);
    const view = { ...region, x: region.x - source.width / 2, y: region.y - source.height / 2 };
    return { source, rect, rotationDegrees: 0, view };
  });
  return { size, cells, captionBox: null, stamp: null };
}

/** A single photo keeps its resolution, and its template is added around it. */
export function layOutEdit(recipe: Recipe): EditLayout {
  if (recipe.template === 'grid') return layOutGridCells(recipe);
  const cell = createFramedCell(recipe);
  if (recipe.template === 'postcard') return layOutPostcard(cell);
  return recipe.template === 'stamp' ? layOutStamp(cell) : addBorder(cell, 0, 0);
}
