import { useCallback, useState, type ReactElement } from 'react';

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
  const [tapCount, setTapCount] = useState(0);
  const isHeld = useRepeatTapGuard(tapCount) && tapCount > 0;
  const [rows, setRows] = useState(occurrences);
  if (!isHeld && rows !== occurrences) setRows(occurrences);

  const handleLogAgain = useCallback(
    (occurrence: LabeledOccurrence) => {
      setTapCount((count) => count + 1);
      onLogAgain(occurrence);
    },
    [onLogAgain],
  );

  return (
    <Section title="Latest">
      <CardList>
        {rows.map((occurrence) => (
          <LatestOccurrenceRow key={occurrence.id} {...occurrence} onLogAgain={handleLogAgain} />
        ))}
      </CardList>
    </Section>
  );
}
