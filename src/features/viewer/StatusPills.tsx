import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { copyToLibrary } from '@/application/library/copyToLibrary';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { Pill } from '@/components/Pill';
import { Touchable } from '@/components/Touchable';
import type { Capture } from '@/domain/capture';
import { useAppContext } from '@/store/AppContextProvider';
import { showToast, type Toast } from '@/store/toastStore';
import { useAsyncAction } from '@/store/useAsyncAction';
import { spacing, TOUCH_TARGET } from '@/theme';

const ADD_LABEL = 'Add to photo library';
const COPY_FAILED_MESSAGE = 'Couldn’t add it to your photo library. Try again.';
const COPY_TOASTS = {
  copied: { message: 'Added to your photo library', tone: 'success' },
  no_access: { message: 'Jotlens needs access to add to your photo library.', tone: 'error' },
  copy_failed: { message: COPY_FAILED_MESSAGE, tone: 'error' },
} satisfies Record<string, Toast>;

function AddToLibraryPill({ capture }: { capture: Capture }) {
  const context = useAppContext();
  const action = useAsyncAction();
  const [isConfirming, setIsConfirming] = useState(false);

  function addToLibrary() {
    setIsConfirming(false);
    void action.run(
      async () => showToast(COPY_TOASTS[await copyToLibrary(context, capture.id)]),
      COPY_FAILED_MESSAGE,
    );
  }

  return (
    <>
      <Touchable
        label={ADD_LABEL}
        disabled={action.isRunning}
        onPress={
          capture.libraryStatus === 'unconfirmed' ? () => setIsConfirming(true) : addToLibrary
        }
        style={styles.target}
      >
        <Pill text={ADD_LABEL} icon="add-circle" color="amber" backgroundColor="amberTint" />
      </Touchable>
      {isConfirming && (
        <ConfirmSheet
          title="Add to photo library?"
          message="An earlier copy didn’t finish, so this may be in your library already."
          confirmLabel="Add"
          onConfirm={addToLibrary}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

function LibraryPill({ capture }: { capture: Capture }) {
  if (capture.libraryStatus === 'awaiting_clip') {
    return <Pill text="Finishing the motion" icon="hourglass" backgroundColor="card" />;
  }
  if (capture.libraryStatus !== 'copied') return <AddToLibraryPill capture={capture} />;
  return (
    <Pill
      text="In your photo library"
      icon="checkmark-circle"
      iconColor="level"
      backgroundColor="card"
    />
  );
}

/** The capture's watermark preset, and whether the photo library has a copy. */
export function StatusPills({ capture }: { capture: Capture | undefined }) {
  return (
    <View style={styles.pills}>
      {capture?.watermarkText && (
        <Pill
          text={capture.watermarkText.presetName}
          icon="pricetag"
          backgroundColor="card"
          style={styles.preset}
        />
      )}
      {capture && <LibraryPill key={capture.id} capture={capture} />}
    </View>
  );
}

const styles = StyleSheet.create({
  pills: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.sm,
    height: 56,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
  },
  preset: { flexShrink: 1 },
  target: { height: TOUCH_TARGET, justifyContent: 'center' },
});
