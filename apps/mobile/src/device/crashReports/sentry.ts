import * as Sentry from '@sentry/react-native';

import { scrubBreadcrumb, scrubEvent } from './scrubbing';

/** Without a `dsn`, Sentry stays disabled. */
export function startCrashReports(dsn: string | undefined): void {
  Sentry.init({
    dsn,
    enabled: Boolean(dsn),
    sendDefaultPii: false,
    beforeBreadcrumb: scrubBreadcrumb,
    beforeSend: scrubEvent,
  });
}

export function reportError(error: unknown): void {
  Sentry.captureException(error);
}
