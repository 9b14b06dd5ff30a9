import type { Reader } from '@/types/repository';
import type { LookAlikeInput } from '@/utils/matching/lookAlikes';
import { createProblemIndex, type ProblemIndex } from '@/utils/matching/problemMatcher';
import type { MergeCandidate } from '@/utils/problems/mergePlan';
import { sortByRecency } from '@/utils/problems/ranking';

import { loadProblemSummaries } from './problemList';

export interface MergeData {
  /** Every problem, latest occurrence first. */
  candidates: MergeCandidate[];
  index: ProblemIndex<MergeCandidate>;
}

export async function loadMergeData(reader: Reader, now: Date): Promise<MergeData> {
  const candidates = sortByRecency(await loadProblemSummaries(reader, now)).map(
    (problem): MergeCandidate => ({ ...problem, solutions: [], presets: [] }),
  );
  const candidatesById = new Map(candidates.map((candidate) => [candidate.id, candidate]));
  await reader.exportTable('solutions', (solutions) => {
    for (const solution of solutions)
      candidatesById.get(solution.problemId)?.solutions.push(solution);
  });
  for (const preset of await reader.listPresets()) {
    candidatesById.get(preset.problemId)?.presets.push(preset);
  }
  return { candidates, index: createProblemIndex(candidates, await reader.listAliases()) };
}

/** Holds nothing that an occurrence changes, so equal inputs show that a search can be skipped. */
export async function loadLookAlikeInput(reader: Reader): Promise<LookAlikeInput> {
  return {
    problems: (await reader.listProblemOptions()).map(({ id, title }) => ({ id, title })),
    aliases: await reader.listAliases(),
    distinctions: await reader.listDistinctions(),
  };
}
