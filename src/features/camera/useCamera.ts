import { router } from 'expo-router';
import { createContext, use, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import {
  createCameraController,
  type CameraController,
} from '@/application/camera/cameraController';
import { getAppliedProSettings, type CameraControls } from '@/application/camera/cameraControls';
import { isIdleOrInterrupted, type CameraState } from '@/domain/camera/cameraState';
import type { ProSettings } from '@/domain/capture';
import { useAppContext } from '@/store/AppContextProvider';
import { useSettings } from '@/store/usePreferences';
import { useResolvedValue } from '@/store/useResolvedValue';

import { showCameraNotice } from './showCameraNotice';

export const CameraControllerContext = createContext<CameraController | null>(null);

export function useCameraController(): CameraController {
  const controller = use(CameraControllerContext);
  if (!controller) throw new Error('useCameraController was called outside CameraScreen.');
  return controller;
}

export function useCameraState<Selection>(select: (state: CameraState) => Selection): Selection {
  return useStore(useCameraController().state, select);
}

export function useCameraControls<Selection>(
  select: (controls: CameraControls) => Selection,
): Selection {
  return useStore(useCameraController().controls, select);
}

export function useAppliedProSettings(): ProSettings {
  return useCameraControls(useShallow(getAppliedProSettings));
}

/** Whether a countdown, burst, recording or Night capture runs, which hides the other controls. */
export function selectIsLongCapture({ phase, mode }: CameraState): boolean {
  return phase.type === 'capturing' ? mode === 'night' : !isIdleOrInterrupted(phase);
}

/** Creates the screen's controller, and synchronizes it with the settings. */
export function useNewCameraController(): CameraController {
  const context = useAppContext();
  const { camera, system } = context.services;
  const [controller] = useState(() =>
    createCameraController(context, {
      onNotice: (notice) => showCameraNotice(notice, system),
      onReview: (ids) => router.push(`/review?ids=${ids.join(',')}`),
    }),
  );
  const { motionDefault, videoResolution } = useSettings();
  const features = useResolvedValue(() => camera.getFeatures());
  const resolution = features?.supports4k ? videoResolution : '1080p';

  useEffect(() => void controller.checkPortraitAvailability(), [controller]);
  useEffect(
    () => controller.dispatch({ type: 'motionSelected', isOn: motionDefault }),
    [controller, motionDefault],
  );
  useEffect(
    () => controller.dispatch({ type: 'resolutionSelected', resolution }),
    [controller, resolution],
  );
  return controller;
}
