import type { ReactElement } from 'react';

import { CardList } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { Section } from '@/components/common/Section';
import { useClock } from '@/contexts/ClockProvider';
import { useRootNavigation } from '@/hooks/common/useRootNavigation';
import type { Solution } from '@/types/model';
import { formatDate } from '@/utils/format/formatDate';
import { joinCaption } from '@/utils/format/formatText';

/** `solutions` is latest first. */
export function SolutionHistory({ solutions }: { solutions: Solution[] }): ReactElement {
  const navigation = useRootNavigation();
  const { now } = useClock();
  const currentSolution = solutions.find((solution) => solution.reopenedAt === null);

  return (
    <Section title="Solutions">
      <CardList>
        {solutions.map(({ id, problemId, intervention, note, solvedAt, reopenedAt }) => (
          <ListRow
            key={id}
            leading={
              reopenedAt ? (
                <IconTile icon="arrow-undo" tone="neutral" isRound />
              ) : (
                <IconTile icon="checkmark" isRound />
              )
            }
            title={intervention}
            caption={joinCaption(
              `Solved ${formatDate(solvedAt, now)}`,
              reopenedAt && `reopened ${formatDate(reopenedAt, now)}`,
              id === currentSolution?.id && 'current fix',
              note.replace(/\s+/g, ' '),
            )}
            hasChevron
            onPress={() => navigation.navigate('Solve', { problemId, solutionId: id })}
          />
        ))}
      </CardList>
    </Section>
  );
}
