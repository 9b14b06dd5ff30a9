import type { ReactElement } from 'react';

import { Sheet } from '@/components/overlays/Sheet';
import { SolutionForm } from '@/components/problems/SolutionForm';
import { QueryContent } from '@/components/states/QueryContent';
import { useSolutionFormData } from '@/hooks/formQueries';
import type { RootScreenProps } from '@/types/navigation';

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
