import { useState } from 'react';
import { useStore } from 'zustand';

import { discardRecording, retryFailedRecordings } from '@/application/video/exportRecording';
import { formatCount } from '@/domain/text';
import { useAppContext } from '@/store/AppContextProvider';
import { showToast } from '@/store/toastStore';
import { useAsyncAction } from '@/store/useAsyncAction';

import { Banner } from './Banner';
import { Button } from './Button';
import { ConfirmSheet } from './ConfirmSheet';
import { Sheet } from './Sheet';

/** Offers to retry, or to give up, the videos whose export failed. */
export function FailedRecordingBanner() {
  const context = useAppContext();
  const failedIds = useStore(context.failedRecordingIds);
  const [openSheet, setOpenSheet] = useState<'options' | 'delete' | null>(null);
  const action = useAsyncAction();
  const subject = formatCount(failedIds.length, 'video');
  const closeSheet = () => setOpenSheet(null);

  const retryExports = async () => {
    closeSheet();
    await retryFailedRecordings(context);
    if (context.failedRecordingIds.getState().length === 0) return;
    showToast({
      message: 'That didn’t work. The recording is still on this phone.',
      tone: 'error',
    });
  };
  const deleteRecordings = async () => {
    closeSheet();
    for (const id of failedIds) await discardRecording(context, id);
  };

  if (action.isRunning)
    return <Banner icon="hourglass-outline" tone="blue" title="Working on it…" />;
  if (failedIds.length === 0) return null;
  return (
    <>
      <Banner
        icon="videocam-outline"
        title={`${subject} not finished`}
        message="The recording is still on this phone."
        action={{ label: 'Fix', onPress: () => setOpenSheet('options') }}
      />
      {openSheet === 'options' && (
        <Sheet
          title={`${subject} not finished`}
          message="Free up some storage and keep Jotlens open while it tries again. A recording that was cut off may not be playable."
          onClose={closeSheet}
        >
          <Button
            label="Try again"
            icon="refresh"
            onPress={() => action.run(retryExports, 'That didn’t work.')}
          />
          <Button label="Delete" variant="secondary" onPress={() => setOpenSheet('delete')} />
        </Sheet>
      )}
      {openSheet === 'delete' && (
        <ConfirmSheet
          title={`Delete ${subject}?`}
          message="This can’t be undone."
          confirmLabel="Delete"
          onConfirm={() => action.run(deleteRecordings, 'The recording couldn’t be deleted.')}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
