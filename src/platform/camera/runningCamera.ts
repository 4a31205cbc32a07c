import type { CameraController, CameraOrientation } from 'react-native-vision-camera';

import { clamp } from '@/domain/geometry';
import type { StillSource } from '@/domain/still';
import type { ViewfinderProps } from '@/services/Camera';

import { getMainLensZoom } from './capabilities';
import { getInterfaceRotation } from './deviceOrientation';
import { captureFrameStill } from './frameCapture';
import { createFrameReader } from './frameStream';
import { createMetering } from './metering';
import { ignoreCancellation } from './nativeErrors';
import type { Outputs } from './outputs';
import { runPageAnalysis } from './pageAnalysis';
import { captureJpeg, type PhotoOptions } from './photoCapture';
import { startRecording } from './recording';

export type RunningCamera = ReturnType<typeof createRunningCamera>;

/** The commands of a started session. It is closed when the session stops or restarts. */
export function createRunningCamera(
  controller: CameraController,
  outputs: Outputs,
  getProps: () => ViewfinderProps,
) {
  const { device } = controller;
  const mainLensZoom = getMainLensZoom(device);
  const { type } = getProps().configuration;
  const isDocument = type === 'document';
  let orientation: CameraOrientation = 'up';
  let isClosed = false;

  function reportError(error: Error) {
    if (!isClosed) getProps().onError(error);
  }

  const metering = createMetering(controller, reportError);
  const frameReader = outputs.frames && createFrameReader(outputs.frames);
  if (frameReader && isDocument) {
    runPageAnalysis(frameReader, () => getProps().configuration).catch(reportError);
  }

  async function capturePhoto({ flash, playsSound }: PhotoOptions) {
    if (!outputs.photo) throw new Error(`The "${type}" configuration has no photo output.`);
    await metering.waitForManualValues();
    // Android rejects a flash mode on a camera without a flash unit.
    return captureJpeg(outputs.photo, { flash: device.hasFlash ? flash : 'off', playsSound });
  }

  return {
    metering,
    capturePhoto,

    captureFrame(): Promise<StillSource> {
      return frameReader && !isDocument
        ? captureFrameStill(frameReader, getInterfaceRotation(orientation))
        : capturePhoto({ flash: 'off', playsSound: false });
    },

    startRecording(fileUri: string) {
      if (!outputs.video) throw new Error(`The "${type}" configuration has no video output.`);
      return startRecording(outputs.video, fileUri);
    },

    /** A document's still stays portrait, like the outline that the viewfinder showed. */
    setOrientation(deviceOrientation: CameraOrientation) {
      orientation = isDocument ? 'up' : deviceOrientation;
      if (outputs.photo) outputs.photo.outputOrientation = orientation;
      if (outputs.video) outputs.video.outputOrientation = orientation;
    },

    setZoom(zoomFactor: number) {
      const zoom = clamp(zoomFactor * mainLensZoom, controller.minZoom, controller.maxZoom);
      ignoreCancellation(controller.setZoom(zoom)).catch(reportError);
    },

    setTorch(isOn: boolean) {
      if (!device.hasTorch) return;
      ignoreCancellation(controller.setTorchMode(isOn ? 'on' : 'off')).catch(reportError);
    },

    close() {
      isClosed = true;
      metering.close();
      frameReader?.close();
    },
  };
}
