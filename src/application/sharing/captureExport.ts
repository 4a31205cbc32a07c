import { listCapturesById } from '@/data/captureRepository';
import { getSavedCoordinates, type Capture } from '@/domain/capture';
import { createAppError } from '@/domain/errors';
import { createPhotoMetadata } from '@/domain/photoMetadata';
import { formatTime, getCreationTime, getDayKey } from '@/domain/time';
import { replaceJpegMetadata } from '@/export/exif';
import { createFileName } from '@/export/fileName';

import type { AppContext } from '../appContext';
import { exportVideoWithTimeout, readVideoInfo } from '../video/exportClip';
import { attributeError } from './exportErrors';
import { exportEachItem, type ExportOptions } from './shareExport';

export interface CaptureExportOptions extends ExportOptions {
  /** Keeps the coordinates that Save location stored. A stamped place is always visible. */
  includesLocation?: boolean;
}

/** Returns the captures oldest first. */
export async function loadCaptures(context: AppContext, ids: string[]): Promise<Capture[]> {
  const captures = await listCapturesById(context.database, ids);
  if (captures.length === 0) {
    throw createAppError('missing_file', `None of the ${ids.length} ids is a capture.`);
  }
  return captures;
}

export function sumByteCounts(captures: Capture[]): number {
  return captures.reduce((total, capture) => total + capture.byteCount, 0);
}

/** @throws `storage_full` unless `byteCount` bytes are free. */
export async function requireExportSpace(context: AppContext, byteCount: number): Promise<void> {
  const availableByteCount = await context.services.fileStorage.getAvailableByteCount();
  if (availableByteCount < byteCount) {
    throw createAppError(
      'storage_full',
      `The export needs ${byteCount} bytes; ${availableByteCount} are free.`,
    );
  }
}

export function getExportedCoordinates(capture: Capture, options: CaptureExportOptions) {
  return options.includesLocation ? getSavedCoordinates(capture) : null;
}

export function exportEachCapture(
  captures: Capture[],
  options: ExportOptions,
  exportCapture: (capture: Capture, index: number) => Promise<void>,
): Promise<void> {
  return exportEachItem(captures, options, (capture, index) =>
    exportCapture(capture, index).catch((error) => {
      throw attributeError(error, capture);
    }),
  );
}

/** Returns names such as `Jotlens_2027-01-11_09-41-07`, numbered where a second repeats. */
export function createFileStems(captures: Capture[]): string[] {
  const occurrenceCounts = new Map<string, number>();
  return captures.map((capture) => {
    const stem = `Jotlens_${formatTime(getCreationTime(capture), 'yyyy-MM-dd_HH-mm-ss')}`;
    const occurrenceCount = (occurrenceCounts.get(stem) ?? 0) + 1;
    occurrenceCounts.set(stem, occurrenceCount);
    return occurrenceCount === 1 ? stem : `${stem}_${String(occurrenceCount).padStart(2, '0')}`;
  });
}

/** Returns a name such as `Check-ins 2027-01-10 to 2027-01-11.zip`. */
export function createCollectionFileName(title: string, captures: Capture[], extension: string) {
  const dayKeys = captures.map((capture) => getDayKey(getCreationTime(capture))).sort();
  const period = [...new Set([dayKeys[0], dayKeys.at(-1)])].join(' to ');
  return createFileName(`${title} ${period}`, extension);
}

export function mustRemoveLocation(capture: Capture, options: CaptureExportOptions): boolean {
  return !options.includesLocation && getSavedCoordinates(capture) !== null;
}

/** Writes the capture's file without its GPS metadata. A photo is not re-encoded. */
export async function writeWithoutLocation(
  context: AppContext,
  capture: Capture,
  outputPath: string,
): Promise<void> {
  const { fileStorage } = context.services;
  if (capture.kind !== 'video') {
    const bytes = await fileStorage.readBytes(capture.localUri);
    const metadata = createPhotoMetadata(getCreationTime(capture), null);
    return fileStorage.writeBytes(outputPath, replaceJpegMetadata(bytes, metadata));
  }
  const uri = fileStorage.getUri(capture.localUri);
  const { durationMs } = await readVideoInfo(context, capture.localUri).catch((error) => {
    throw createAppError('missing_file', `${capture.localUri} is not a playable video: ${error}`);
  });
  await exportVideoWithTimeout(context, {
    ranges: [{ uri, startMs: 0, endMs: durationMs }],
    overlayUri: null,
    location: null,
    outputUri: fileStorage.getUri(outputPath),
  });
}

/** Marks an edit, whose time is not that of a shutter press. */
export function formatCaptureType(capture: Capture): string {
  if (capture.kind === 'video') return 'Video';
  return capture.isEdit ? 'Edited photo' : 'Photo';
}
