import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText, Caption } from '@/components/common/AppText';
import { Card, CardHeading } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { LabelValueRow } from '@/components/common/LabelValueRow';
import { Row } from '@/components/common/Layout';
import { TextButton } from '@/components/common/TextButton';
import { Touchable } from '@/components/common/Touchable';
import { useStartTapGuard } from '@/contexts/TapGuardProvider';
import { createStylesHook } from '@/hooks/common/createStylesHook';
import { useRootNavigation } from '@/hooks/common/useRootNavigation';
import type { SolutionHeadline } from '@/services/queries/comparison';
import { sizes, spacing } from '@/theme/metrics';
import { TONE_COLORS } from '@/theme/tones';

const INITIAL_SOLUTION_COUNT = 5;
/** The card is not virtualized, so each tap on "Show more" mounts only this many rows. */
const SOLUTION_PAGE_SIZE = 20;
const MAX_INTERVENTION_LINE_COUNT = 3;

function SolutionRow({ headline }: { headline: SolutionHeadline }): ReactElement {
  const { problemId, problemTitle, intervention, text, shortText, tone } = headline;
  const navigation = useRootNavigation();
  const styles = useStyles();
  return (
    <Touchable
      aria-label={`${problemTitle}: ${text}. Fix: ${intervention}`}
      onPress={() => navigation.navigate('ProblemDetail', { problemId })}
      style={styles.row}
    >
      <LabelValueRow label={<AppText>{problemTitle}</AppText>}>
        <Row>
          <AppText
            variant={tone === 'neutral' ? 'caption' : 'labelStrong'}
            color={TONE_COLORS[tone].accent}
          >
            {shortText}
          </AppText>
          <Icon name="chevron-forward" size="sm" />
        </Row>
      </LabelValueRow>
      <Caption numberOfLines={MAX_INTERVENTION_LINE_COUNT}>{intervention}</Caption>
    </Touchable>
  );
}

export function SolutionsCard({ headlines }: { headlines: SolutionHeadline[] }): ReactElement {
  const styles = useStyles();
  const [visibleCount, setVisibleCount] = useState(INITIAL_SOLUTION_COUNT);
  const startTapGuard = useStartTapGuard();

  function showNextPage(): void {
    startTapGuard();
    setVisibleCount(visibleCount + SOLUTION_PAGE_SIZE);
  }

  return (
    <Card role="region" aria-label="Your fixes" style={styles.card}>
      <CardHeading icon="checkmark-done-outline" label="Your fixes" />
      <View>
        {headlines.slice(0, visibleCount).map((headline) => (
          <SolutionRow key={headline.problemId} headline={headline} />
        ))}
        {visibleCount < headlines.length && (
          <View style={styles.footer}>
            <TextButton
              label="Show more"
              accessibilityLabel="Show more fixes"
              onPress={showNextPage}
            />
          </View>
        )}
      </View>
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => {
  const divider = { borderTopWidth: sizes.border, borderTopColor: colors.border };
  return {
    card: { gap: spacing.md, paddingBottom: spacing.xs },
    row: { ...divider, paddingVertical: spacing.md },
    footer: { ...divider, alignItems: 'center' },
  };
});
