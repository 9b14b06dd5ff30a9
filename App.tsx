import * as SplashScreen from 'expo-splash-screen';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from './src/components/common/ErrorBoundary';
import { ClockProvider } from './src/contexts/ClockProvider';
import { DataProvider } from './src/contexts/DataProvider';
import { LayoutModeProvider } from './src/contexts/LayoutModeProvider';
import { PreferencesProvider } from './src/contexts/PreferencesProvider';
import { ServicesContext } from './src/contexts/ServicesContext';
import { ThemeProvider } from './src/contexts/ThemeProvider';
import { ToastProvider } from './src/contexts/ToastProvider';
import { useStartup } from './src/hooks/useStartup';
import { RootNavigator } from './src/navigation/RootNavigator';
import { DatabaseErrorScreen } from './src/screens/DatabaseErrorScreen';
import type { AppServices } from './src/types/services';

// The splash screen stays until the first layout, which already has the fonts and the chosen theme.
void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: AppServices }): ReactElement | null {
  const { state, retryStartup } = useStartup(services);
  if (!state) return null;
  const { preferences, database } = state;

  const content =
    database.status === 'fulfilled' ? (
      <DataProvider repository={database.value}>
        <ClockProvider>
          <RootNavigator />
        </ClockProvider>
      </DataProvider>
    ) : (
      <DatabaseErrorScreen error={database.reason} onRetry={retryStartup} />
    );

  return (
    <GestureHandlerRootView onLayout={() => SplashScreen.hide()}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <ToastProvider>
              <PreferencesProvider initialPreferences={preferences}>
                <ThemeProvider>
                  <LayoutModeProvider>
                    <ErrorBoundary>{content}</ErrorBoundary>
                  </LayoutModeProvider>
                </ThemeProvider>
              </PreferencesProvider>
            </ToastProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
