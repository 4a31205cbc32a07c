import type { CameraCapabilities } from '@/services/Camera';

export const BASIC_CAPABILITIES: CameraCapabilities = {
  hasFlash: false,
  hasTorch: false,
  canFocus: true,
  canLock: true,
  canSwitchPosition: true,
  zoomRange: { minimum: 1, maximum: 4 },
  lensZoomFactors: [1],
  exposureRange: { minimum: -2, maximum: 2 },
  isoRange: null,
  canSetWhiteBalance: false,
};

export const FULL_CAPABILITIES: CameraCapabilities = {
  ...BASIC_CAPABILITIES,
  hasFlash: true,
  hasTorch: true,
  zoomRange: { minimum: 0.5, maximum: 10 },
  lensZoomFactors: [0.5, 1, 3],
  isoRange: { minimum: 50, maximum: 3200 },
  canSetWhiteBalance: true,
};
