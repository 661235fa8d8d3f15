export interface Clock {
  now: () => Date;
  /** Calls `callback` once after `delayMs`. Returns a function that cancels the timer. */
  setTimer: (callback: () => void, delayMs: number) => () => void;
}
