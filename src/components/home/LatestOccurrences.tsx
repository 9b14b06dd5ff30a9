import type { ReactElement } from 'react';

import { CardList } from '@/components/common/Card';
import { Section } from '@/components/common/Section';
import { useRootNavigation } from '@/hooks/common/useRootNavigation';
import type { LabeledOccurrence } from '@/types/aggregates';

import { LatestOccurrenceRow } from './LatestOccurrenceRow';

interface LatestOccurrencesProps {
  occurrences: LabeledOccurrence[];
  /** A row's ID for each event that it has just logged. */
  loggedRowIds: string[];
  onLogAgain: (occurrence: LabeledOccurrence) => void;
}

export function LatestOccurrences(props: LatestOccurrencesProps): ReactElement {
  const { occurrences, loggedRowIds, onLogAgain } = props;
  const navigation = useRootNavigation();
  return (
    <Section
      title="Latest"
      action={{ label: 'History', onPress: () => navigation.navigate('History') }}
    >
      <CardList>
        {occurrences.map((occurrence) => (
          <LatestOccurrenceRow
            key={occurrence.id}
            occurrence={occurrence}
            loggedCount={loggedRowIds.filter((id) => id === occurrence.id).length}
            onLogAgain={onLogAgain}
          />
        ))}
      </CardList>
    </Section>
  );
}
