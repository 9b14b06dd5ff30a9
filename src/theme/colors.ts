import type { ColorScheme } from '@/types/preferences';

import type { TextStyles } from './typography';

const LIGHT_COLORS = {
  background: '#F5F5F2',
  surface: '#FFFFFF',
  surfaceMuted: '#ECEEE9',
  /** The selected segment, on `surfaceMuted`. */
  surfaceRaised: '#FFFFFF',
  sheet: '#F5F5F2',
  border: '#E1E4DE',
  textPrimary: '#252927',
  textSecondary: '#5F6661',
  primary: '#3F6B53',
  primarySubtle: '#E3EDE5',
  onPrimary: '#FFFFFF',
  danger: '#AE3F2C',
  dangerSubtle: '#F9ECE8',
  /** Chart bars and switch tracks that carry no accent. */
  neutral: '#8C938E',
  /** The earlier days beside today's bar on Home. */
  mutedBar: '#CFD4CC',
  switchThumb: '#FFFFFF',
  onCategory: '#FFFFFF',
  backdrop: 'rgba(10, 12, 11, 0.5)',
  toast: '#252927',
  onToast: '#F2F3F0',
  onToastSecondary: '#C9CFCA',
  toastAction: '#9FC8AD',
  toastDanger: '#F0907E',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

const DARK_COLORS: Colors = {
  ...LIGHT_COLORS,
  background: '#121413',
  surface: '#1D201E',
  surfaceMuted: '#2A2E2B',
  surfaceRaised: '#414743',
  sheet: '#171A18',
  border: '#323733',
  textPrimary: '#F2F3F0',
  textSecondary: '#ADB5AF',
  primary: '#9FC8AD',
  primarySubtle: '#26382D',
  onPrimary: '#12201A',
  danger: '#F0907E',
  dangerSubtle: '#3A2723',
  neutral: '#6E756F',
  mutedBar: '#454B46',
  backdrop: 'rgba(0, 0, 0, 0.65)',
  toast: '#383D39',
};

interface Palette {
  scheme: ColorScheme;
  colors: Colors;
  /** Values for the `boxShadow` style. */
  shadows: { card?: string; thumb?: string; floating: string };
}

export interface Theme extends Palette {
  textStyles: TextStyles;
}

export const PALETTES: Record<ColorScheme, Palette> = {
  light: {
    scheme: 'light',
    colors: LIGHT_COLORS,
    shadows: {
      card: '0 4px 8px rgba(37, 41, 39, 0.045)',
      thumb: '0 1px 3px rgba(37, 41, 39, 0.14)',
      floating: '0 4px 12px rgba(37, 41, 39, 0.22)',
    },
  },
  dark: {
    scheme: 'dark',
    colors: DARK_COLORS,
    shadows: { floating: '0 4px 12px rgba(0, 0, 0, 0.45)' },
  },
};
