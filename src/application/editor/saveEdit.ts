import { editTable } from '@/data/editRepository';
import { getSavedCoordinates, type Capture } from '@/domain/capture';
import { createEdit } from '@/domain/editor/edit';
import { showsWholeSource, type Recipe } from '@/domain/editor/recipe';
import { createPhotoMetadata } from '@/domain/photoMetadata';
import { getLocalTime } from '@/domain/time';

import type { AppContext } from '../appContext';
import { requireCaptureCapacity, saveStill } from '../capture/saveStill';
import { renderEdit, requireSourceCapture } from './editSources';

/**
 * Saves the edit as a new kept capture, dated now, with its Edit row. The sources do not change,
 * and a pending one stays pending.
 */
export async function saveEdit(context: AppContext, recipe: Recipe): Promise<Capture> {
  await requireCaptureCapacity(context);
  const source =
    recipe.template === 'grid' ? null : await requireSourceCapture(context, recipe.source.id);
  const { saveLocation } = context.preferences.getState().settings;
  const coordinates = source && saveLocation ? getSavedCoordinates(source) : null;
  const stampedSource = showsWholeSource(recipe) ? source : null;
  const time = getLocalTime();

  return saveStill(context, {
    captureContext: {
      time,
      mode: 'photo',
      proSettings: null,
      preset: null,
      savesLocation: false,
      status: 'kept',
      location: Promise.resolve(null),
    },
    render: (options) =>
      renderEdit(context, recipe, { ...options, metadata: createPhotoMetadata(time, coordinates) }),
    fields: {
      ...coordinates,
      isEdit: true,
      watermarkPresetId: stampedSource?.watermarkPresetId ?? null,
      watermarkText: stampedSource?.watermarkText ?? null,
    },
    onInsert: (transaction, output) =>
      editTable.insert(
        transaction,
        createEdit(context.services.system.createUuid(), recipe, output),
      ),
  });
}
