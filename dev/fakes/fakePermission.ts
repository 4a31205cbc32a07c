import type { Permission, PermissionStatus } from '@/services/Permission';

/** Outcomes other than `prompt`, `denied` and `blocked` mean that access was granted before. */
export function createFakePermission(getOutcome: () => string): Permission {
  let wasRequested = false;

  async function getStatus(): Promise<PermissionStatus> {
    switch (getOutcome()) {
      case 'blocked':
        return 'blocked';
      case 'denied':
        return wasRequested ? 'denied' : 'undetermined';
      case 'prompt':
        return wasRequested ? 'granted' : 'undetermined';
      default:
        return 'granted';
    }
  }

  return {
    getStatus,
    request() {
      wasRequested = true;
      return getStatus();
    },
  };
}
