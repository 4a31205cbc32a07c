import { VisionCamera, type PermissionStatus as NativeStatus } from 'react-native-vision-camera';

import type { Permission, PermissionStatus } from '@/services/Permission';

/** Android reports `not-determined` for as long as it can prompt, also after a refusal. */
const STATUSES: Record<NativeStatus, PermissionStatus> = {
  'not-determined': 'undetermined',
  authorized: 'granted',
  denied: 'blocked',
  restricted: 'blocked',
};

function createPermission(
  getNativeStatus: () => NativeStatus,
  requestAccess: () => Promise<boolean>,
): Permission {
  return {
    getStatus: async () => STATUSES[getNativeStatus()],
    async request() {
      if (await requestAccess()) return 'granted';
      return STATUSES[getNativeStatus()] === 'blocked' ? 'blocked' : 'denied';
    },
  };
}

export const cameraPermission = createPermission(
  () => VisionCamera.cameraPermissionStatus,
  () => VisionCamera.requestCameraPermission(),
);

export const microphonePermission = createPermission(
  () => VisionCamera.microphonePermissionStatus,
  () => VisionCamera.requestMicrophonePermission(),
);
