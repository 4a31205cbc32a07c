import type { CameraNotice } from '@/application/camera/cameraNotice';
import type { System } from '@/services/System';
import { showErrorToast, showToast } from '@/store/toastStore';

const NIGHT_MESSAGES = {
  merged: null,
  shaken: 'The phone moved too much. Saved the sharpest single shot.',
  merge_failed: 'Couldn’t combine the shots. Saved the sharpest one.',
};
const PORTRAIT_MESSAGES = {
  blurred: null,
  no_person: 'No person found. Saved without blur.',
  failed: 'Couldn’t blur the background. Saved without blur.',
};

function showMessage(message: string | null): void {
  if (message) showToast({ message });
}

export function showCameraNotice(notice: CameraNotice, system: System): void {
  switch (notice.type) {
    case 'captureFailed':
      return showErrorToast(notice.error, 'The camera couldn’t take that. Try again.');
    case 'saveFailed':
      return showErrorToast(notice.error, 'The photo couldn’t be saved. Try again.');
    case 'videoSaveFailed':
      return showErrorToast(
        notice.error,
        'The video couldn’t be finished. Retry from the Gallery.',
      );
    case 'nightSaved':
      return showMessage(NIGHT_MESSAGES[notice.outcome]);
    case 'portraitSaved':
      return showMessage(PORTRAIT_MESSAGES[notice.outcome]);
    case 'lockFailed':
      return showMessage('Exposure and focus couldn’t be locked.');
    case 'microphoneDenied':
      return showToast({
        message: 'Microphone access is off. Videos will have no sound.',
        action: { label: 'Allow', onPress: system.openSettings },
      });
  }
}
