import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { renameDocument } from '@/application/documents/editDocument';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { Touchable } from '@/components/Touchable';
import { MAX_TITLE_LENGTH } from '@/domain/documents/page';
import { useAppContext } from '@/store/AppContextProvider';
import { useAsyncAction } from '@/store/useAsyncAction';
import { TOUCH_TARGET } from '@/theme';

/** The title in the bar, which opens a sheet to rename. Every way of closing it saves. */
export function DocumentTitle({ scanId, title }: { scanId: string; title: string }) {
  const context = useAppContext();
  const action = useAsyncAction();
  const [draft, setDraft] = useState<{ text: string; isChanged: boolean }>();

  const saveTitle = () =>
    action.run(async () => {
      if (draft?.isChanged) await renameDocument(context, scanId, draft.text);
      setDraft(undefined);
    }, 'The title couldn’t be saved. Try again.');

  return (
    <>
      <Touchable
        label={`Rename ${title}`}
        onPress={() => setDraft({ text: title, isChanged: false })}
        style={styles.title}
      >
        <Text variant="section" numberOfLines={1} isCompact style={styles.text}>
          {title}
        </Text>
        <Icon name="pencil" size={14} color="secondaryText" />
      </Touchable>
      {draft && (
        <Sheet title="Rename document" onClose={saveTitle}>
          <TextField
            label="Title"
            placeholder="The first line of the text"
            value={draft.text}
            onChangeText={(text) => setDraft({ text, isChanged: true })}
            onSubmitEditing={saveTitle}
            maximumLength={MAX_TITLE_LENGTH}
            autoFocus
            selectTextOnFocus
          />
          <Button label="Save" onPress={saveTitle} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  title: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 6,
    height: TOUCH_TARGET,
    maxWidth: '66%',
  },
  text: { flexShrink: 1 },
});
