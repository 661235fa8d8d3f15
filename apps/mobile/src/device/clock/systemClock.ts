import type { Clock } from './types';

export const systemClock: Clock = {
  now: () => new Date(),

  setTimer(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);

    return () => clearTimeout(timer);
  },
};
