import * as Sentry from '@sentry/react-native';

import { startCrashReports } from './sentry';

jest.mock('@sentry/react-native', () => ({ init: jest.fn() }));

function getSentryOptions(dsn) {
  startCrashReports(dsn);

  return Sentry.init.mock.lastCall[0];
}

test('are disabled without a DSN', () => {
  expect(getSentryOptions(undefined).enabled).toBe(false);
});

test('omit request data and serialised values', () => {
  const event = getSentryOptions().beforeSend({
    message: 'Request failed',
    request: { headers: { Authorization: 'Bearer secret' } },
    extra: { __serialized__: { password: 'secret', code: '123456' } },
  });

  expect(event).toEqual({ message: 'Request failed' });
});

test('omit console output', () => {
  expect(getSentryOptions().beforeBreadcrumb({ category: 'console' })).toBeNull();
});

test("omit the iOS SDK's own record of requests", () => {
  expect(getSentryOptions().enableNetworkBreadcrumbs).toBe(false);
});

test('omit query strings', () => {
  const breadcrumb = { category: 'xhr', data: { url: 'https://tiedown.example/geo/search?q=a' } };

  expect(getSentryOptions().beforeBreadcrumb(breadcrumb).data).toEqual({
    url: 'https://tiedown.example/geo/search',
  });
});
