import type { Point, Rect, Size } from '../geometry';
import type { FilterId } from './filters';

export const TEMPLATES = ['none', 'postcard', 'stamp', 'grid'] as const;
export type Template = (typeof TEMPLATES)[number];

export const GRID_PHOTO_COUNTS = [2, 3, 4, 6];
export const MAX_CAPTION_LENGTH = 60;
export const MAX_STRAIGHTEN_DEGREES = 20;

export type CropAspect = 'free' | '1:1' | '4:3' | '3:4' | '16:9' | '9:16';

/** A capture's id and upright size in pixels. */
export interface EditSource extends Size {
  id: string;
}

export interface GridPhoto {
  source: EditSource;
  /** At 1 the photo just covers its cell. */
  zoom: number;
  /** The share of the overflow that is hidden to the left of and above the cell, from 0 to 1. */
  alignment: Point;
}

/** `filterIntensity` is from 0 to 100, and each adjustment from −100 to 100. */
export interface ColorSettings {
  filterId: FilterId | null;
  filterIntensity: number;
  brightness: number;
  contrast: number;
  saturation: number;
}

/** Applied in this order. A grid ignores it. */
export interface Framing {
  /** Clockwise, from 0 to 3. */
  quarterTurns: number;
  straightenDegrees: number;
  /** Normalized to 0–1 of the rotated and straightened frame. */
  crop: Rect;
  cropAspect: CropAspect;
}

/** Everything that determines an edit's pixels, as plain data that can cross runtimes. */
export interface Recipe extends ColorSettings, Framing {
  source: EditSource;
  template: Template;
  /** Used by the postcard template only. */
  caption: string;
  /** In cell order. Used by the grid template only. */
  gridPhotos: GridPhoto[];
}

export const NEUTRAL_COLORS: ColorSettings = {
  filterId: null,
  filterIntensity: 100,
  brightness: 0,
  contrast: 0,
  saturation: 0,
};

const FULL_CROP: Rect = { x: 0, y: 0, width: 1, height: 1 };

export function toEditSource({ id, width, height }: EditSource): EditSource {
  'worklet';
  return { id, width, height };
}

/** Returns the recipe that changes nothing. */
export function createRecipe(source: EditSource): Recipe {
  return {
    ...NEUTRAL_COLORS,
    source: toEditSource(source),
    quarterTurns: 0,
    straightenDegrees: 0,
    crop: FULL_CROP,
    cropAspect: 'free',
    template: 'none',
    caption: '',
    gridPhotos: [],
  };
}

export function listSourceIds(recipe: Recipe): string[] {
  if (recipe.template !== 'grid') return [recipe.source.id];
  return recipe.gridPhotos.map((photo) => photo.source.id);
}

/** Whether the output has a single source and all of it, including any watermark. */
export function showsWholeSource({ template, straightenDegrees, crop }: Recipe): boolean {
  return template !== 'grid' && straightenDegrees === 0 && crop.width === 1 && crop.height === 1;
}

/** Returns what the comparison shows: the untouched photo, or a grid in its original colours. */
export function getOriginalRecipe(recipe: Recipe): Recipe {
  return recipe.template === 'grid'
    ? { ...recipe, ...NEUTRAL_COLORS }
    : createRecipe(recipe.source);
}

/** Returns what the crop tool shows: the whole frame, without a template. */
export function getUncroppedRecipe(recipe: Recipe): Recipe {
  'worklet';
  return { ...recipe, crop: FULL_CROP, template: 'none' };
}
