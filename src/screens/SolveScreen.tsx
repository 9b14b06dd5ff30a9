import type { ReactElement } from 'react';

import { QueryContent } from '../components/common/QueryContent';
import { Sheet } from '../components/common/Sheet';
import { SolutionForm } from '../components/problems/SolutionForm';
import { useSolutionFormData } from '../hooks/formQueries';
import type { RootScreenProps } from '../types/navigation';

export function SolveScreen({ route }: RootScreenProps<'Solve'>): ReactElement {
  const { problemId, solutionId } = route.params;
  const query = useSolutionFormData(route.params);
  return (
    <Sheet title={solutionId ? 'Edit solution' : 'Mark solved'}>
      <QueryContent query={query}>
        {(data) => <SolutionForm {...data} problemId={problemId} />}
      </QueryContent>
    </Sheet>
  );
}
