import type { TextStyle } from 'react-native';

import { mapValues } from '@/utils/common/mapValues';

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
export const MICRO_LINE_HEIGHT = 16;
/** In ems. Slightly above Noto Sans's average for words and digits. */
const CHARACTER_WIDTH = 0.62;

// Variants in MAX_FONT_SCALES keep the font's own line height: Android scales an explicit one past the limit.
const TEXT_STYLES = {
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
  micro: createTextStyle(fontFamilies.regular, 11, MICRO_LINE_HEIGHT),
  microStrong: createTextStyle(fontFamilies.semibold, 11, MICRO_LINE_HEIGHT),
  dockTitle: createTextStyle(fontFamilies.semibold, 14),
  dockDetail: createTextStyle(fontFamilies.regular, 13),
  dockAction: createTextStyle(fontFamilies.semibold, 16),
  tab: createTextStyle(fontFamilies.regular, 11),
  tabStrong: createTextStyle(fontFamilies.semibold, 11),
};

export type TextVariant = keyof typeof TEXT_STYLES;
export type TextStyles = Record<TextVariant, TextStyle>;

export const MAX_DOCK_FONT_SCALE = 1.4;

/** Text that is already large, or that lies in a bar, follows the phone's text size this far. */
export const MAX_FONT_SCALES = {
  figure: 1.3,
  title: 1.5,
  heading: 1.6,
  dockTitle: MAX_DOCK_FONT_SCALE,
  dockDetail: MAX_DOCK_FONT_SCALE,
  dockAction: MAX_DOCK_FONT_SCALE,
  tab: 1,
  tabStrong: 1,
};

export function getMaxFontScale(variant: TextVariant): number | undefined {
  const scales: Partial<Record<TextVariant, number>> = MAX_FONT_SCALES;
  return scales[variant];
}

/** Multiplies every size by `textScale`, within the limit of its variant. */
export function createTextStyles(textScale: number): TextStyles {
  return mapValues(TEXT_STYLES, (style, variant) => {
    const scale = Math.min(textScale, getMaxFontScale(variant) ?? textScale);
    const { fontSize, lineHeight } = style;
    return {
      ...style,
      fontSize: fontSize && scale * fontSize,
      lineHeight: lineHeight && scale * lineHeight,
    };
  });
}

/** The approximate width of `characterCount` characters, for layout that cannot wait for a measurement. */
export function estimateTextWidth(
  characterCount: number,
  variant: TextVariant,
  fontScale: number,
): number {
  return characterCount * CHARACTER_WIDTH * (TEXT_STYLES[variant].fontSize ?? 0) * fontScale;
}

/** The regular and strong variants for labels that have to fit side by side. */
export function getLabelVariants(isNarrow: boolean): [TextVariant, TextVariant] {
  return isNarrow ? ['caption', 'captionStrong'] : ['label', 'labelStrong'];
}
