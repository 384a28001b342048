import {hide as hideSplashScreen} from 'expo-splash-screen';
import {useEffect, type ReactElement} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {StatusBar, StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {AppProviders} from './contexts/AppProviders';
import {ReloadContext} from './contexts/ReloadContext';
import {ServicesContext} from './contexts/ServicesContext';
import {ToastProvider} from './contexts/ToastContext';
import {useStartup} from './contexts/useStartup';
import {AppNavigator} from './screens/AppNavigator';
import {
  RenderFailureScreen,
  StartupFailureScreen,
} from './screens/system/FailureScreens';
import {LaunchScreen} from './screens/system/LaunchScreen';
import type {AppServices} from './services/types';

export function App({services}: {services: AppServices}): ReactElement {
  const [startup, reloadApp] = useStartup(services);

  useEffect(() => {
    if (startup.status !== 'loading') {
      hideSplashScreen();
    }
  }, [startup.status]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar barStyle="dark-content" />
        {/* Above the startup states, so that a toast outlasts a reload. */}
        <ToastProvider>
          {startup.status === 'loading' && <LaunchScreen />}
          {startup.status === 'failed' && (
            <StartupFailureScreen onRetry={reloadApp} />
          )}
          {startup.status === 'loaded' && (
            <ErrorBoundary
              FallbackComponent={RenderFailureScreen}
              onReset={reloadApp}>
              <ServicesContext value={services}>
                <ReloadContext value={reloadApp}>
                  <AppProviders storedData={startup.storedData}>
                    <AppNavigator />
                  </AppProviders>
                </ReloadContext>
              </ServicesContext>
            </ErrorBoundary>
          )}
        </ToastProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: {flex: 1},
});
