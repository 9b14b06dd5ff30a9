import type { ReactElement } from 'react';

import { useClock } from '../../contexts/ClockProvider';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import type { Solution } from '../../types/model';
import { formatDate } from '../../utils/formatDate';
import { joinCaption } from '../../utils/formatNumber';
import { CardList } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';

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
