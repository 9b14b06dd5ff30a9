import type { ReactElement } from 'react';

import { AppText } from '@/components/common/AppText';
import { CardList } from '@/components/common/Card';
import { ColorDot } from '@/components/common/ColorDot';
import { Icon } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { describeProblemTotals } from '@/utils/format/describeProblemOption';
import type { ProblemChoice } from '@/utils/forms/templateFields';

interface ChosenProblemProps {
  choice: Exclude<ProblemChoice, { kind: 'typed' }>;
  onChange: () => void;
}

export function ChosenProblem({ choice, onChange }: ChosenProblemProps): ReactElement {
  const problem = choice.kind === 'existing' ? choice.problem : null;
  const title = choice.kind === 'existing' ? choice.problem.title : choice.title;
  const caption = problem ? describeProblemTotals(problem) : 'New problem';
  return (
    <CardList>
      <ListRow
        aria-label={`Change problem: ${title}, ${caption}`}
        leading={
          problem ? <ColorDot color={problem.categoryColor} /> : <Icon name="add" color="primary" />
        }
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
