import { z } from 'zod/v3';

export const settingsSchema = z.object({
  saveLocation: z.boolean(),
  previewBeforeSave: z.boolean(),
  motionDefault: z.boolean(),
  shutterSound: z.boolean(),
  photoFormat: z.enum(['jpeg', 'heic']),
  videoResolution: z.enum(['1080p', '4k']),
  gridOn: z.boolean(),
  levelOn: z.boolean(),
  watermarkOn: z.boolean(),
  timerSeconds: z.union([z.literal(0), z.literal(3), z.literal(10)]),
  portraitBlur: z.enum(['low', 'medium', 'high']),
  documentAutoCapture: z.boolean(),
  /** Null follows the phone's language. */
  ocrScript: z.enum(['latin', 'chinese', 'devanagari', 'japanese', 'korean']).nullable(),
  recentNotes: z.array(z.string()),
});
export type Settings = z.infer<typeof settingsSchema>;
export type VideoResolution = Settings['videoResolution'];
export type PortraitBlur = Settings['portraitBlur'];
export type OcrScript = NonNullable<Settings['ocrScript']>;
