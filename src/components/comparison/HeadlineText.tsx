import type { ReactElement } from 'react';

import { AppText } from '@/components/common/AppText';
import { TONE_COLORS } from '@/theme/tones';
import type { Headline } from '@/utils/comparison/headline';

const LAST_SPACE_PATTERN = / (?=\S+$)/;

/** The last space does not break, so that a second line never holds a single word. */
export function HeadlineText({ headline }: { headline: Headline }): ReactElement {
  const { text, tone } = headline;
  const color = tone === 'neutral' ? 'textPrimary' : TONE_COLORS[tone].accent;
  return (
    <AppText variant="heading" color={color} isCentered>
      {text.replace(LAST_SPACE_PATTERN, '\u00A0')}
    </AppText>
  );
}
