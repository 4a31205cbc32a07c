import { turnOffPlaceInAllPresets } from '@/data/presetRepository';
import { writeSettings } from '@/data/settingsRepository';

import type { AppContext } from '../appContext';
import { changePreferences, getAppliedPreset, type Preferences } from '../preferences';

/** Whether new captures use the location. Nothing else may call the location provider. */
export function needsLocation(preferences: Preferences): boolean {
  return preferences.settings.saveLocation || (getAppliedPreset(preferences)?.showPlace ?? false);
}

export function needsPlaceName(preferences: Preferences): boolean {
  const preset = getAppliedPreset(preferences);
  return preset !== null && preset.showPlace && preset.placeStyle === 'name';
}

/** Call it only when the user switches a location option on. */
export async function requestLocationAccess(context: AppContext): Promise<boolean> {
  return (await context.services.location.permission.request()) === 'granted';
}

/** Switches the location options off if access was withdrawn, and returns whether it did. */
export async function revertRevokedLocationOptions(context: AppContext): Promise<boolean> {
  const { settings, presets } = context.preferences.getState();
  if (!settings.saveLocation && !presets.some((preset) => preset.showPlace)) return false;
  if ((await context.services.location.permission.getStatus()) === 'granted') return false;
  await changePreferences(context, async (transaction) => {
    await writeSettings(transaction, { saveLocation: false });
    await turnOffPlaceInAllPresets(transaction);
  });
  return true;
}
