import { GluestackUIProvider } from '@gluestack-ui/themed';
import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { createContext, useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { Platform, useColorScheme } from 'react-native';

import { PALETTES, type Theme } from '@/theme/colors';
import { GLUESTACK_CONFIG } from '@/theme/gluestackConfig';
import { createTextStyles } from '@/theme/typography';

import { usePreferences } from './PreferencesProvider';
import { useServices } from './ServicesContext';
import { useRequiredContext } from './useRequiredContext';

const Context = createContext<Theme | null>(null);

export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const { applyNativeTheme, textScale } = useServices();
  const { theme: preference } = usePreferences();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const palette = PALETTES[preference === 'system' ? systemScheme : preference];
  const theme = { ...palette, textStyles: createTextStyles(textScale) };
  const barStyle = theme.scheme === 'dark' ? 'light' : 'dark';

  useLayoutEffect(() => {
    applyNativeTheme(preference);
  }, [applyNativeTheme, preference]);

  useLayoutEffect(() => {
    void setBackgroundColorAsync(palette.colors.background);
  }, [palette]);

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
