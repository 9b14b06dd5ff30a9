import type { ReactElement } from 'react';

import { Caption } from '@/components/common/AppText';
import { Card, CardList } from '@/components/common/Card';
import { Section } from '@/components/common/Section';
import { OccurrenceRow } from '@/components/occurrences/OccurrenceRow';
import { useRootNavigation } from '@/hooks/common/useRootNavigation';
import type { ProblemDetail } from '@/services/queries/problemDetail';
import { formatNumber } from '@/utils/format/formatNumber';

export function LatestProblemOccurrences({ detail }: { detail: ProblemDetail }): ReactElement {
  const { navigate } = useRootNavigation();
  const { problem, latestOccurrences } = detail;
  const showAllAction = {
    label: `Show all ${formatNumber(problem.count)}`,
    onPress: () => navigate('History', { problemId: problem.id }),
  };

  return (
    <Section
      title="Events"
      action={problem.count > latestOccurrences.length ? showAllAction : undefined}
    >
      {latestOccurrences.length === 0 ? (
        <Card>
          <Caption isCentered>No events yet. Log one when it happens.</Caption>
        </Card>
      ) : (
        <CardList>
          {latestOccurrences.map((occurrence) => (
            <OccurrenceRow key={occurrence.id} occurrence={occurrence} />
          ))}
        </CardList>
      )}
    </Section>
  );
}
