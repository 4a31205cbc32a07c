import { useStore } from 'zustand';

import { updateSettings, type Preferences } from '@/application/preferences';
import type { Settings } from '@/domain/settings';

import { useAppContext } from './AppContextProvider';
import { showErrorToast } from './toastStore';

export function usePreferences<Selection>(
  select: (preferences: Preferences) => Selection,
): Selection {
  return useStore(useAppContext().preferences, select);
}

export function useSettings(): Settings {
  return usePreferences((preferences) => preferences.settings);
}

/** Returns a function that stores the changes, or tells the user that it could not. */
export function useUpdateSettings(): (changes: Partial<Settings>) => Promise<void> {
  const context = useAppContext();
  return (changes) =>
    updateSettings(context, changes).catch((error) =>
      showErrorToast(error, 'The setting couldn’t be saved. Try again.'),
    );
}
