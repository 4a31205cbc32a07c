import { z } from 'zod/v3';

import { stampSchema } from './stamp';

/** A video that is not yet exported. It holds all that the export needs after a relaunch. */
export const recordingSchema = z.object({
  /** Becomes the capture's id. */
  id: z.string(),
  captureStatus: z.enum(['pending', 'kept']),
  stamp: stampSchema,
});
export type UnexportedRecording = z.infer<typeof recordingSchema>;

export const RECORDING_DIRECTORY = 'recordings';

export function getRecordingPath(id: string): string {
  return `${RECORDING_DIRECTORY}/${id}.mp4`;
}
