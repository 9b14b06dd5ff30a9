import type { ReactElement } from 'react';

import { CardList } from '@/components/common/Card';
import { Section } from '@/components/common/Section';
import type { ProblemOption } from '@/types/aggregates';

import { ProblemOptionRow } from './ProblemOptionRow';

interface RecentProblemsProps {
  problems: ProblemOption[];
  onSelect: (problem: ProblemOption) => void;
}

export function RecentProblems({ problems, onSelect }: RecentProblemsProps): ReactElement | null {
  if (problems.length === 0) return null;
  return (
    <Section title="Recent">
      <CardList>
        {problems.map((problem) => (
          <ProblemOptionRow key={problem.id} problem={problem} onSelect={onSelect} />
        ))}
      </CardList>
    </Section>
  );
}
