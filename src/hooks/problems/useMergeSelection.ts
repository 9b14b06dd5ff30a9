import { useState } from 'react';

import type { MergeData } from '@/services/queries/merge';
import type { RootStackParamList } from '@/types/navigation';
import { suggestProblems } from '@/utils/matching/problemMatcher';
import { selectTarget, type MergeCandidate, type MergePlan } from '@/utils/problems/mergePlan';

export interface MergeSelection {
  /** The problems that can be ticked, most similar first. */
  candidates: MergeCandidate[];
  /** The first few candidates, then any other that has been ticked. */
  rows: MergeCandidate[];
  selected: MergeCandidate[];
  /** Null until two problems are ticked. */
  plan: MergePlan | null;
  toggleProblem: (problem: MergeCandidate) => void;
  setTargetId: (id: string) => void;
}

type MergeParams = RootStackParamList['Merge'];

/** Few enough that the preview under them is in view. */
const MENU_ROW_COUNT = 4;

function listCandidates({ candidates, index }: MergeData, params: MergeParams): MergeCandidate[] {
  if ('lookAlikeIds' in params) {
    return params.lookAlikeIds.flatMap((id) => candidates.filter((problem) => problem.id === id));
  }
  const ownProblem = candidates.find(({ id }) => id === params.problemId);
  if (!ownProblem) return [];
  const matches = suggestProblems(index, ownProblem.title, candidates.length);
  return [...new Set([ownProblem, ...matches.map(({ problem }) => problem), ...candidates])];
}

export function useMergeSelection(data: MergeData, params: MergeParams): MergeSelection {
  const isGroup = 'lookAlikeIds' in params;
  const [candidates] = useState(() => listCandidates(data, params));
  const [rows, setRows] = useState(isGroup ? candidates : candidates.slice(0, MENU_ROW_COUNT));
  const [selectedIds, setSelectedIds] = useState(isGroup ? params.selectedIds : [params.problemId]);
  const [targetId, setTargetId] = useState<string>();

  function toggleProblem(problem: MergeCandidate): void {
    setRows((current) => (current.includes(problem) ? current : [...current, problem]));
    setSelectedIds((ids) =>
      ids.includes(problem.id) ? ids.filter((id) => id !== problem.id) : [...ids, problem.id],
    );
  }

  const selected = rows.filter(({ id }) => selectedIds.includes(id));
  const target = selectTarget(selected, targetId);
  const sources = selected.filter((problem) => problem !== target);
  const distinctProblems = isGroup ? rows.filter((problem) => !selected.includes(problem)) : [];
  const plan = target && sources.length > 0 ? { target, sources, distinctProblems } : null;
  return { candidates, rows, selected, plan, toggleProblem, setTargetId };
}
