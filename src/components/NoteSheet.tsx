import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getActivePreset } from '@/application/preferences';
import { setActiveNote } from '@/application/watermarkPresets';
import { MAX_NOTE_LENGTH } from '@/domain/watermarkPreset';
import { useAppContext } from '@/store/AppContextProvider';
import { useAsyncAction } from '@/store/useAsyncAction';
import { usePreferences, useSettings, useUpdateSettings } from '@/store/usePreferences';
import { spacing } from '@/theme';

import { Button } from './Button';
import { Chip } from './Chip';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { TextField } from './TextField';

/** Edits the active preset's note. Every way of closing it keeps what was typed. */
export function NoteSheet({ onClose }: { onClose: () => void }) {
  const context = useAppContext();
  const { customText } = usePreferences(getActivePreset);
  const recentNotes = useSettings().recentNotes.filter((recentNote) => recentNote !== customText);
  const updateSettings = useUpdateSettings();
  const [note, setNote] = useState(customText);
  const action = useAsyncAction();

  const saveNote = (newNote: string) =>
    action.run(async () => {
      if (newNote !== customText) await setActiveNote(context, newNote);
      onClose();
    }, 'The note couldn’t be saved. Try again.');

  return (
    <Sheet title="Note on the stamp" onClose={() => saveNote(note)}>
      <TextField
        label="Note"
        placeholder="Site, job or a few words"
        value={note}
        onChangeText={setNote}
        onSubmitEditing={() => saveNote(note)}
        maximumLength={MAX_NOTE_LENGTH}
        autoFocus
        selectTextOnFocus
      />
      {recentNotes.length > 0 && (
        <View>
          <View style={styles.recentHeader}>
            <Text variant="label" color="secondaryText">
              Recent notes
            </Text>
            <Button
              label="Clear"
              variant="plain"
              size="small"
              onPress={() => updateSettings({ recentNotes: [] })}
            />
          </View>
          <View style={styles.recentNotes}>
            {recentNotes.map((recentNote) => (
              <Chip
                key={recentNote}
                label={recentNote}
                icon="time-outline"
                onPress={() => saveNote(recentNote)}
              />
            ))}
          </View>
        </View>
      )}
      <Button label="Done" onPress={() => saveNote(note)} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  recentHeader: { alignItems: 'center', flexDirection: 'row', justifyContent: 'space-between' },
  recentNotes: { columnGap: spacing.sm, flexDirection: 'row', flexWrap: 'wrap' },
});
