import * as Sentry from '@sentry/react-native';

import { scrubBreadcrumb, scrubEvent } from './scrubbing';

/**
 * Passed on to the iOS SDK, whose own request breadcrumbs hold query strings and bypass
 * `beforeBreadcrumb`. The React Native SDK's types omit the option.
 */
const IOS_SDK_OPTIONS = { enableNetworkBreadcrumbs: false };

/** Without a `dsn`, Sentry stays disabled. */
export function startCrashReports(dsn: string | undefined): void {
  Sentry.init({
    ...IOS_SDK_OPTIONS,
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
