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

test('Sentry stays off without a DSN', () => {
  createCrashReporter(undefined);

  expect(Sentry.init).not.toHaveBeenCalled();
});

test('Sentry collects no personal data, launches or native breadcrumbs', () => {
  createCrashReporter(DSN);

  expect(getInitOptions()).toMatchObject({
    dsn: DSN,
    sendDefaultPii: false,
    enableAutoSessionTracking: false,
    enableAutoBreadcrumbTracking: false,
    enableNetworkBreadcrumbs: false,
  });
});

test.each(['console', 'xhr', 'touch'])('a %s breadcrumb is dropped', (category) => {
  createCrashReporter(DSN);

  expect(getInitOptions().beforeBreadcrumb({ category, message: '12 day streak' })).toBeNull();
});

test('a route name is kept as a breadcrumb', () => {
  createCrashReporter(DSN).recordRoute('Stats');

  const [breadcrumb] = Sentry.addBreadcrumb.mock.calls[0];
  expect(getInitOptions().beforeBreadcrumb(breadcrumb)).toEqual({
    category: 'route',
    message: 'Stats',
  });
});

test('an error is captured with no extra context', () => {
  const error = new Error('Render failed');

  createCrashReporter(DSN).reportError(error);

  expect(Sentry.captureException).toHaveBeenCalledWith(error);
});

test.each(['Timer', 'SessionComplete', 'Celebration'])(
  'the route %s leaves no breadcrumb',
  (routeName) => {
    createCrashReporter(DSN).recordRoute(routeName);

    expect(Sentry.addBreadcrumb).not.toHaveBeenCalled();
  },
);
