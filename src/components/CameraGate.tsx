import { useEffect, useState, type ReactNode } from 'react';

import type { PermissionStatus } from '@/services/Permission';
import { useServices } from '@/services/ServicesProvider';
import { useIsScreenVisible } from '@/store/useIsForeground';

import { EmptyState } from './EmptyState';

/** Renders `children` once camera access is granted, and the request or denied state until then. */
export function CameraGate({ children }: { children: ReactNode }) {
  const { camera, system } = useServices();
  const isVisible = useIsScreenVisible();
  const [status, setStatus] = useState<PermissionStatus>();

  useEffect(() => {
    if (isVisible) camera.permission.getStatus().then(setStatus, () => setStatus('denied'));
  }, [camera, isVisible]);

  if (status === undefined) return null;
  if (status === 'granted') return children;
  if (status === 'undetermined') {
    const requestAccess = () =>
      camera.permission.request().then(setStatus, () => setStatus('denied'));
    return (
      <EmptyState
        icon="camera-outline"
        title="Jotlens needs the camera"
        message="Photos and scans are processed on this phone. Nothing is uploaded."
        action={{ label: 'Continue', onPress: requestAccess }}
      />
    );
  }
  return (
    <EmptyState
      icon="videocam-off-outline"
      title="Camera access is off"
      message="Allow it in your phone’s settings to take photos and scan."
      action={{ label: 'Open settings', icon: 'settings-outline', onPress: system.openSettings }}
    />
  );
}

export function CameraErrorState({ onRetry }: { onRetry: () => void }) {
  return (
    <EmptyState
      icon="warning-outline"
      tone="amber"
      title="The camera stopped"
      message="Another app may be using it. Your captures are safe."
      action={{ label: 'Try again', icon: 'refresh', onPress: onRetry }}
    />
  );
}
