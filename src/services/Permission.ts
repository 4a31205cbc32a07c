/** `blocked`: the system no longer prompts, so only its settings can grant access. */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied' | 'blocked';

export interface Permission {
  /** Never prompts. */
  getStatus(): Promise<PermissionStatus>;
  request(): Promise<PermissionStatus>;
}
