import { z } from 'zod/v3';

import { collapseWhitespace, countCharacters, truncateText } from './text';

export const MAX_PRESET_NAME_LENGTH = 40;
export const MAX_NOTE_LENGTH = 120;
export const MIN_WATERMARK_OPACITY = 30;

export const WATERMARK_LAYOUTS = ['check_in', 'memory', 'simple'] as const;
export const TIME_FORMATS = ['24h', '24h_seconds', '12h', '12h_seconds', 'iso8601'] as const;
export const WATERMARK_POSITIONS = [
  'top_left',
  'top_right',
  'bottom_left',
  'bottom_center',
  'bottom_right',
] as const;

const createTextSchema = (maximumLength: number) =>
  z.string().refine((text) => countCharacters(text) <= maximumLength);

export const watermarkPresetSchema = z.object({
  id: z.string(),
  name: createTextSchema(MAX_PRESET_NAME_LENGTH),
  layout: z.enum(WATERMARK_LAYOUTS),
  showTime: z.boolean(),
  timeFormat: z.enum(TIME_FORMATS),
  showPlace: z.boolean(),
  placeStyle: z.enum(['coords', 'name']),
  customText: createTextSchema(MAX_NOTE_LENGTH),
  position: z.enum(WATERMARK_POSITIONS),
  size: z.enum(['S', 'M', 'L']),
  colorHex: z.string().regex(/^#[0-9A-F]{6}$/),
  opacity: z.number().int().min(MIN_WATERMARK_OPACITY).max(100),
  isActive: z.boolean(),
  updatedAt: z.string(),
});
export type WatermarkPreset = z.infer<typeof watermarkPresetSchema>;
export type TimeFormat = WatermarkPreset['timeFormat'];
export type WatermarkPosition = WatermarkPreset['position'];

/** Returns `name`, with a number appended if one of `presets` has it already. */
export function createUniqueName(name: string, presets: WatermarkPreset[]): string {
  let candidate = name;
  for (let number = 2; presets.some((preset) => preset.name === candidate); number++) {
    const suffix = ` ${number}`;
    candidate = truncateText(name, MAX_PRESET_NAME_LENGTH - suffix.length) + suffix;
  }
  return candidate;
}

/** Returns the message for the user about each field that keeps `preset` from being saved. */
export function validatePreset(preset: WatermarkPreset): { name?: string; content?: string } {
  const hasContent = preset.showTime || preset.showPlace || collapseWhitespace(preset.customText);
  return {
    name: collapseWhitespace(preset.name) ? undefined : 'Give the preset a name.',
    content: hasContent ? undefined : 'Turn on the time or the place, or write a note.',
  };
}
