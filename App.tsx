import * as SplashScreen from 'expo-splash-screen';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from '@/components/states/ErrorBoundary';
import { ClockProvider } from '@/contexts/ClockProvider';
import { DataProvider } from '@/contexts/DataProvider';
import { LayoutModeProvider } from '@/contexts/LayoutModeProvider';
import { PreferencesProvider } from '@/contexts/PreferencesProvider';
import { ServicesContext } from '@/contexts/ServicesContext';
import { TapGuardProvider } from '@/contexts/TapGuardProvider';
import { ThemeProvider } from '@/contexts/ThemeProvider';
import { ToastProvider } from '@/contexts/ToastProvider';
import { useStartup } from '@/hooks/common/useStartup';
import { RootNavigator } from '@/navigation/RootNavigator';
import { DatabaseErrorScreen } from '@/screens/DatabaseErrorScreen';
import type { AppServices } from '@/types/services';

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
                    <TapGuardProvider>
                      <ErrorBoundary>{content}</ErrorBoundary>
                    </TapGuardProvider>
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
