import { Dimensions } from 'react-native';

import { getMaxFontScale, textStyles, type TextVariant } from '../../src/theme/typography';

// Stands in for the phone's text size setting, which a browser lacks: `?fontScale=2`.
const fontScale = Number(new URLSearchParams(window.location.search).get('fontScale') ?? 1);

function applyWindowFontScale(): void {
  Dimensions.get('window').fontScale = fontScale;
}

applyWindowFontScale();
Dimensions.addEventListener('change', applyWindowFontScale);

for (const [variant, style] of Object.entries(textStyles)) {
  const scale = Math.min(fontScale, getMaxFontScale(variant as TextVariant) ?? fontScale);
  style.fontSize &&= scale * style.fontSize;
  style.lineHeight &&= scale * style.lineHeight;
}
