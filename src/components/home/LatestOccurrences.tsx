import { useState, type ReactElement } from 'react';

import { CardList } from '@/components/common/Card';
import { Section } from '@/components/common/Section';
import { useRepeatTapGuard } from '@/hooks/common/useRepeatTapGuard';
import type { LabeledOccurrence } from '@/types/aggregates';

import { LatestOccurrenceRow } from './LatestOccurrenceRow';

interface LatestOccurrencesProps {
  occurrences: LabeledOccurrence[];
  onLogAgain: (occurrence: LabeledOccurrence) => void;
}

export function LatestOccurrences({
  occurrences,
  onLogAgain,
}: LatestOccurrencesProps): ReactElement {
  // The row order is frozen after a tap. Otherwise rows shift, and a second tap logs another problem.
  const [tapCount, setTapCount] = useState(0);
  const isOrderFrozen = useRepeatTapGuard(tapCount) && tapCount > 0;
  const [rows, setRows] = useState(occurrences);
  if (!isOrderFrozen && rows !== occurrences) setRows(occurrences);

  function handleLogAgain(occurrence: LabeledOccurrence): void {
    setTapCount((count) => count + 1);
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
