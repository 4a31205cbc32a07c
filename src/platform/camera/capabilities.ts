import type { CameraController, CameraDevice, MeteringMode } from 'react-native-vision-camera';

import type { CameraCapabilities, NumberRange } from '@/services/Camera';

/** iOS allows factors above 100, at which the picture has no detail left. */
const MAXIMUM_ZOOM_FACTOR = 15;
const CROP_ZOOM_FACTOR = 2;

/** Native zoom 1 is the widest lens of an iOS virtual device, and the main lens elsewhere. */
export function getMainLensZoom(device: CameraDevice): number {
  const hasUltraWideLens = device.physicalDevices.some(({ type }) => type === 'ultra-wide-angle');
  return hasUltraWideLens ? (device.zoomLensSwitchFactors.at(0) ?? 1) : 1;
}

/** Omits white balance, so that focusing keeps a manual temperature. */
export function getMeteringModes(device: CameraDevice): MeteringMode[] {
  const modes: MeteringMode[] = [];
  if (device.supportsExposureMetering) modes.push('AE');
  if (device.supportsFocusMetering) modes.push('AF');
  return modes;
}

/** Android reports no switch factors, so it offers the widest zoom, the main lens and the crop. */
function getLensZoomFactors(device: CameraDevice, zoomRange: NumberRange): number[] {
  const mainLensZoom = getMainLensZoom(device);
  const switchFactors = device.zoomLensSwitchFactors.map((zoom) => zoom / mainLensZoom);
  const cropFactors = device.position === 'back' ? [CROP_ZOOM_FACTOR] : [];
  return [...new Set([zoomRange.minimum, 1, ...cropFactors, ...switchFactors])]
    .filter((factor) => factor >= zoomRange.minimum && factor <= zoomRange.maximum)
    .sort((first, second) => first - second);
}

/** The ranges depend on the active format, so `controller` must belong to a running session. */
export function getCapabilities(
  controller: CameraController,
  canSwitchPosition: boolean,
): CameraCapabilities {
  const { device } = controller;
  const mainLensZoom = getMainLensZoom(device);
  const zoomRange = {
    minimum: controller.minZoom / mainLensZoom,
    maximum: Math.min(controller.maxZoom / mainLensZoom, MAXIMUM_ZOOM_FACTOR),
  };
  const canMeter = getMeteringModes(device).length > 0;
  return {
    hasFlash: device.hasFlash,
    hasTorch: device.hasTorch,
    canFocus: canMeter,
    canLock: canMeter,
    canSwitchPosition,
    zoomRange,
    lensZoomFactors: getLensZoomFactors(device, zoomRange),
    exposureRange: device.supportsExposureBias
      ? { minimum: device.minExposureBias, maximum: device.maxExposureBias }
      : null,
    isoRange: device.supportsExposureLocking
      ? { minimum: Math.ceil(controller.minISO), maximum: Math.floor(controller.maxISO) }
      : null,
    canSetWhiteBalance: device.supportsWhiteBalanceLocking,
  };
}
