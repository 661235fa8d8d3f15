import type { appLifecycle } from './appLifecycle';
import type { PreviewPhone } from './createPhone';

export const PHONE_PATH = '/phone';

declare global {
  interface Window {
    /** Set by browser tests, which share one bundle but each run their own server. */
    testApiUrl?: string;
    /** Set once the app at `PHONE_PATH` has started. */
    phone?: PreviewPhone;
    appLifecycle?: typeof appLifecycle;
  }
}
