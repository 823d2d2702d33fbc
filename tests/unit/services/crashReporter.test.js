import * as Sentry from '@sentry/react-native';

import { createCrashReporter } from '../../../src/services/crashReporter';

jest.mock('@sentry/react-native', () => ({
  init: jest.fn(),
  addBreadcrumb: jest.fn(),
  captureException: jest.fn(),
}));

const DSN = 'https://key@sentry.example/1';

function getInitOptions() {
  return Sentry.init.mock.calls[0][0];
}

test('Sentry is not initialized when dsn is undefined', () => {
  createCrashReporter(undefined);

  expect(Sentry.init).not.toHaveBeenCalled();
});

test('Sentry is initialized without PII, session tracking and native breadcrumbs', () => {
  createCrashReporter(DSN);

  expect(getInitOptions()).toMatchObject({
    dsn: DSN,
    sendDefaultPii: false,
    enableAutoSessionTracking: false,
    enableAutoBreadcrumbTracking: false,
    enableNetworkBreadcrumbs: false,
  });
});

test.each(['console', 'xhr', 'touch'])('beforeBreadcrumb drops the category %s', (category) => {
  createCrashReporter(DSN);

  expect(getInitOptions().beforeBreadcrumb({ category, message: '12 day streak' })).toBeNull();
});

test('beforeBreadcrumb keeps the breadcrumb of recordRoute', () => {
  createCrashReporter(DSN).recordRoute('Stats');

  const [breadcrumb] = Sentry.addBreadcrumb.mock.calls[0];
  expect(getInitOptions().beforeBreadcrumb(breadcrumb)).toEqual({
    category: 'route',
    message: 'Stats',
  });
});

test('reportError passes only the error to captureException', () => {
  const error = new Error('Render failed');

  createCrashReporter(DSN).reportError(error);

  expect(Sentry.captureException).toHaveBeenCalledWith(error);
});

test.each(['Timer', 'SessionComplete', 'Guest', 'GuestComplete', 'Celebration'])(
  'recordRoute adds no breadcrumb for %s',
  (routeName) => {
    createCrashReporter(DSN).recordRoute(routeName);

    expect(Sentry.addBreadcrumb).not.toHaveBeenCalled();
  },
);
