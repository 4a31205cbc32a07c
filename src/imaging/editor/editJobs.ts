'worklet';

import { Skia, type SkImage } from '@shopify/react-native-skia';

import { layOutEdit, type Cell } from '@/domain/editor/layout';
import type { EditSource, Recipe } from '@/domain/editor/recipe';
import { limitSize } from '@/domain/geometry';
import type { ImagingContext } from '@/domain/imagingContext';

import { runWithDisposal, type Track } from '../disposal';
import { copyToRasterImage, renderImage } from '../images';
import {
  decodeStill,
  finishStill,
  type DecodedStill,
  type EncodedStill,
  type FinishOptions,
  type StillContent,
} from '../still';
import { layOutCaption } from './caption';
import { createSrgbFilter } from './colorProfile';
import { drawCell, drawEdit, type EditResources } from './drawEdit';

export interface EditInput {
  recipe: Recipe;
  /** The JPEG of each source, by capture id. */
  sourceBytes: Record<string, Uint8Array>;
}

function decodeSource(context: ImagingContext, bytes: Uint8Array, track: Track): DecodedStill {
  const decoded = decodeStill(context, { type: 'jpeg', bytes, needsMirroring: false });
  track(decoded.image);
  return decoded;
}

/** Returns what `cell` shows, in sRGB. The full-size source is released before it returns. */
function renderCell(context: ImagingContext, bytes: Uint8Array, cell: Cell): SkImage {
  return runWithDisposal((track) => {
    const { image, colorProfile } = decodeSource(context, bytes, track);
    const paint = track(Skia.Paint());
    paint.setAntiAlias(false);
    const srgbFilter = createSrgbFilter(colorProfile, track);
    if (srgbFilter) paint.setColorFilter(srgbFilter);
    return renderImage(context, cell.rect, (canvas) => {
      canvas.translate(-cell.rect.x, -cell.rect.y);
      drawCell(canvas, cell, { image }, paint);
    });
  });
}

/** An `ImageJob` that returns a raster sRGB copy of a source, which the caller disposes. */
export function renderPreviewImage(
  context: ImagingContext,
  input: { source: EditSource; bytes: Uint8Array; maximumSide: number },
): SkImage {
  const { source, bytes, maximumSide } = input;
  const { width, height } = source;
  const cell = {
    source,
    rect: { x: 0, y: 0, ...limitSize(source, maximumSide) },
    rotationDegrees: 0,
    view: { x: -width / 2, y: -height / 2, width, height },
  };
  return runWithDisposal((track) => copyToRasterImage(track(renderCell(context, bytes, cell))));
}

/** A single source keeps its colour profile. A grid converts each source to sRGB. */
export function createEditContent(
  context: ImagingContext,
  { recipe, sourceBytes }: EditInput,
  track: Track,
): StillContent {
  const single =
    recipe.template === 'grid' ? null : decodeSource(context, sourceBytes[recipe.source.id], track);
  const caption = layOutCaption(context.fonts, recipe);
  const resources: EditResources = {
    caption: caption && track(caption),
    getPixels: (cell, trackForCell) => {
      if (single) return { image: single.image };
      const { source, view } = cell;
      return {
        image: trackForCell(renderCell(context, sourceBytes[source.id], cell)),
        region: { ...view, x: view.x + source.width / 2, y: view.y + source.height / 2 },
      };
    },
  };
  const { size } = layOutEdit(recipe);
  return {
    size,
    colorProfile: single ? single.colorProfile : [],
    draw: (canvas) => drawEdit(canvas, recipe, { x: 0, y: 0, ...size }, resources),
  };
}

/** The `ImageJob` that exports an edit at full resolution. */
export function encodeEdit(
  context: ImagingContext,
  input: EditInput & { options: FinishOptions },
): EncodedStill {
  return runWithDisposal((track) =>
    finishStill(context, createEditContent(context, input, track), input.options),
  );
}
