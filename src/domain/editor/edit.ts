import { z } from 'zod/v3';

import { listSourceIds, TEMPLATES, type Recipe } from './recipe';

/** The record of a saved edit. It outlives its sources, and is deleted with its output. */
export const editSchema = z.object({
  id: z.string(),
  sourceCaptureIds: z.array(z.string()),
  template: z.enum(TEMPLATES),
  filterId: z.string().nullable(),
  filterIntensity: z.number().int(),
  brightness: z.number().int(),
  contrast: z.number().int(),
  saturation: z.number().int(),
  caption: z.string().nullable(),
  outputCaptureId: z.string(),
  createdAt: z.string(),
});
export type Edit = z.infer<typeof editSchema>;

export function createEdit(
  id: string,
  recipe: Recipe,
  output: { id: string; createdAt: string },
): Edit {
  const { template, filterId, brightness, contrast, saturation, caption } = recipe;
  return {
    id,
    sourceCaptureIds: listSourceIds(recipe),
    template,
    filterId,
    filterIntensity: filterId ? recipe.filterIntensity : 0,
    brightness,
    contrast,
    saturation,
    caption: template === 'postcard' && caption !== '' ? caption : null,
    outputCaptureId: output.id,
    createdAt: output.createdAt,
  };
}
