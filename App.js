import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary, ThemeProvider } from './src/components';
import { AuthenticationProvider } from './src/context/AuthenticationContext';
import { ServicesContext } from './src/context/ServicesContext';
import { ToastProvider } from './src/context/ToastContext';
import { useDeviceStateTracking } from './src/hooks/useDeviceStateTracking';
import { RootNavigator } from './src/navigation/RootNavigator';

SplashScreen.preventAutoHideAsync();

export function App({ services }) {
  useDeviceStateTracking(services.network);

  function handleRenderError(error) {
    services.crashReporter.recordError(error);
    SplashScreen.hide();
  }

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <ThemeProvider>
              <ErrorBoundary onError={handleRenderError}>
                <ToastProvider>
                  <AuthenticationProvider>
                    <LoadedApp />
                  </AuthenticationProvider>
                </ToastProvider>
              </ErrorBoundary>
            </ThemeProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

/** Mounts once the fonts and the stored account are loaded. */
function LoadedApp() {
  useEffect(() => {
    SplashScreen.hide();
  }, []);

  return <RootNavigator />;
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
