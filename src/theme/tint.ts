import type { ColorScheme } from '@/types/preferences';

/** Low enough for secondary text to keep a contrast of 4.5:1 on every color of the palette. */
const TINT_OPACITIES: Record<ColorScheme, number> = { light: 0.18, dark: 0.2 };

/** Returns the `#RRGGBB` `categoryColor` as an `#RRGGBBAA` fill, to be drawn over `surface`. */
export function getCategoryTint(categoryColor: string, scheme: ColorScheme): string {
  return `${categoryColor}${Math.round(255 * TINT_OPACITIES[scheme]).toString(16)}`;
}
