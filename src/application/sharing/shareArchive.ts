import { getFileExtension, type Capture } from '@/domain/capture';
import { formatTime, formatTimeZone, getCreationTime, getLocalTime } from '@/domain/time';
import type { ByteSink } from '@/export/byteSink';
import { encodeCsv, type CsvValue } from '@/export/csv';
import { createZipWriter } from '@/export/zip';

import type { AppContext } from '../appContext';
import {
  createCollectionFileName,
  createFileStems,
  exportEachCapture,
  formatCaptureType,
  getExportedCoordinates,
  loadCaptures,
  mustRemoveLocation,
  requireExportSpace,
  sumByteCounts,
  writeWithoutLocation,
  type CaptureExportOptions,
} from './captureExport';
import { requireWithinLimit } from './exportLimits';
import { shareExport, writeStreamedFile, yieldUnlessAborted } from './shareExport';

export const CHUNK_BYTE_COUNT = 1024 * 1024;

const CSV_FILE_NAME = 'Check-ins.csv';
const CSV_COLUMNS = ['File', 'Date', 'Time', 'Time zone', 'Type', 'Stamped time', 'Place', 'Note'];
const LOCATION_COLUMNS = ['Latitude', 'Longitude'];

function createCsvRow(capture: Capture, fileName: string, options: CaptureExportOptions) {
  const time = getCreationTime(capture);
  const coordinates = getExportedCoordinates(capture, options);
  const row: CsvValue[] = [
    fileName,
    formatTime(time, 'yyyy-MM-dd'),
    formatTime(time, 'HH:mm:ss'),
    formatTimeZone(time),
    formatCaptureType(capture),
    capture.watermarkText?.time ?? null,
    capture.watermarkText?.place ?? null,
    capture.watermarkText?.note ?? null,
  ];
  if (options.includesLocation) {
    row.push(coordinates?.latitude ?? null, coordinates?.longitude ?? null);
  }
  return row;
}

async function copyInChunks(
  context: AppContext,
  path: string,
  sink: ByteSink,
  signal?: AbortSignal,
): Promise<void> {
  for (let offset = 0; ; offset += CHUNK_BYTE_COUNT) {
    const chunk = await context.services.fileStorage.readRange(path, offset, CHUNK_BYTE_COUNT);
    await sink.write(chunk);
    if (chunk.length < CHUNK_BYTE_COUNT) return;
    await yieldUnlessAborted(signal);
  }
}

async function writeArchive(
  context: AppContext,
  captures: Capture[],
  output: { sink: ByteSink; directory: string },
  options: CaptureExportOptions,
): Promise<void> {
  const zip = createZipWriter(output.sink);
  const fileNames = createFileStems(captures).map(
    (stem, index) => `${stem}.${getFileExtension(captures[index])}`,
  );
  const columns = [...CSV_COLUMNS, ...(options.includesLocation ? LOCATION_COLUMNS : [])];
  const rows = captures.map((capture, index) => createCsvRow(capture, fileNames[index], options));
  await zip.addFile(CSV_FILE_NAME, getLocalTime()).write(encodeCsv(columns, rows));

  await exportEachCapture(captures, options, async (capture, index) => {
    const entry = zip.addFile(fileNames[index], getCreationTime(capture));
    if (!mustRemoveLocation(capture, options)) {
      return copyInChunks(context, capture.localUri, entry, options.signal);
    }
    const strippedPath = `${output.directory}/${fileNames[index]}`;
    await writeWithoutLocation(context, capture, strippedPath);
    await copyInChunks(context, strippedPath, entry, options.signal);
    await context.services.fileStorage.remove(strippedPath);
  });
  await zip.finish();
}

/** Shares one ZIP of the full-size files and a CSV that lists them. */
export async function shareArchive(
  context: AppContext,
  ids: string[],
  options: CaptureExportOptions = {},
): Promise<void> {
  const captures = await loadCaptures(context, ids);
  const byteCount = sumByteCounts(captures);
  requireWithinLimit('archive', { itemCount: captures.length, byteCount });

  const writeFiles = async (directory: string) => {
    // A file without its location exists beside the archive while it is added.
    const strippedByteCounts = captures
      .filter((capture) => mustRemoveLocation(capture, options))
      .map((capture) => capture.byteCount);
    await requireExportSpace(context, byteCount + Math.max(0, ...strippedByteCounts));
    const path = `${directory}/${createCollectionFileName('Check-ins', captures, 'zip')}`;
    await writeStreamedFile(context, path, (sink) =>
      writeArchive(context, captures, { sink, directory }, options),
    );
    return [{ path, mimeType: 'application/zip' }];
  };
  const sourcePaths = captures.map((capture) => capture.localUri);
  await shareExport(context, writeFiles, { ...options, sourcePaths });
}
