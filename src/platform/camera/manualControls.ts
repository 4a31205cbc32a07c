import type { CameraController } from 'react-native-vision-camera';

import { clamp } from '@/domain/geometry';

/** A longer exposure makes the preview too slow to frame a picture. */
const MAXIMUM_EXPOSURE_SECONDS = 1 / 4;
/** iOS truncates a duration to microseconds, and raises an exception below its minimum. */
const DURATION_RESOLUTION_SECONDS = 1e-6;
/** ISO 400 at 1/60 s, for an Android camera that has not yet delivered a frame. */
const INDOOR_EXPOSURE = 400 / 60;

/** Returns ISO × seconds for 0 EV, from what automatic exposure currently uses. */
export function measureExposure(controller: CameraController): number {
  const exposure = controller.iso * controller.exposureDuration;
  return exposure > 0 ? exposure / 2 ** controller.exposureBias : INDOOR_EXPOSURE;
}

export async function setExposureBias(controller: CameraController, ev: number): Promise<void> {
  const { device } = controller;
  if (!device.supportsExposureBias) return;
  await controller.setExposureBias(clamp(ev, device.minExposureBias, device.maxExposureBias));
}

/** Fixes `iso`, with the shutter time for which ISO × seconds is `exposure`. */
export async function setIso(
  controller: CameraController,
  iso: number,
  exposure: number,
): Promise<void> {
  const supportedIso = clamp(iso, controller.minISO, controller.maxISO);
  const duration = clamp(
    exposure / supportedIso,
    controller.minExposureDuration + DURATION_RESOLUTION_SECONDS,
    Math.min(controller.maxExposureDuration, MAXIMUM_EXPOSURE_SECONDS),
  );
  await controller.setExposureLocked(duration, supportedIso);
}

export async function setWhiteBalance(controller: CameraController, kelvin: number): Promise<void> {
  const { device } = controller;
  if (!device.supportsWhiteBalanceLocking) return;
  const gains = controller.convertWhiteBalanceTemperatureAndTintValues({
    temperature: kelvin,
    tint: 0,
  });
  const clampGain = (gain: number) => clamp(gain, 1, device.maxWhiteBalanceGain);
  await controller.setWhiteBalanceLocked({
    redGain: clampGain(gains.redGain),
    greenGain: clampGain(gains.greenGain),
    blueGain: clampGain(gains.blueGain),
  });
}
