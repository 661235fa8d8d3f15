import type { Permission } from '../permission/types';

export interface LocalNotification {
  title: string;
  body: string;
  /** Passed to the `onTap` handler. Must survive JSON serialisation. */
  data: Record<string, unknown>;
}

export interface Notifications {
  permission: Permission;
  /** Shows `notification` at once, in the foreground too. Does nothing without permission. */
  show: (notification: LocalNotification) => Promise<void>;
  /** Also reports the tap that launched the app. Returns the function that unsubscribes. */
  onTap: (handler: (data: unknown) => void) => () => void;
}
