import { getFileExtension, type Capture } from '@/domain/capture';

import type { AppContext } from '../appContext';
import {
  createFileStems,
  exportEachCapture,
  loadCaptures,
  mustRemoveLocation,
  requireExportSpace,
  sumByteCounts,
  writeWithoutLocation,
  type CaptureExportOptions,
} from './captureExport';
import { convertToPreferredFormat } from './convertPhoto';
import { requireWithinLimit } from './exportLimits';
import { shareExport, type ExportedFile } from './shareExport';

async function writeCaptureFile(
  context: AppContext,
  capture: Capture,
  pathStem: string,
  options: CaptureExportOptions,
): Promise<ExportedFile> {
  const { fileStorage } = context.services;
  const path = `${pathStem}.${getFileExtension(capture)}`;
  if (mustRemoveLocation(capture, options)) await writeWithoutLocation(context, capture, path);
  else await fileStorage.copy(capture.localUri, path);
  if (capture.kind === 'video') return { path, mimeType: 'video/mp4' };

  const file = await convertToPreferredFormat(context, path, `${pathStem}.heic`);
  if (file.path !== path) await fileStorage.remove(path);
  return file;
}

/** Shares full-size photos and videos, without GPS metadata unless `includesLocation` is set. */
export async function shareCaptures(
  context: AppContext,
  ids: string[],
  options: CaptureExportOptions = {},
): Promise<void> {
  const captures = await loadCaptures(context, ids);
  const byteCount = sumByteCounts(captures);
  requireWithinLimit('files', { itemCount: captures.length, byteCount });

  const writeFiles = async (outputDirectory: string) => {
    await requireExportSpace(context, byteCount);
    const stems = createFileStems(captures);
    const files: ExportedFile[] = [];
    await exportEachCapture(captures, options, async (capture, index) => {
      const pathStem = `${outputDirectory}/${stems[index]}`;
      files.push(await writeCaptureFile(context, capture, pathStem, options));
    });
    return files;
  };
  const sourcePaths = captures.map((capture) => capture.localUri);
  await shareExport(context, writeFiles, { ...options, sourcePaths });
}
