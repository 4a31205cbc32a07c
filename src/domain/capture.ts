import { z } from 'zod/v3';

import type { Coordinates } from './location';

export const CAPTURE_MODES = ['photo', 'video', 'night', 'portrait', 'pro'] as const;
export type CaptureMode = (typeof CAPTURE_MODES)[number];

/** `iso` and `wbKelvin` are null for Auto. */
const proSettingsSchema = z.object({
  ev: z.number(),
  iso: z.number().nullable(),
  wbKelvin: z.number().nullable(),
});
export type ProSettings = z.infer<typeof proSettingsSchema>;

/** What the watermark showed, kept for details and reports after its preset is deleted. */
const watermarkTextSchema = z.object({
  presetName: z.string(),
  time: z.string().nullable(),
  place: z.string().nullable(),
  note: z.string().nullable(),
});
export type WatermarkText = z.infer<typeof watermarkTextSchema>;

export const captureSchema = z.object({
  id: z.string(),
  kind: z.enum(['photo', 'video', 'motion', 'burst_frame']),
  mode: z.enum(CAPTURE_MODES),
  /** `saving` journals a write in progress; only recovery reads such rows. */
  status: z.enum(['saving', 'pending', 'kept']),
  /**
   * `awaiting_clip`: a motion photo's clip is not attached yet.
   * `unconfirmed`: the process ended during the copy, so repeating it could duplicate it.
   */
  libraryStatus: z.enum(['awaiting_clip', 'queued', 'copying', 'copied', 'unconfirmed']),
  libraryAssetId: z.string().nullable(),
  /** The paired clip of a motion photo, where the library has no single-file format. */
  libraryClipAssetId: z.string().nullable(),
  /** The three file paths are relative to the app's directory. */
  localUri: z.string(),
  thumbnailUri: z.string(),
  clipUri: z.string().nullable(),
  /** The shutter time, as ISO 8601 in UTC. */
  createdAt: z.string(),
  utcOffsetMinutes: z.number().int(),
  burstGroupId: z.string().nullable(),
  /** Comparable only between the frames of one burst. */
  sharpness: z.number().nullable(),
  width: z.number().int(),
  height: z.number().int(),
  byteCount: z.number().int(),
  durationMs: z.number().int().nullable(),
  latitude: z.number().nullable(),
  longitude: z.number().nullable(),
  watermarkPresetId: z.string().nullable(),
  watermarkText: watermarkTextSchema.nullable(),
  proSettings: proSettingsSchema.nullable(),
  isEdit: z.boolean(),
});
export type Capture = z.infer<typeof captureSchema>;

export function getCapturePaths(capture: Capture): string[] {
  return [capture.localUri, capture.thumbnailUri, ...(capture.clipUri ? [capture.clipUri] : [])];
}

export function getSavedCoordinates({ latitude, longitude }: Capture): Coordinates | null {
  return latitude === null || longitude === null ? null : { latitude, longitude };
}

export function getFileExtension({ kind }: Pick<Capture, 'kind'>): string {
  return kind === 'video' ? 'mp4' : 'jpg';
}
