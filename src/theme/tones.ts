import type { ColorName } from './colors';

export type Tone = 'positive' | 'negative' | 'neutral';

/** A tinted fill and the accent that is legible on it. */
export const TONE_COLORS: Record<Tone, { fill: ColorName; accent: ColorName }> = {
  positive: { fill: 'primarySubtle', accent: 'primary' },
  negative: { fill: 'dangerSubtle', accent: 'danger' },
  neutral: { fill: 'surfaceMuted', accent: 'textSecondary' },
};
