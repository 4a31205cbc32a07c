import type { PermissionResponse } from 'expo';

import type { Permission, PermissionStatus } from '@/services/Permission';

function toPermissionStatus({
  status,
  granted,
  canAskAgain,
}: PermissionResponse): PermissionStatus {
  if (granted) return 'granted';
  if (status === 'undetermined') return 'undetermined';
  return canAskAgain ? 'denied' : 'blocked';
}

export function createExpoPermission(
  getPermission: () => Promise<PermissionResponse>,
  requestPermission: () => Promise<PermissionResponse>,
): Permission {
  return {
    getStatus: async () => toPermissionStatus(await getPermission()),
    request: async () => toPermissionStatus(await requestPermission()),
  };
}
