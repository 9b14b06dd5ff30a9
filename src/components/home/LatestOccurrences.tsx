import { useState, type ReactElement } from 'react';

import { useRepeatTapGuard } from '../../hooks/useRepeatTapGuard';
import type { LabeledOccurrence } from '../../types/aggregates';
import { CardList } from '../common/Card';
import { Section } from '../common/Section';
import { LatestOccurrenceRow } from './LatestOccurrenceRow';

interface LatestOccurrencesProps {
  occurrences: LabeledOccurrence[];
  onLogAgain: (occurrence: LabeledOccurrence) => void;
}

export function LatestOccurrences({
  occurrences,
  onLogAgain,
}: LatestOccurrencesProps): ReactElement {
  // The rows hold still after a tap. Otherwise they shift, and a second tap logs another problem.
  const [lastTap, setLastTap] = useState<{ rows: LabeledOccurrence[] } | null>(null);
  const isGuarded = useRepeatTapGuard(lastTap);
  const rows = isGuarded && lastTap ? lastTap.rows : occurrences;

  function handleLogAgain(occurrence: LabeledOccurrence): void {
    setLastTap({ rows });
    onLogAgain(occurrence);
  }

  return (
    <Section title="Latest">
      <CardList>
        {rows.map((occurrence) => (
          <LatestOccurrenceRow
            key={occurrence.id}
            occurrence={occurrence}
            onLogAgain={handleLogAgain}
          />
        ))}
      </CardList>
    </Section>
  );
}
