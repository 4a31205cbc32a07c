import { useEffect, useImperativeHandle, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { callback } from 'react-native-nitro-modules';
import { useAnimatedReaction } from 'react-native-reanimated';
import { NativePreviewView, type PreviewView } from 'react-native-vision-camera';
import { scheduleOnRN } from 'react-native-worklets';

import type { Point, Size } from '@/domain/geometry';
import type { ViewfinderProps } from '@/services/Camera';

import { createCameraDriver } from './cameraDriver';
import { getOutputsKey } from './outputs';

export function Viewfinder(props: ViewfinderProps) {
  const { ref, style, configuration, position, isActive, isTorchOn, zoom, proSettings } = props;
  const [driver] = useState(() => createCameraDriver(props));
  const previewView = useRef<PreviewView>(null);
  const viewSize = useRef<Size>({ width: 0, height: 0 });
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

  useImperativeHandle(ref, () => {
    function createMeteringPoint({ x, y }: Point) {
      if (!previewView.current) throw new Error('The preview view is not mounted.');
      const { width, height } = viewSize.current;
      return previewView.current.createMeteringPoint(x * width, y * height);
    }

    return {
      capturePhoto: async (options) => driver.getRunningCamera().capturePhoto(options),
      captureFrame: async () => driver.getRunningCamera().captureFrame(),
      startRecording: async (fileUri) => driver.getRunningCamera().startRecording(fileUri),
      focus: async (point) => driver.focus(createMeteringPoint(point)),
      lockExposureAndFocus: async (point) => driver.lock(createMeteringPoint(point)),
      unlockExposureAndFocus: driver.unlock,
    };
  }, [driver]);

  const hybridRef = useMemo(
    () =>
      callback((view: PreviewView) => {
        previewView.current = view;
      }),
    [],
  );

  return (
    <NativePreviewView
      style={style}
      previewOutput={driver.preview}
      resizeMode="cover"
      // Android's default SurfaceView ignores clipping and screen transitions.
      implementationMode="compatible"
      hybridRef={hybridRef}
      onLayout={({ nativeEvent }) => {
        viewSize.current = nativeEvent.layout;
      }}
    />
  );
}
