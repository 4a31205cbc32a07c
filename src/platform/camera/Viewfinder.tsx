import { useEffect, useImperativeHandle, useLayoutEffect, useState } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { NativePreviewView } from 'react-native-vision-camera';
import { scheduleOnRN } from 'react-native-worklets';

import type { ViewfinderProps } from '@/services/Camera';

import { createCameraDriver } from './cameraDriver';
import { getOutputsKey } from './outputs';
import { createPreviewGeometry } from './previewGeometry';

export function Viewfinder(props: ViewfinderProps) {
  const { ref, style, configuration, position, isActive, isTorchOn, zoom, proSettings } = props;
  const [driver] = useState(() => createCameraDriver(props));
  const [geometry] = useState(createPreviewGeometry);
  const outputsKey = getOutputsKey(configuration, proSettings !== undefined);

  useLayoutEffect(() => driver.setProps(props));

  useEffect(() => {
    if (isActive) return driver.connect();
  }, [driver, isActive, position, outputsKey]);

  useEffect(() => {
    if (isActive) return driver.watchOrientation();
  }, [driver, isActive]);

  useEffect(() => driver.applyTorch(), [driver, isTorchOn]);

  useEffect(
    () => driver.applyProSettings(),
    [driver, proSettings?.ev, proSettings?.iso, proSettings?.wbKelvin],
  );

  const { setZoom } = driver;
  useAnimatedReaction(
    () => zoom.get(),
    (zoomFactor) => scheduleOnRN(setZoom, zoomFactor),
    [zoom, setZoom],
  );

  useImperativeHandle(
    ref,
    () => ({
      capturePhoto: async (options) => driver.getRunningCamera().capturePhoto(options),
      captureFrame: async () => driver.getRunningCamera().captureFrame(),
      startRecording: async (fileUri) => driver.getRunningCamera().startRecording(fileUri),
      focus: async (point) => driver.focus(geometry.createMeteringPoint(point)),
      lockExposureAndFocus: async (point) => driver.lock(geometry.createMeteringPoint(point)),
      unlockExposureAndFocus: driver.unlock,
    }),
    [driver, geometry],
  );

  return (
    <NativePreviewView
      style={style}
      previewOutput={driver.preview}
      resizeMode="cover"
      // Android's default SurfaceView ignores clipping and screen transitions.
      implementationMode="compatible"
      hybridRef={geometry.hybridRef}
      onLayout={geometry.onLayout}
    />
  );
}
