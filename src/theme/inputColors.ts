import { Platform, type TextInputProps } from 'react-native';

import type { Colors } from './colors';

export function getInputColors(
  colors: Colors,
): Pick<TextInputProps, 'placeholderTextColor' | 'cursorColor' | 'selectionColor'> {
  return {
    placeholderTextColor: colors.textSecondary,
    cursorColor: colors.primary,
    // iOS takes the caret's color from this prop. On Android it would be an opaque highlight.
    selectionColor: Platform.OS === 'ios' ? colors.primary : undefined,
  };
}
