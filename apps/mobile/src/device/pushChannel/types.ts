import type { DriverPosition, PushMessage } from '@tiedown/domain';

/** Each `on…` method returns an unsubscribe function. Handlers outlive a registration. */
export interface PushChannel {
  /**
   * Starts delivery to the user of `sessionToken`. Resolves to the push token once the server has
   * accepted the registration, or to null if the registration ends before that.
   */
  register: (sessionToken: string) => Promise<string | null>;
  unregister: () => void;
  onMessage: (handler: (message: PushMessage) => void) => () => void;
  /** Reports that the server's data or the session may have changed. */
  onInvalidate: (handler: () => void) => () => void;
  onPositions: (handler: (positions: DriverPosition[]) => void) => () => void;
}
