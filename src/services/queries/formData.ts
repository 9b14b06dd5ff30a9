import { RECENT_CONTEXT_COUNT, RECENT_PROBLEM_COUNT } from '@/constants/logging';
import { BACK_DATED_OFFER_MS } from '@/constants/time';
import type { ProblemOption } from '@/types/aggregates';
import type { Category, Occurrence, Timestamp } from '@/types/model';
import type { Reader } from '@/types/repository';
import { createSearchKey } from '@/utils/common/text';
import { getRecentSince } from '@/utils/common/timeRanges';
import { createProblemIndex } from '@/utils/matching/problemMatcher';
import { sortByRecency } from '@/utils/problems/ranking';
import type { ProblemCatalog } from '@/utils/problems/typedTitle';

/** Enough to look past the preset taps that can follow a back-dated occurrence. */
const INSERTED_OCCURRENCE_COUNT = 8;

/** What the occurrence form and the preset form need to open. */
export interface TemplateFormData {
  categories: Category[];
  recentProblems: ProblemOption[];
  /** The problem that the form starts with. */
  problem: ProblemOption | null;
  /** The category used last, else the first one. */
  lastCategoryId: string | undefined;
  /** The time of an occurrence that was saved with an earlier time a moment ago. */
  backDatedTime: Timestamp | undefined;
}

function isRecentlyBackDated({ occurredAt, createdAt }: Occurrence, now: Date): boolean {
  const ageMs = now.getTime() - Date.parse(createdAt);
  return occurredAt < createdAt && ageMs >= 0 && ageMs <= BACK_DATED_OFFER_MS;
}

export async function loadTemplateFormData(
  reader: Reader,
  now: Date,
  problemId?: string,
): Promise<TemplateFormData> {
  const categories = await reader.listCategories();
  const occurrences = await reader.listLastInsertedOccurrences(INSERTED_OCCURRENCE_COUNT);
  return {
    categories,
    recentProblems: await reader.listRecentProblems(RECENT_PROBLEM_COUNT),
    problem: problemId ? await reader.findProblemSummary(problemId, getRecentSince(now)) : null,
    lastCategoryId: occurrences[0]?.categoryId ?? categories[0]?.id,
    backDatedTime: occurrences.find((occurrence) => isRecentlyBackDated(occurrence, now))
      ?.occurredAt,
  };
}

export async function loadProblemCatalog(reader: Reader): Promise<ProblemCatalog> {
  const problems = sortByRecency(await reader.listProblemOptions());
  const aliases = await reader.listAliases();
  return { problems, aliases, index: createProblemIndex(problems, aliases) };
}

/** Returns the problem's last distinct contexts, newest first. */
export async function loadRecentContexts(reader: Reader, problemId: string): Promise<string[]> {
  const contexts: string[] = [];
  while (contexts.length < RECENT_CONTEXT_COUNT) {
    const context = await reader.findLatestContext(problemId, contexts.map(createSearchKey));
    if (context === null) break;
    contexts.push(context);
  }
  return contexts;
}
