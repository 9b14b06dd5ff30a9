import { useState, type ReactElement } from 'react';

import { Caption } from '@/components/common/AppText';
import type { ButtonProps } from '@/components/common/Button';
import { ButtonRow } from '@/components/common/ButtonRow';
import { Card, CardList } from '@/components/common/Card';
import { Section } from '@/components/common/Section';
import { CompareCard } from '@/components/comparison/CompareCard';
import { OccurrenceRow } from '@/components/occurrences/OccurrenceRow';
import { useRootNavigation } from '@/hooks/common/useRootNavigation';
import { useProblemActions } from '@/hooks/problems/useProblemActions';
import type { ComparisonChoice } from '@/services/queries/comparison';
import type { ProblemDetail } from '@/services/queries/problemDetail';
import { formatNumber } from '@/utils/format/formatNumber';

import { ProblemOverview } from './ProblemOverview';
import { SolutionHistory } from './SolutionHistory';

export function ProblemDetailContent({ detail }: { detail: ProblemDetail }): ReactElement {
  const { navigate } = useRootNavigation();
  const { handleLogAgain, handleReopen } = useProblemActions(detail);
  const { problem, latestOccurrences, solutions } = detail;
  const [choice, setChoice] = useState<ComparisonChoice>({});
  const params = { problemId: problem.id };

  const logButton: ButtonProps = {
    ...(problem.count > 0
      ? { label: 'Log again', icon: 'repeat' }
      : { label: 'Log it', icon: 'add' }),
    variant: 'secondary',
    onPress: handleLogAgain,
  };
  const statusButton: ButtonProps =
    problem.status === 'open'
      ? { label: 'Mark solved', icon: 'checkmark', onPress: () => navigate('Solve', params) }
      : {
          label: 'Reopen',
          icon: 'arrow-undo-outline',
          variant: 'secondary',
          onPress: handleReopen,
        };
  const showAllAction = {
    label: `Show all ${formatNumber(problem.count)}`,
    onPress: () => navigate('History', params),
  };

  return (
    <>
      <ProblemOverview detail={detail} />
      <ButtonRow buttons={[logButton, statusButton]} />
      <Section
        title="Events"
        action={problem.count > latestOccurrences.length ? showAllAction : undefined}
      >
        {latestOccurrences.length === 0 ? (
          <Card>
            <Caption isCentered>No events yet. Log one the next time it happens.</Caption>
          </Card>
        ) : (
          <CardList>
            {latestOccurrences.map((occurrence) => (
              <OccurrenceRow key={occurrence.id} occurrence={occurrence} />
            ))}
          </CardList>
        )}
      </Section>
      {solutions[0] && (
        <>
          <SolutionHistory solutions={solutions} />
          <CompareCard
            problemId={problem.id}
            solutions={solutions}
            choice={choice}
            onChange={setChoice}
          />
        </>
      )}
    </>
  );
}
