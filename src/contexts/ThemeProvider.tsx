import { GluestackUIProvider } from '@gluestack-ui/themed';
import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { createContext, useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { Platform, useColorScheme } from 'react-native';

import { THEMES, type Theme } from '../theme/colors';
import { GLUESTACK_CONFIG } from '../theme/gluestackConfig';
import { usePreference } from './PreferencesProvider';
import { useServices } from './ServicesContext';
import { useRequiredContext } from './useRequiredContext';

const Context = createContext<Theme | null>(null);

export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const { applyNativeTheme } = useServices();
  const preference = usePreference('theme');
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = THEMES[preference === 'system' ? systemScheme : preference];
  const barStyle = theme.scheme === 'dark' ? 'light' : 'dark';

  useLayoutEffect(() => {
    applyNativeTheme(preference);
  }, [applyNativeTheme, preference]);

  useLayoutEffect(() => {
    void setBackgroundColorAsync(theme.colors.background);
  }, [theme]);

  return (
    <Context value={theme}>
      <StatusBar style={barStyle} />
      {Platform.OS === 'android' && <NavigationBar style={barStyle} />}
      <GluestackUIProvider config={GLUESTACK_CONFIG} colorMode={theme.scheme}>
        {children}
      </GluestackUIProvider>
    </Context>
  );
}

export function useTheme(): Theme {
  return useRequiredContext(Context, 'ThemeProvider');
}
