import {
  deletePresetRow,
  listPresets,
  presetTable,
  writeActivePreset,
} from '@/data/presetRepository';
import { readSettings, writeSettings } from '@/data/settingsRepository';
import type { Transaction } from '@/data/database';
import { collapseWhitespace } from '@/domain/text';
import type { WatermarkPreset } from '@/domain/watermarkPreset';

import type { AppContext } from './appContext';
import { changePreferences, getActivePreset } from './preferences';

const MAX_RECENT_NOTE_COUNT = 6;

async function addRecentNote(transaction: Transaction, newNote: string): Promise<void> {
  const { recentNotes } = await readSettings(transaction);
  const uniqueNotes = new Set([newNote, ...recentNotes].filter((note) => note !== ''));
  await writeSettings(transaction, {
    recentNotes: [...uniqueNotes].slice(0, MAX_RECENT_NOTE_COUNT),
  });
}

/** Creates or updates `preset` and makes it the active one. */
export function saveActivePreset(context: AppContext, preset: WatermarkPreset): Promise<void> {
  const name = collapseWhitespace(preset.name);
  const customText = collapseWhitespace(preset.customText);
  const updatedAt = new Date().toISOString();
  return changePreferences(context, async (transaction) => {
    await writeActivePreset(transaction, { ...preset, name, customText, updatedAt });
    await addRecentNote(transaction, customText);
  });
}

export function activatePreset(context: AppContext, preset: WatermarkPreset): Promise<void> {
  return changePreferences(context, (transaction) => writeActivePreset(transaction, preset));
}

export function setActiveNote(context: AppContext, note: string): Promise<void> {
  return saveActivePreset(context, {
    ...getActivePreset(context.preferences.getState()),
    customText: note,
  });
}

/** Deleting the active preset activates the first remaining one. The last one cannot be deleted. */
export function deletePreset(context: AppContext, id: string): Promise<void> {
  return changePreferences(context, async (transaction) => {
    await deletePresetRow(transaction, id);
    const presets = await listPresets(transaction);
    if (presets.length === 0) throw new Error(`Preset "${id}" is the only one.`);
    if (!presets.some((preset) => preset.isActive)) {
      await presetTable.update(transaction, presets[0].id, { isActive: true });
    }
  });
}
