import { Platform } from 'react-native';
import { VisionCamera, type CameraOrientation } from 'react-native-vision-camera';

import type { InterfaceRotation } from '@/services/Camera';

/** A phone turned clockwise is `right` on iOS and `left` on Android. */
export function getInterfaceRotation(orientation: CameraOrientation): InterfaceRotation {
  if (orientation === 'up') return 0;
  if (orientation === 'down') return 180;
  const isTurnedClockwise = orientation === (Platform.OS === 'ios' ? 'right' : 'left');
  return isTurnedClockwise ? 270 : 90;
}

/** Reports how the phone is held, regardless of the layout. Returns the function that stops. */
export function watchDeviceOrientation(
  onChange: (orientation: CameraOrientation) => void,
): () => void {
  const manager = VisionCamera.createOrientationManager('device');
  try {
    manager.startOrientationUpdates(onChange);
  } catch {
    // iOS throws without an accelerometer, as in the simulator. Captures then stay portrait.
  }
  return () => manager.stopOrientationUpdates();
}
