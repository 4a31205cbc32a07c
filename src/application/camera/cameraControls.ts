import { AUTOMATIC_PRO_SETTINGS, limitProSettings } from '@/domain/camera/proControls';
import type { ProSettings } from '@/domain/capture';
import type { CameraCapabilities, FlashMode } from '@/services/Camera';

/** Values that a capture reads and that no transition of the state machine depends on. */
export interface CameraControls {
  /** Null until the first session has started. */
  capabilities: CameraCapabilities | null;
  flash: FlashMode;
  isTorchOn: boolean;
  /** The user's selection, which the open camera may not support. */
  proSettings: ProSettings;
  isPortraitAvailable: boolean;
  /** Increases at each exposure of a single still. */
  shutterCount: number;
}

export const INITIAL_CAMERA_CONTROLS: CameraControls = {
  capabilities: null,
  flash: 'off',
  isTorchOn: false,
  proSettings: AUTOMATIC_PRO_SETTINGS,
  isPortraitAvailable: false,
  shutterCount: 0,
};

export function getAppliedProSettings({ capabilities, proSettings }: CameraControls): ProSettings {
  return capabilities ? limitProSettings(proSettings, capabilities) : AUTOMATIC_PRO_SETTINGS;
}

export function getAppliedFlash({ capabilities, flash }: CameraControls): FlashMode {
  return capabilities?.hasFlash ? flash : 'off';
}
