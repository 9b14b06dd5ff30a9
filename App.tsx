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
import { ReopenDatabaseContext } from '@/contexts/ReopenDatabaseContext';
import { ServicesContext } from '@/contexts/ServicesContext';
import { TapGuardProvider } from '@/contexts/TapGuardProvider';
import { ThemeProvider } from '@/contexts/ThemeProvider';
import { ToastProvider } from '@/contexts/ToastProvider';
import { useStartup } from '@/hooks/common/useStartup';
import { RootNavigator } from '@/navigation/RootNavigator';
import { DatabaseErrorScreen } from '@/screens/DatabaseErrorScreen';
import { reportHandledError } from '@/services/reportHandledError';
import type { AppServices } from '@/types/services';

// The splash screen stays until the first layout, which already has the fonts and the chosen theme.
void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: AppServices }): ReactElement | null {
  const startup = useStartup(services);
  if (!startup) return null;
  const { preferences, databaseState, sessionKey, reopenDatabase } = startup;

  const content = (
    <ReopenDatabaseContext value={reopenDatabase}>
      <ErrorBoundary key={sessionKey} onError={(error) => reportHandledError('render', error)}>
        {databaseState.status === 'open' ? (
          <DataProvider repository={databaseState.repository}>
            <ClockProvider>
              <RootNavigator />
            </ClockProvider>
          </DataProvider>
        ) : (
          <DatabaseErrorScreen failure={databaseState} />
        )}
      </ErrorBoundary>
    </ReopenDatabaseContext>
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
                    <TapGuardProvider>{content}</TapGuardProvider>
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
