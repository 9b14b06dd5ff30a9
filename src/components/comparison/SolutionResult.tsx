import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, Caption } from '@/components/common/AppText';
import { CardHeading } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Column, Row } from '@/components/common/Layout';
import { Touchable } from '@/components/common/Touchable';
import type { SolutionComparison } from '@/services/queries/comparison';
import { spacing } from '@/theme/metrics';
import { TONE_COLORS } from '@/theme/tones';
import { isChangeSignificant } from '@/utils/comparison/chance';
import { explainHeadline } from '@/utils/comparison/comparisonText';
import { getDirectionWord, type Headline } from '@/utils/comparison/headline';
import { formatNumber } from '@/utils/format/formatNumber';
import { abbreviateText, joinCaption } from '@/utils/format/formatText';

import { HeadlineText } from './HeadlineText';

interface SolutionResultProps {
  comparison: SolutionComparison;
  onPress: () => void;
}

function HeadlineFigure({ headline }: { headline: Headline }): ReactElement {
  const { changePercent, tone } = headline;
  if (!changePercent) {
    return (
      <Column style={styles.sentence}>
        <HeadlineText headline={headline} />
      </Column>
    );
  }
  return (
    <Row wrap gap="xs" align="baseline" justify="center">
      <Row gap="xxs" align="baseline">
        <AppText variant="figure" color={TONE_COLORS[tone].accent}>
          {formatNumber(Math.abs(changePercent))}
        </AppText>
        <AppText color="textSecondary">%</AppText>
      </Row>
      <AppText color="textSecondary" isCentered>
        {getDirectionWord(changePercent)} time lost
      </AppText>
    </Row>
  );
}

function describeChance(comparison: SolutionComparison): string | null {
  if (comparison.headline.kind !== 'measured') return null;
  return isChangeSignificant(comparison) ? 'unlikely to be chance' : 'could still be chance';
}

/** The headline of a solved problem's current fix, as a button that leads to Compare. */
export function SolutionResult({ comparison, onPress }: SolutionResultProps): ReactElement {
  const { headline, solution } = comparison;
  const caption = joinCaption(explainHeadline(headline, comparison), describeChance(comparison));
  return (
    <Touchable
      aria-label={`${headline.text}. ${caption}. Fix: ${solution.intervention}`}
      accessibilityHint="Shows the comparison"
      onPress={onPress}
      style={styles.button}
    >
      <CardHeading icon="git-compare-outline" label={abbreviateText(solution.intervention)} />
      <HeadlineFigure headline={headline} />
      <Row gap="xs" justify="center">
        <Caption isCentered>{caption}</Caption>
        <Icon name="chevron-forward" size="sm" />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { gap: spacing.xxs },
  sentence: { paddingVertical: spacing.sm },
});
