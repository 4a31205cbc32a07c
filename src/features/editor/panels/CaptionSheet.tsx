import { useState } from 'react';

import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { TextField } from '@/components/TextField';
import { MAX_CAPTION_LENGTH } from '@/domain/editor/recipe';
import { collapseWhitespace } from '@/domain/text';

/** However it is closed, it keeps what was typed. Undo restores the earlier caption. */
export function CaptionSheet(props: { caption: string; onClose: (caption: string) => void }) {
  const [text, setText] = useState(props.caption);
  const closeSheet = () => props.onClose(collapseWhitespace(text));
  return (
    <Sheet title="Postcard" onClose={closeSheet}>
      <TextField
        label="Caption"
        placeholder="Greetings from…"
        autoFocus
        value={text}
        maximumLength={MAX_CAPTION_LENGTH}
        onChangeText={setText}
        onSubmitEditing={closeSheet}
      />
      <Button label="Done" onPress={closeSheet} />
    </Sheet>
  );
}
