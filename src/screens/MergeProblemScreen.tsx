import type { ReactElement } from 'react';

import { QueryContent } from '../components/common/QueryContent';
import { Screen } from '../components/common/Screen';
import { MergeTargetList } from '../components/problems/MergeTargetList';
import { useSnapshotQuery } from '../hooks/useRepositoryQuery';
import { requireById } from '../services/guards';
import { loadProblemSummaries } from '../services/queries/problemList';
import type { RootScreenProps } from '../types/navigation';
import { sortByRecency } from '../utils/ranking';

export function MergeProblemScreen({ route }: RootScreenProps<'MergeProblem'>): ReactElement {
  const { problemId } = route.params;
  const query = useSnapshotQuery(async (reader, now) => {
    const problems = await loadProblemSummaries(reader, now);
    return {
      source: requireById(problems, 'problem', problemId),
      candidates: sortByRecency(problems.filter(({ id }) => id !== problemId)),
    };
  });
  return (
    <Screen kind="modal" title="Merge into">
      <QueryContent query={query}>{(data) => <MergeTargetList {...data} />}</QueryContent>
    </Screen>
  );
}
