import type { ReactElement, ReactNode } from 'react';

import { AppText } from '@/components/common/AppText';
import { CardList } from '@/components/common/Card';
import { ColorDot } from '@/components/common/ColorDot';
import { Icon } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { useProblemTotals } from '@/hooks/problems/useProblemSearch';
import type { ProblemOption } from '@/types/aggregates';
import { formatTotals } from '@/utils/format/formatNumber';
import { BLANK_LINE, joinCaption } from '@/utils/format/formatText';
import type { ProblemChoice } from '@/utils/forms/templateFields';

interface ChosenProblemProps {
  choice: Exclude<ProblemChoice, { kind: 'typed' }>;
  onChange: () => void;
}

interface ChosenRowProps {
  title: string;
  caption: string;
  leading: ReactNode;
  onChange: () => void;
}

function ChosenRow({ title, caption, leading, onChange }: ChosenRowProps): ReactElement {
  return (
    <CardList>
      <ListRow
        aria-label={`Change problem: ${title}, ${caption}`}
        leading={leading}
        title={title}
        titleVariant="bodyStrong"
        caption={caption}
        value={
          <AppText variant="labelStrong" color="primary">
            Change
          </AppText>
        }
        onPress={onChange}
      />
    </CardList>
  );
}

function ExistingProblemRow({
  problem,
  onChange,
}: {
  problem: ProblemOption;
  onChange: () => void;
}): ReactElement {
  const totals = useProblemTotals(problem.id);
  return (
    <ChosenRow
      title={problem.title}
      caption={
        totals
          ? joinCaption(formatTotals(totals), problem.status === 'solved' && 'Solved')
          : BLANK_LINE
      }
      leading={<ColorDot color={problem.categoryColor} />}
      onChange={onChange}
    />
  );
}

export function ChosenProblem({ choice, onChange }: ChosenProblemProps): ReactElement {
  if (choice.kind === 'existing')
    return <ExistingProblemRow problem={choice.problem} onChange={onChange} />;
  return (
    <ChosenRow
      title={choice.title}
      caption="New problem"
      leading={<Icon name="add" color="primary" />}
      onChange={onChange}
    />
  );
}
