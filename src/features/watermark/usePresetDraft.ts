import { useState } from 'react';

import { getActivePreset } from '@/application/preferences';
import { activatePreset, deletePreset, saveActivePreset } from '@/application/watermarkPresets';
import { createUniqueName, type WatermarkPreset } from '@/domain/watermarkPreset';
import { useAppContext } from '@/store/AppContextProvider';
import { usePreferences } from '@/store/usePreferences';

export type PresetChanges = Partial<WatermarkPreset>;

/**
 * The active preset with unsaved changes on top. A new preset is a change of the id, so it too
 * exists only once it is saved.
 */
export function usePresetDraft() {
  const context = useAppContext();
  const presets = usePreferences((preferences) => preferences.presets);
  const activePreset = usePreferences(getActivePreset);
  const [changes, setChanges] = useState<PresetChanges>({});
  const draft = { ...activePreset, ...changes };
  const isNew = draft.id !== activePreset.id;

  const startNewPreset = (template: WatermarkPreset, name: string) =>
    setChanges({
      ...template,
      id: context.services.system.createUuid(),
      name: createUniqueName(name, presets),
    });

  return {
    draft,
    isNew,
    presets: isNew ? [...presets, draft] : presets,
    hasChanges: JSON.stringify(draft) !== JSON.stringify(activePreset),
    changeDraft: (newChanges: PresetChanges) =>
      setChanges((current) => ({ ...current, ...newChanges })),
    createPreset: () =>
      startNewPreset(
        { ...activePreset, showTime: true, showPlace: false, customText: '' },
        'New preset',
      ),
    duplicatePreset: () => startNewPreset(draft, draft.name),
    async selectPreset(preset: WatermarkPreset) {
      await activatePreset(context, preset);
      setChanges({});
    },
    async deleteDraft() {
      if (!isNew) await deletePreset(context, draft.id);
      setChanges({});
    },
    async saveDraft() {
      await saveActivePreset(context, draft);
      setChanges({});
    },
  };
}
