import { useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ConfirmationProvider } from './components/ConfirmationProvider';
import { ToastProvider } from './components/ToastProvider';
import { ServicesContext, useServices } from './context/ServicesContext';
import { StoreProvider } from './context/StoreProvider';
import { WedgeScannerProvider } from './context/WedgeScannerContext';
import { selectThemePreference } from './features/preferences/preferencesSlice';
import { selectUser } from './features/session/sessionSlice';
import { useAppSelector } from './hooks/useAppSelector';
import { AppNavigator } from './navigation/AppNavigator';
import { TargetProvider } from './navigation/links/TargetProvider';
import type { Services } from './platform/services';
import { CrashScreen } from './screens/crash/CrashScreen';
import { LaunchFailureScreen } from './screens/crash/LaunchFailureScreen';
import { ThemeProvider } from './theme/ThemeProvider';

/** Mounts once the saved state is restored, so the first frame is the right screen and theme. */
function RestoredApp() {
  const services = useServices();
  const themePreference = useAppSelector(selectThemePreference);
  const isSignedIn = useAppSelector(selectUser) !== null;

  useEffect(() => {
    services.hideLaunchScreen();
  }, [services]);

  return (
    <ThemeProvider preference={themePreference}>
      <ErrorBoundary FallbackComponent={CrashScreen}>
        <ToastProvider isSignedIn={isSignedIn}>
          <ConfirmationProvider isSignedIn={isSignedIn}>
            <WedgeScannerProvider>
              <TargetProvider>
                <AppNavigator />
              </TargetProvider>
            </WedgeScannerProvider>
          </ConfirmationProvider>
        </ToastProvider>
      </ErrorBoundary>
    </ThemeProvider>
  );
}

export function App({ services }: { services: Services }) {
  return (
    <GestureHandlerRootView>
      <StatusBar barStyle="light-content" />
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <ErrorBoundary FallbackComponent={LaunchFailureScreen}>
              <StoreProvider services={services}>
                <RestoredApp />
              </StoreProvider>
            </ErrorBoundary>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
