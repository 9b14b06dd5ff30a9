import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, Caption } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { ColorDot } from '@/components/common/ColorDot';
import { LabelValueRow } from '@/components/common/LabelValueRow';
import { Column, Row } from '@/components/common/Layout';
import { ProportionBar } from '@/components/common/ProportionBar';
import { Touchable } from '@/components/common/Touchable';
import { useLayoutMode } from '@/contexts/LayoutModeProvider';
import { useRootNavigation } from '@/hooks/common/useRootNavigation';
import { spacing } from '@/theme/metrics';
import { TONE_COLORS } from '@/theme/tones';
import type { ProblemSort } from '@/types/preferences';
import type { MatchedText } from '@/types/readers/searchReader';
import type { Headline } from '@/utils/comparison/headline';
import { formatCount, formatDuration, formatNumber } from '@/utils/format/formatNumber';
import { isolateText, joinCaption, quoteText } from '@/utils/format/formatText';
import type { ProblemListItem } from '@/utils/problems/problemSelection';

interface ProblemRowProps extends Omit<ProblemListItem, 'id'> {
  rank: number;
  sort: ProblemSort;
  /** The sorted metric relative to the first row's. */
  percent: number;
  /** The number of days that `problem.recentCount` covers. */
  recentDays: number;
}

function describeMatch({ kind, text }: MatchedText): string {
  return `${kind === 'alias' ? 'Also called' : 'Context'} ${quoteText(text)}`;
}

function describeHeadline({ kind, text }: Headline): string {
  return kind === 'measured' ? `${text} after the fix` : text;
}

export function ProblemRow(props: ProblemRowProps): ReactElement {
  const { problem, headline, matchedText, rank, sort, percent, recentDays } = props;
  const navigation = useRootNavigation();
  const { isStacked } = useLayoutMode();
  const isSolved = problem.status === 'solved';
  const figures: Record<ProblemSort, string> = {
    time: formatDuration(problem.minutes),
    count: formatCount(problem.count, 'event'),
    recent: `${formatNumber(problem.recentCount)} in ${recentDays} days`,
  };
  const sortedFigure = figures[sort];
  const otherFigures = Object.values(figures).filter((figure) => figure !== sortedFigure);
  const nameParts = [
    problem.title,
    isSolved && 'Solved',
    problem.categoryName,
    sortedFigure,
    ...otherFigures,
    headline && describeHeadline(headline),
    matchedText && describeMatch(matchedText),
  ];
  const title = (
    <>
      <AppText>{isStacked ? `${rank}. ${isolateText(problem.title)}` : problem.title}</AppText>
      {isSolved && <Badge label="Solved" />}
    </>
  );

  return (
    <Touchable
      aria-label={`${rank}. ${nameParts.filter(Boolean).join(', ')}`}
      onPress={() => navigation.navigate('ProblemDetail', { problemId: problem.id })}
      style={styles.row}
    >
      {!isStacked && <Caption style={styles.rank}>{rank}</Caption>}
      <Column fill gap="xs">
        <LabelValueRow label={title}>
          <AppText variant="bodyStrong">{sortedFigure}</AppText>
        </LabelValueRow>
        <ProportionBar percent={percent} color={problem.categoryColor} />
        <Row wrap justify="space-between">
          <Row>
            <ColorDot color={problem.categoryColor} />
            <Caption>{problem.categoryName}</Caption>
          </Row>
          <Caption>{joinCaption(...otherFigures)}</Caption>
        </Row>
        {headline && (
          <AppText variant="captionStrong" color={TONE_COLORS[headline.tone].accent}>
            {describeHeadline(headline)}
          </AppText>
        )}
        {matchedText && <Caption>{describeMatch(matchedText)}</Caption>}
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
  rank: { minWidth: spacing.lg, flexShrink: 0, paddingTop: spacing.xxs },
});
