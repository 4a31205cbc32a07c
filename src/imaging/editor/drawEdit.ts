'worklet';

import {
  BlurStyle,
  ClipOp,
  FilterMode,
  MipmapMode,
  Skia,
  type SkCanvas,
  type SkImage,
  type SkPaint,
  type SkParagraph,
} from '@shopify/react-native-skia';

import { createColorMatrix, IDENTITY_MATRIX } from '@/domain/editor/colorMatrix';
import { layOutEdit, type Cell, type StampShape } from '@/domain/editor/layout';
import type { Recipe } from '@/domain/editor/recipe';
import type { Rect } from '@/domain/geometry';

import { runWithDisposal, type Track } from '../disposal';
import { drawCaption } from './caption';

const BACKGROUND_COLORS = { postcard: '#FBF8F1', stamp: '#CDB48C', grid: '#FFFFFF' };
const STAMP_PAPER_COLOR = '#FFFDF8';
const STAMP_SHADOW_COLOR = 'rgba(60, 40, 10, 0.5)';

/** Pixels of a source, at any resolution. */
export interface SourcePixels {
  image: SkImage;
  /** The part of the source that `image` holds, in source pixels. The default is all of it. */
  region?: Rect;
}

export interface EditResources {
  /** From `layOutCaption`. */
  caption: SkParagraph | null;
  /** What it passes to `track` is disposed before the next cell. Null leaves the cell empty. */
  getPixels: (cell: Cell, track: Track) => SourcePixels | null;
}

function createFill(color: string, track: Track): SkPaint {
  const paint = track(Skia.Paint());
  paint.setColor(Skia.Color(color));
  return paint;
}

function drawStampPaper(canvas: SkCanvas, stamp: StampShape, track: Track): void {
  const { paper, holeRadius, holeCenters } = stamp;
  const shadow = createFill(STAMP_SHADOW_COLOR, track);
  // The native mask filter has no `dispose`; the garbage collector frees it.
  shadow.setMaskFilter(Skia.MaskFilter.MakeBlur(BlurStyle.Normal, 0.7 * holeRadius, true));
  canvas.drawRect({ ...paper, y: paper.y + holeRadius / 3 }, shadow);

  const holes = track(Skia.PathBuilder.Make());
  for (const { x, y } of holeCenters) holes.addCircle(x, y, holeRadius);
  canvas.save();
  canvas.clipPath(track(holes.build()), ClipOp.Difference, true);
  canvas.drawRect(paper, createFill(STAMP_PAPER_COLOR, track));
  canvas.restore();
}

function createPhotoPaint(recipe: Recipe, track: Track): SkPaint {
  const paint = track(Skia.Paint());
  paint.setAntiAlias(false);
  const matrix = createColorMatrix(recipe);
  if (matrix.some((value, index) => value !== IDENTITY_MATRIX[index])) {
    paint.setColorFilter(track(Skia.ColorFilter.MakeMatrix(matrix)));
  }
  return paint;
}

/** Transforms `canvas` so that what is drawn in `from` appears in `to`. */
function mapRect(canvas: SkCanvas, from: Rect, to: Rect): void {
  canvas.translate(to.x, to.y);
  canvas.scale(to.width / from.width, to.height / from.height);
  canvas.translate(-from.x, -from.y);
}

/** Draws `pixels` into the cell's rectangle. */
export function drawCell(canvas: SkCanvas, cell: Cell, pixels: SourcePixels, paint: SkPaint): void {
  const { width, height } = cell.source;
  const { image, region = { x: 0, y: 0, width, height } } = pixels;
  canvas.save();
  canvas.clipRect(cell.rect, ClipOp.Intersect, false);
  mapRect(canvas, cell.view, cell.rect);
  canvas.rotate(cell.rotationDegrees, 0, 0);
  canvas.translate(-width / 2, -height / 2);
  mapRect(canvas, { x: 0, y: 0, width: image.width(), height: image.height() }, region);
  canvas.drawImageOptions(image, 0, 0, FilterMode.Linear, MipmapMode.Linear, paint);
  canvas.restore();
}

/** Draws the edit so that it fills `bounds`. The preview, its thumbnails and the export call this. */
export function drawEdit(
  canvas: SkCanvas,
  recipe: Recipe,
  bounds: Rect,
  resources: EditResources,
): void {
  const { size, cells, captionBox, stamp } = layOutEdit(recipe);
  const output = { x: 0, y: 0, width: size.width, height: size.height };
  canvas.save();
  mapRect(canvas, output, bounds);
  runWithDisposal((track) => {
    if (recipe.template !== 'none') {
      canvas.drawRect(output, createFill(BACKGROUND_COLORS[recipe.template], track));
    }
    if (stamp) drawStampPaper(canvas, stamp, track);
    if (captionBox && resources.caption) drawCaption(canvas, resources.caption, captionBox);
    const paint = createPhotoPaint(recipe, track);
    for (const cell of cells) {
      runWithDisposal((trackForCell) => {
        const pixels = resources.getPixels(cell, trackForCell);
        if (pixels) drawCell(canvas, cell, pixels, paint);
      });
    }
  });
  canvas.restore();
}
