import type { Breadcrumb, ErrorEvent } from '@sentry/react-native';

/** Drops console output, which can quote anything, and the query string of a request's URL. */
export function scrubBreadcrumb(breadcrumb: Breadcrumb): Breadcrumb | null {
  if (breadcrumb.category === 'console') return null;

  const url: unknown = breadcrumb.data?.url;
  if (typeof url !== 'string') return breadcrumb;

  return { ...breadcrumb, data: { ...breadcrumb.data, url: url.split('?')[0] } };
}

/**
 * Drops the two fields that can hold a token, a password or a one-time code: `request` has headers
 * and a body, and `extra` has the serialised form of a thrown value that is not an Error.
 */
export function scrubEvent({ request, extra, ...event }: ErrorEvent): ErrorEvent {
  return event;
}
