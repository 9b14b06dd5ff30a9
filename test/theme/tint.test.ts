import { CATEGORY_COLORS } from '@/constants/categoryColors';
import { PALETTES } from '@/theme/colors';
import { getCategoryTint } from '@/theme/tint';

function parseChannels(color) {
  return color.match(/\w\w/g).map((digits) => parseInt(digits, 16) / 255);
}

function blendOver(translucentColor, backgroundColor) {
  const channels = parseChannels(translucentColor);
  const opacity = channels[3];
  return parseChannels(backgroundColor).map(
    (background, index) => opacity * channels[index] + (1 - opacity) * background,
  );
}

/** WCAG 2 relative luminance. */
function getLuminance(channels) {
  const [red, green, blue] = channels.map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...colors) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.values(PALETTES))('in $scheme', ({ scheme, colors }) => {
  it.each(CATEGORY_COLORS)('secondary text reaches 4.5:1 on a $name tile', ({ value }) => {
    const fill = blendOver(getCategoryTint(value, scheme), colors.surface);
    expect(getContrast(parseChannels(colors.textSecondary), fill)).toBeGreaterThanOrEqual(4.5);
  });
});
