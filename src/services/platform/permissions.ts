export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

export interface Permission {
  /** Never shows a prompt. */
  getPermission(): Promise<PermissionStatus>;
  /** Shows the system prompt if the system still allows one. */
  requestPermission(): Promise<PermissionStatus>;
}
