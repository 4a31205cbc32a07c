import { z } from 'zod/v3';

import { captureSchema } from './capture';
import { watermarkPresetSchema } from './watermarkPreset';

const watermarkSchema = z.object({
  content: z.object({
    headline: z.string().nullable(),
    headlineDetails: z.array(z.string()),
    lines: z.array(z.string()),
  }),
  style: watermarkPresetSchema.pick({
    layout: true,
    position: true,
    size: true,
    colorHex: true,
    opacity: true,
  }),
});

/** What a capture context puts into the pixels, the file's metadata and the row. */
export const stampSchema = z.object({
  watermark: watermarkSchema.nullable(),
  /** Null unless Save location is on. */
  coordinates: z.object({ latitude: z.number(), longitude: z.number() }).nullable(),
  fields: captureSchema.pick({
    mode: true,
    createdAt: true,
    utcOffsetMinutes: true,
    latitude: true,
    longitude: true,
    watermarkPresetId: true,
    watermarkText: true,
    proSettings: true,
  }),
});

export type Stamp = z.infer<typeof stampSchema>;
export type StampFields = Stamp['fields'];
