import type { Camera } from '@/services/Camera';

import { getFeatures } from './devices';
import { cameraPermission, microphonePermission } from './permissions';
import { Viewfinder } from './Viewfinder';

export const camera: Camera = {
  permission: cameraPermission,
  microphonePermission,
  getFeatures,
  Viewfinder,
};
