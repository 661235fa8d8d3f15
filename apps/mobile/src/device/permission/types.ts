/** `undetermined`: `request()` can still show the system prompt. `denied`: only Settings can grant. */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

export interface Permission {
  getStatus: () => Promise<PermissionStatus>;
  /** Shows the system prompt if the status is `undetermined`, and resolves to the user's answer. */
  request: () => Promise<'granted' | 'denied'>;
}
