import * as Sentry from '@sentry/react-native';

const ROUTE_CATEGORY = 'route';

// A breadcrumb has a timestamp, so these routes would reveal when and how long a person brushed.
const PRIVATE_ROUTE_NAMES = ['Timer', 'SessionComplete', 'Guest', 'GuestComplete', 'Celebration'];

/** Reports errors to Sentry, with route names as the only breadcrumbs. It is off without `dsn`. */
export function createCrashReporter(dsn) {
  if (dsn) {
    Sentry.init({
      dsn,
      sendDefaultPii: false,
      // Release health would send the time of every launch, which reveals when a person brushes.
      enableAutoSessionTracking: false,
      // Console, request and touch breadcrumbs can contain on-screen text. The first two options
      // go to the native SDK, whose breadcrumbs bypass beforeBreadcrumb.
      enableAutoBreadcrumbTracking: false,
      enableNetworkBreadcrumbs: false,
      beforeBreadcrumb: (breadcrumb) =>
        breadcrumb.category === ROUTE_CATEGORY ? breadcrumb : null,
      maxBreadcrumbs: 5,
    });
  }

  return {
    reportError: (error) => Sentry.captureException(error),

    recordRoute(routeName) {
      if (PRIVATE_ROUTE_NAMES.includes(routeName)) return;
      Sentry.addBreadcrumb({ category: ROUTE_CATEGORY, message: routeName });
    },
  };
}
