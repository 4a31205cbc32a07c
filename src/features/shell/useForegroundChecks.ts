import { useEffect } from 'react';

import { syncPhotoLibrary } from '@/application/library/syncPhotoLibrary';
import { revertRevokedLocationOptions } from '@/application/location/locationAccess';
import { retryFailedRecordings } from '@/application/video/exportRecording';
import { useAppContext } from '@/store/AppContextProvider';
import { showErrorToast, showToast } from '@/store/toastStore';
import { useIsForeground } from '@/store/useIsForeground';

/** Reacts to changed permissions, and repeats the exports that the background interrupted. */
export function useForegroundChecks(): void {
  const context = useAppContext();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (!isForeground) return;
    void syncPhotoLibrary(context, { mayPrompt: false });
    void retryFailedRecordings(context);
    revertRevokedLocationOptions(context).then(
      (wereReverted) => {
        if (!wereReverted) return;
        showToast({
          message: 'Location access is off, so Save location and place stamps were turned off.',
          action: { label: 'Settings', onPress: context.services.system.openSettings },
        });
      },
      (error) => showErrorToast(error, 'Location access couldn’t be checked.'),
    );
  }, [context, isForeground]);
}
