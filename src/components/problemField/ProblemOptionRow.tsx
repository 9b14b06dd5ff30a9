import type { ReactElement } from 'react';

import { ColorDot } from '@/components/common/ColorDot';
import { ListRow } from '@/components/common/ListRow';
import { useClock } from '@/contexts/ClockProvider';
import type { ProblemOption } from '@/types/aggregates';
import { describeProblemOption } from '@/utils/format/describeProblemOption';

interface ProblemOptionRowProps {
  problem: ProblemOption;
  onPress: () => void;
}

export function ProblemOptionRow({ problem, onPress }: ProblemOptionRowProps): ReactElement {
  const clock = useClock();
  return (
    <ListRow
      leading={<ColorDot color={problem.categoryColor} />}
      title={problem.title}
      caption={describeProblemOption(problem, clock)}
      onPress={onPress}
    />
  );
}
