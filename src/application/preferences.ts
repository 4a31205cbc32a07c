import type { Reader, Transaction } from '@/data/database';
import { listPresets } from '@/data/presetRepository';
import { readSettings, writeSettings } from '@/data/settingsRepository';
import type { Settings } from '@/domain/settings';
import type { WatermarkPreset } from '@/domain/watermarkPreset';

import type { AppContext } from './appContext';

/** The stored settings and presets, cached in memory so that the shutter can read them. */
export interface Preferences {
  settings: Settings;
  presets: WatermarkPreset[];
}

export async function readPreferences(reader: Reader): Promise<Preferences> {
  return { settings: await readSettings(reader), presets: await listPresets(reader) };
}

export function getActivePreset({ presets }: Preferences): WatermarkPreset {
  return presets.find((preset) => preset.isActive) ?? presets[0];
}

/** Returns the preset that new captures get: the active one, unless the watermark is off. */
export function getAppliedPreset(preferences: Preferences): WatermarkPreset | null {
  return preferences.settings.watermarkOn ? getActivePreset(preferences) : null;
}

/** Commits `change`, then updates `context.preferences`, which holds only stored values. */
export async function changePreferences(
  context: AppContext,
  change: (transaction: Transaction) => Promise<unknown>,
): Promise<void> {
  const preferences = await context.database.write([], async (transaction) => {
    await change(transaction);
    return readPreferences(transaction);
  });
  context.preferences.setState(preferences);
}

export function updateSettings(context: AppContext, changes: Partial<Settings>): Promise<void> {
  return changePreferences(context, (transaction) => writeSettings(transaction, changes));
}
