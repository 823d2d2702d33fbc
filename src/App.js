import { useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { LocaleProvider } from './context/LocaleContext';
import { RuntimeContext } from './context/RuntimeContext';
import { ThemeProvider } from './context/ThemeContext';
import { AppNavigator } from './navigation/AppNavigator';
import { startRuntime } from './runtime';
import { CrashScreen } from './screens/recovery/CrashScreen';

/** @param {{ services: import('./services/createServices').Services }} props */
export function App({ services }) {
  const [runtime, setRuntime] = useState(null);

  useEffect(() => {
    const startup = startRuntime(services);
    startup.then((result) => setRuntime(result.runtime));
    return () => {
      startup.then((result) => result.stopRuntime());
    };
  }, [services]);

  function handleRenderError(error) {
    services.crashReporter.reportError(error);
    // An error in the first render occurs before AppNavigator hides the splash screen.
    services.device.hideSplashScreen();
  }

  if (!runtime) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <RuntimeContext value={runtime}>
          <LocaleProvider i18n={runtime.i18n}>
            <ThemeProvider>
              <ErrorBoundary FallbackComponent={CrashScreen} onError={handleRenderError}>
                <AppNavigator />
              </ErrorBoundary>
            </ThemeProvider>
          </LocaleProvider>
        </RuntimeContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
