import {
  VisionCamera,
  type CameraController,
  type CameraOrientation,
  type MeteringPoint,
} from 'react-native-vision-camera';

import type { ViewfinderProps } from '@/services/Camera';

import { getCapabilities } from './capabilities';
import { buildConnection } from './connection';
import { getInterfaceRotation, watchDeviceOrientation } from './deviceOrientation';
import { selectDevice } from './devices';
import { getOutputs, type Outputs } from './outputs';
import { createRunningCamera, type RunningCamera } from './runningCamera';
import { acquireSession } from './sharedSession';

/** Holds what outlasts a reconfiguration of one viewfinder, and applies it to each new session. */
export function createCameraDriver(initialProps: ViewfinderProps) {
  const preview = VisionCamera.createPreviewOutput();
  let props = initialProps;
  let running: RunningCamera | null = null;
  let orientation: CameraOrientation = 'up';
  let lockPoint: MeteringPoint | null = null;
  let isInterrupted = false;

  const reportError = (error: Error) => props.onError(error);

  function getRunningCamera(): RunningCamera {
    if (!running) throw new Error('The camera session is not running.');
    return running;
  }

  function setInterrupted(value: boolean) {
    if (isInterrupted === value) return;
    isInterrupted = value;
    props.onInterruptionChange?.(value);
  }

  /** Android resets every control when its camera closes, so each start applies all of them. */
  function startCamera(controller: CameraController, outputs: Outputs) {
    running?.close();
    running = createRunningCamera(controller, outputs, () => props);
    running.setOrientation(orientation);
    running.setZoom(props.zoom.get());
    running.setTorch(props.isTorchOn);
    running.metering.restart(lockPoint).catch(reportError);
    running.metering.setProSettings(props.proSettings, lockPoint);
  }

  /** Runs the camera for the current props. Returns the function that stops it. */
  function connect(): () => void {
    const { configuration, position } = props;
    const isPro = props.proSettings !== undefined;
    let outputs: Outputs = {};
    let canSwitchPosition = false;

    const releaseSession = acquireSession({
      async createConnection() {
        const selection = await selectDevice(position, isPro);
        canSwitchPosition = selection.canSwitchPosition;
        outputs = getOutputs(configuration, isPro, {
          onCodesDetected(codes) {
            if (running && props.configuration.type === 'code') {
              props.configuration.onCodesDetected(codes);
            }
          },
          onError: (error) => running && reportError(error),
        });
        const zoomFactor = props.zoom.get();
        return buildConnection({ device: selection.device, preview, outputs, zoomFactor });
      },
      onStarted(controller) {
        startCamera(controller, outputs);
        props.onReady(getCapabilities(controller, canSwitchPosition));
      },
      onError: reportError,
      onInterruptionChange: setInterrupted,
    });

    return () => {
      running?.close();
      running = null;
      if (props.position !== position) lockPoint = null;
      setInterrupted(false);
      releaseSession();
    };
  }

  return {
    preview,
    connect,
    getRunningCamera,

    setProps(nextProps: ViewfinderProps) {
      props = nextProps;
    },
    setZoom: (zoomFactor: number) => running?.setZoom(zoomFactor),
    applyTorch: () => running?.setTorch(props.isTorchOn),
    applyProSettings: () => running?.metering.setProSettings(props.proSettings, lockPoint),

    watchOrientation: () =>
      watchDeviceOrientation((deviceOrientation) => {
        orientation = deviceOrientation;
        running?.setOrientation(orientation);
        props.onRotationChange?.(getInterfaceRotation(orientation));
      }),

    focus(point: MeteringPoint) {
      lockPoint = null;
      return getRunningCamera().metering.focus(point);
    },
    lock(point: MeteringPoint) {
      const { metering } = getRunningCamera();
      lockPoint = point;
      return metering.lock(point);
    },
    async unlock() {
      lockPoint = null;
      await running?.metering.restart(null);
    },
  };
}
