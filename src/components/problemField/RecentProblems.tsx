import type { ReactElement } from 'react';

import { CardList } from '@/components/common/Card';
import { ColorDot } from '@/components/common/ColorDot';
import { ListRow } from '@/components/common/ListRow';
import { Section } from '@/components/common/Section';
import { useClock } from '@/contexts/ClockProvider';
import type { ProblemOption, Totals } from '@/types/aggregates';
import { describeProblemOption } from '@/utils/format/describeProblemOption';

interface RecentProblemsProps {
  problems: (ProblemOption & Totals)[];
  onSelect: (problem: ProblemOption) => void;
}

export function RecentProblems({ problems, onSelect }: RecentProblemsProps): ReactElement | null {
  const clock = useClock();
  if (problems.length === 0) return null;
  return (
    <Section title="Recent">
      <CardList>
        {problems.map((problem) => (
          <ListRow
            key={problem.id}
            leading={<ColorDot color={problem.categoryColor} />}
            title={problem.title}
            caption={describeProblemOption(problem, problem.count, clock)}
            onPress={() => onSelect(problem)}
          />
        ))}
      </CardList>
    </Section>
  );
}
