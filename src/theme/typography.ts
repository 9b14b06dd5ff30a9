import type { TextStyle } from 'react-native';

export const fontFamilies = {
  light: 'NotoSans_300Light',
  regular: 'NotoSans_400Regular',
  semibold: 'NotoSans_600SemiBold',
};

function createTextStyle(fontFamily: string, fontSize: number, lineHeight?: number): TextStyle {
  return {
    fontFamily,
    fontSize,
    lineHeight,
    fontVariant: ['tabular-nums'],
    includeFontPadding: false,
  };
}

export const FIGURE_FONT_SIZE = 44;

// Variants in MAX_FONT_SCALES keep the font's own line height: Android scales an explicit one past the limit.
export const textStyles = {
  figure: createTextStyle(fontFamilies.light, FIGURE_FONT_SIZE),
  title: createTextStyle(fontFamilies.semibold, 24),
  heading: createTextStyle(fontFamilies.semibold, 20),
  statistic: createTextStyle(fontFamilies.regular, 20, 27),
  body: createTextStyle(fontFamilies.regular, 16, 22),
  bodyStrong: createTextStyle(fontFamilies.semibold, 16, 22),
  label: createTextStyle(fontFamilies.regular, 14, 20),
  labelStrong: createTextStyle(fontFamilies.semibold, 14, 20),
  caption: createTextStyle(fontFamilies.regular, 13, 18),
  captionStrong: createTextStyle(fontFamilies.semibold, 13, 18),
  micro: createTextStyle(fontFamilies.regular, 11),
  microStrong: createTextStyle(fontFamilies.semibold, 11),
};

export type TextVariant = keyof typeof textStyles;

/** Text that is already large, or that labels a chart or a tab, follows the phone's text size this far. */
export const MAX_FONT_SCALES = {
  figure: 1.3,
  title: 1.5,
  heading: 1.6,
  micro: 1.25,
  microStrong: 1.25,
};

export function getMaxFontScale(variant: TextVariant): number | undefined {
  const scales: Partial<Record<TextVariant, number>> = MAX_FONT_SCALES;
  return scales[variant];
}

/** The regular and strong variants for labels that have to fit side by side. */
export function getLabelVariants(isNarrow: boolean): [TextVariant, TextVariant] {
  return isNarrow ? ['caption', 'captionStrong'] : ['label', 'labelStrong'];
}
