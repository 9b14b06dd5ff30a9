import type { ReactElement } from 'react';

import { CardList } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { Section } from '@/components/common/Section';
import { useClock } from '@/contexts/ClockProvider';
import { useRootNavigation } from '@/hooks/common/useRootNavigation';
import type { Solution } from '@/types/model';
import { describeSolutionDates } from '@/utils/format/describeSolution';
import { joinCaption } from '@/utils/format/formatText';

interface SolutionHistoryProps {
  /** Latest first. */
  solutions: Solution[];
  currentSolutionId: string | undefined;
}

function SolutionRow(props: { solution: Solution; isCurrent: boolean }): ReactElement {
  const { solution, isCurrent } = props;
  const { id, problemId, intervention, note, reopenedAt } = solution;
  const navigation = useRootNavigation();
  const { now } = useClock();
  const caption = joinCaption(
    describeSolutionDates(solution, now),
    isCurrent && 'current fix',
    note.replace(/\s+/g, ' '),
  );
  return (
    <ListRow
      aria-label={`Edit fix: ${intervention}, ${caption}`}
      leading={
        reopenedAt ? (
          <IconTile icon="arrow-undo" tone="neutral" isRound />
        ) : (
          <IconTile icon="checkmark" isRound />
        )
      }
      title={intervention}
      isTitleClamped
      caption={caption}
      hasChevron
      onPress={() => navigation.navigate('Solve', { problemId, solutionId: id })}
    />
  );
}

export function SolutionHistory(props: SolutionHistoryProps): ReactElement {
  const { solutions, currentSolutionId } = props;
  return (
    <Section title="Fixes">
      <CardList>
        {solutions.map((solution) => (
          <SolutionRow
            key={solution.id}
            solution={solution}
            isCurrent={solution.id === currentSolutionId}
          />
        ))}
      </CardList>
    </Section>
  );
}
