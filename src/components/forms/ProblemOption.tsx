import { type ReactElement, type ReactNode } from 'react';

import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { ColorDot } from '@/components/common/ColorDot';
import { ListRow } from '@/components/common/ListRow';
import { useClock } from '@/contexts/ClockProvider';
import type { ProblemSummary } from '@/types/aggregates';
import { formatRelativeDate } from '@/utils/format/formatDate';
import { formatTotals, joinCaption } from '@/utils/format/formatNumber';
import { splitIntoWords } from '@/utils/matching/tokenize';

interface ProblemOptionProps {
  problem: ProblemSummary;
  /** The title's words to emphasize, separated by spaces. A string keeps the row memoizable. */
  matchedWords?: string;
  onSelect: (problem: ProblemSummary) => void;
}

function emphasizeWords(title: string, matchedWords: string[]): ReactNode[] {
  return title.split(/(\s+)/).map((chunk, index) => {
    if (!splitIntoWords(chunk).some((word) => matchedWords.includes(word))) return chunk;
    return (
      <AppText key={index} variant="bodyStrong">
        {chunk}
      </AppText>
    );
  });
}

export function ProblemOption(props: ProblemOptionProps): ReactElement {
  const { problem, matchedWords, onSelect } = props;
  const { now } = useClock();
  const { title, lastOccurredAt } = problem;
  return (
    <ListRow
      leading={<ColorDot color={problem.categoryColor} />}
      title={matchedWords ? emphasizeWords(title, matchedWords.split(' ')) : title}
      caption={joinCaption(
        formatTotals(problem),
        lastOccurredAt && `last ${formatRelativeDate(lastOccurredAt, now)}`,
      )}
      value={problem.status === 'solved' && <Badge label="Solved" />}
      onPress={() => onSelect(problem)}
    />
  );
}
