import type { ReactElement } from 'react';

import { QueryContent } from '../components/common/QueryContent';
import { Sheet } from '../components/common/Sheet';
import { SolutionForm } from '../components/problems/SolutionForm';
import { useSnapshotQuery } from '../hooks/useRepositoryQuery';
import { requireById } from '../services/guards';
import type { RootScreenProps } from '../types/navigation';

export function SolveScreen({ route }: RootScreenProps<'Solve'>): ReactElement {
  const { problemId, solutionId } = route.params;
  const query = useSnapshotQuery(async (reader) => {
    const history = await reader.listSolutions(problemId);
    return {
      history,
      solution: solutionId ? requireById(history, 'solution', solutionId) : undefined,
    };
  });
  return (
    <Sheet title={solutionId ? 'Edit solution' : 'Mark solved'}>
      <QueryContent query={query}>
        {(data) => <SolutionForm {...data} problemId={problemId} />}
      </QueryContent>
    </Sheet>
  );
}
