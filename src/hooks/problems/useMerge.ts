import { useLock } from '@/hooks/common/useLock';
import { useFormQuery, type QueryState } from '@/hooks/common/useRepositoryQuery';
import { useRootNavigation } from '@/hooks/common/useRootNavigation';
import { useWrite } from '@/hooks/common/useWrite';
import { mergeProblems, type MergeInput } from '@/services/problems';
import { loadProblemSummaries } from '@/services/queries/problemList';
import type { ProblemSummary } from '@/types/aggregates';

export function useMergeCandidates(): QueryState<ProblemSummary[]> {
  return useFormQuery({ queryKey: ['mergeCandidates'], loadData: loadProblemSummaries });
}

export function useMerge(): (input: MergeInput) => void {
  const navigation = useRootNavigation();
  const performWrite = useWrite();
  const { runWithLock } = useLock();
  return (input) =>
    runWithLock(() =>
      performWrite({
        write: (context) => mergeProblems(context, input),
        describeResult: () => ({ title: 'Problems merged' }),
        failureTitle: 'Couldn’t merge',
        onSuccess: () => navigation.popTo('ProblemDetail', { problemId: input.targetId }),
      }),
    );
}
