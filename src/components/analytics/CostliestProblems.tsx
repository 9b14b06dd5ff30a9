import type { ReactElement } from 'react';

import { useRootNavigation } from '@/hooks/common/useRootNavigation';
import type { Analytics } from '@/services/queries/analytics';
import { PERIOD_NAMES } from '@/utils/analytics/periodText';

import { BarCard } from './BarCard';

export function CostliestProblems({ analytics }: { analytics: Analytics }): ReactElement {
  const { costliestProblems, period } = analytics;
  const navigation = useRootNavigation();
  return (
    <BarCard
      icon="podium-outline"
      title={period === 'all' ? 'Cost most overall' : `Cost most in these ${PERIOD_NAMES[period]}`}
      bars={costliestProblems.map(({ problemId, title, categoryColor, minutes }) => ({
        id: problemId,
        label: title,
        minutes,
        color: categoryColor,
      }))}
      barHint="Opens this problem"
      onPressBar={(problemId) => navigation.navigate('ProblemDetail', { problemId })}
    />
  );
}
