import { useLayoutEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import Toast from './components/common/Toast';
import ThemeProvider from './components/layout/ThemeProvider';
import { PlatformContext } from './hooks/usePlatform';
import i18n from './i18n';
import AppNavigation from './navigation/AppNavigation';
import { startLinkListener } from './navigation/deepLinks';
import RecoveryScreen from './screens/Account/RecoveryScreen';
import { startAppActivityMonitor } from './services/appActivity';
import { startAuth } from './services/auth';
import { startConnectivityMonitor } from './services/connectivity';
import { startCrashReporting } from './services/crashReporting';
import { discardCachedReplies } from './services/localData';
import { createStore } from './store/createStore';

/** `platform` holds the configuration and the device capabilities; each entry point builds its own. */
export default function App({ platform }) {
  const [store] = useState(() => createStore(platform));

  useLayoutEffect(() => {
    startCrashReporting(platform);
    i18n.changeLanguage(platform.getDeviceLanguage());
    const stopFunctions = [
      store.dispatch(startAppActivityMonitor()),
      store.dispatch(startConnectivityMonitor()),
      store.dispatch(startAuth()),
      store.dispatch(startLinkListener()),
    ];
    return () => stopFunctions.forEach(stop => stop());
  }, [platform, store]);

  return (
    <PlatformContext value={platform}>
      <StoreProvider store={store}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <ThemeProvider>
              <ErrorBoundary
                fallbackRender={renderRecoveryScreen}
                onError={error =>
                  platform.crashReporter.captureException(error)
                }
                onReset={() => store.dispatch(discardCachedReplies())}
              >
                <AppNavigation />
                <Toast />
              </ErrorBoundary>
            </ThemeProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </StoreProvider>
    </PlatformContext>
  );
}

const renderRecoveryScreen = ({ resetErrorBoundary }) => (
  <RecoveryScreen onRetry={resetErrorBoundary} />
);
