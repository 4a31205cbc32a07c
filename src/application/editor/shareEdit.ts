import { listCapturesById } from '@/data/captureRepository';
import { listSourceIds, type Recipe } from '@/domain/editor/recipe';
import { createPhotoMetadata } from '@/domain/photoMetadata';
import { formatTime, getLocalTime } from '@/domain/time';

import type { AppContext } from '../appContext';
import { convertToPreferredFormat } from '../sharing/convertPhoto';
import { shareExport, type ExportOptions } from '../sharing/shareExport';
import { renderEdit } from './editSources';

/** Shares the edit at full resolution, without GPS metadata. It saves nothing. */
export async function shareEdit(
  context: AppContext,
  recipe: Recipe,
  options: ExportOptions = {},
): Promise<void> {
  const writeFiles = async (outputDirectory: string) => {
    options.onProgress?.(0, 1);
    const time = getLocalTime();
    const metadata = createPhotoMetadata(time, null);
    const { bytes } = await renderEdit(context, recipe, { watermark: null, metadata });
    const pathStem = `${outputDirectory}/Jotlens_edit_${formatTime(time, 'yyyy-MM-dd_HH-mm-ss')}`;
    await context.services.fileStorage.writeBytes(`${pathStem}.jpg`, bytes);
    return [await convertToPreferredFormat(context, `${pathStem}.jpg`, `${pathStem}.heic`)];
  };
  const sources = await listCapturesById(context.database, listSourceIds(recipe));
  const sourcePaths = sources.map((source) => source.localUri);
  await shareExport(context, writeFiles, { ...options, sourcePaths });
}
