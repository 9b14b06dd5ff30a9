import { StyleSheet } from 'react-native';

import { useTheme } from '../contexts/ThemeProvider';
import type { Theme } from '../theme/colors';
import type { ColorScheme } from '../types/preferences';

/** Returns a hook for a theme-dependent style sheet, which is built once per color scheme. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles & StyleSheet.NamedStyles<Styles>,
): () => Styles {
  const stylesByScheme: Partial<Record<ColorScheme, Styles>> = {};

  function getStyles(theme: Theme): Styles {
    return (stylesByScheme[theme.scheme] ??= StyleSheet.create(buildStyles(theme)));
  }

  return function useStyles() {
    return getStyles(useTheme());
  };
}
