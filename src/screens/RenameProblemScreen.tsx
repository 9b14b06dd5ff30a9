import type { ReactElement } from 'react';

import { QueryContent } from '../components/common/QueryContent';
import { Sheet } from '../components/common/Sheet';
import { RenameProblemForm } from '../components/problems/RenameProblemForm';
import { useSnapshotQuery } from '../hooks/useRepositoryQuery';
import { requireProblem } from '../services/guards';
import type { RootScreenProps } from '../types/navigation';

export function RenameProblemScreen({ route }: RootScreenProps<'RenameProblem'>): ReactElement {
  const { problemId } = route.params;
  const query = useSnapshotQuery(async (reader) => ({
    problem: await requireProblem(reader, problemId),
  }));
  return (
    <Sheet title="Rename problem">
      <QueryContent query={query}>{(data) => <RenameProblemForm {...data} />}</QueryContent>
    </Sheet>
  );
}
