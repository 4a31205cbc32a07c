import { useState } from 'react';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Chip, ChipRow } from '@/components/Chip';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { NavigationBar } from '@/components/Header';
import { goBack } from '@/components/navigation';
import { Screen, ScreenContent } from '@/components/Screen';
import { useLeaveConfirmation } from '@/components/useLeaveConfirmation';
import { validatePreset } from '@/domain/watermarkPreset';
import { showToast } from '@/store/toastStore';
import { useAsyncAction } from '@/store/useAsyncAction';
import { useSettings, useUpdateSettings } from '@/store/usePreferences';

import { ContentSection } from './ContentSection';
import { LookSection } from './LookSection';
import { PresetSection } from './PresetSection';
import { usePresetDraft } from './usePresetDraft';
import { WatermarkSample } from './WatermarkSample';

const FAILURE_MESSAGE = 'The preset couldn’t be changed. Try again.';

function DiscardChangesSheet(props: { onDiscard: () => void; onClose: () => void }) {
  return (
    <ConfirmSheet
      title="Discard your changes?"
      message="This preset has changes that aren’t saved."
      cancelLabel="Keep editing"
      confirmLabel="Discard"
      onConfirm={props.onDiscard}
      onClose={props.onClose}
    />
  );
}

export function WatermarkScreen() {
  const editor = usePresetDraft();
  const { draft, presets, hasChanges, changeDraft } = editor;
  const { watermarkOn } = useSettings();
  const updateSettings = useUpdateSettings();
  const action = useAsyncAction();
  const leaving = useLeaveConfirmation(hasChanges);
  const [heldSwitch, setHeldSwitch] = useState<{ run: () => void } | null>(null);

  const switchDraft = (run: () => void) => (hasChanges ? setHeldSwitch({ run }) : run());

  const savePreset = async () => {
    const errors = validatePreset(draft);
    const errorMessage = errors.content ?? errors.name;
    if (errorMessage) return showToast({ message: errorMessage, tone: 'error' });
    await editor.saveDraft();
    leaving.allowLeaving();
    goBack();
  };

  return (
    <Screen>
      <NavigationBar title="Watermark">
        <Button
          label="Save"
          variant="plain"
          size="small"
          onPress={() => action.run(savePreset, FAILURE_MESSAGE)}
        />
      </NavigationBar>
      <ChipRow>
        {presets.map((preset) => (
          <Chip
            key={preset.id}
            label={preset.name.trim() || 'Unnamed'}
            isSelected={preset.id === draft.id}
            onPress={() => {
              if (preset.id === draft.id) return;
              switchDraft(() => action.run(() => editor.selectPreset(preset), FAILURE_MESSAGE));
            }}
          />
        ))}
        <Chip label="New" icon="add" onPress={() => switchDraft(editor.createPreset)} />
      </ChipRow>
      <WatermarkSample preset={draft} />
      <ScreenContent>
        {!watermarkOn && (
          <Banner
            icon="pricetag-outline"
            title="The watermark is off"
            message="New captures aren’t stamped."
            action={{ label: 'Turn on', onPress: () => updateSettings({ watermarkOn: true }) }}
          />
        )}
        <ContentSection draft={draft} onChange={changeDraft} />
        <LookSection draft={draft} onChange={changeDraft} />
        <PresetSection
          draft={draft}
          onChange={changeDraft}
          canDelete={presets.length > 1}
          onDuplicate={() => {
            editor.duplicatePreset();
            showToast({ message: 'You’re editing a copy. Save to keep it.', tone: 'success' });
          }}
          onDelete={() => action.run(editor.deleteDraft, FAILURE_MESSAGE)}
        />
      </ScreenContent>

      {leaving.isAsking && <DiscardChangesSheet onDiscard={leaving.leave} onClose={leaving.stay} />}
      {heldSwitch && (
        <DiscardChangesSheet
          onDiscard={() => {
            setHeldSwitch(null);
            heldSwitch.run();
          }}
          onClose={() => setHeldSwitch(null)}
        />
      )}
    </Screen>
  );
}
