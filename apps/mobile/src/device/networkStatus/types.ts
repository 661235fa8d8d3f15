export interface NetworkStatus {
  /**
   * Calls `listener` when the connection appears to change, and returns an unsubscribe function.
   * The system's flags can be wrong in both directions, so only a request shows the actual state.
   */
  onChange: (listener: () => void) => () => void;
}
