import type { MergeCandidate, MergePlan } from '@/utils/problems/mergePlan';

import { formatCount } from './formatNumber';
import { joinWithAnd, isolateText, quoteText } from './formatText';

export interface MergeNote {
  topic: 'fix' | 'preset' | 'category' | 'distinction';
  text: string;
}

/** "“A”", "“A” and “B”", "“A”, “B” and “C”". */
function quoteList(texts: string[]): string {
  return joinWithAnd(texts.map(quoteText));
}

function joinSentences(...sentences: (string | false)[]): string {
  return sentences.filter(Boolean).join(' ');
}

function describeReopening({ title, solutions }: MergeCandidate): string {
  const activeSolutions = solutions.filter(({ reopenedAt }) => reopenedAt === null);
  const names = quoteList(activeSolutions.map(({ intervention }) => intervention));
  return joinSentences(
    `${quoteText(title)} is solved, and will count as reopened today.`,
    activeSolutions.length === 1 && `Its fix ${names} stays in the history.`,
    activeSolutions.length > 1 && `Its fixes ${names} stay in the history.`,
    'Pick that name to keep it solved.',
  );
}

function describeSolutions({ target, sources }: MergePlan): string[] {
  const isSolved = target.status === 'solved';
  const reopenedSources = isSolved ? [] : sources.filter(({ status }) => status === 'solved');
  const movedCount = sources
    .filter((source) => !reopenedSources.includes(source))
    .flatMap(({ solutions }) => solutions).length;
  const summary = joinSentences(
    isSolved && `It stays solved, because ${quoteText(target.title)} is solved.`,
    movedCount > 0 &&
      `${formatCount(movedCount, 'fix', 'fixes')} will move to ${quoteText(target.title)}.`,
  );
  return [...reopenedSources.map(describeReopening), summary].filter(Boolean);
}

function describePresets({ target, sources }: MergePlan): string[] {
  const labels = sources.flatMap(({ presets }) => presets.map(({ label }) => label));
  if (labels.length === 0) return [];
  const noun = labels.length === 1 ? 'preset' : 'presets';
  return [`The ${noun} ${quoteList(labels)} will log to ${quoteText(target.title)}.`];
}

function describeCategory({ target, sources }: MergePlan): string[] {
  if (sources.every(({ categoryId }) => categoryId === target.categoryId)) return [];
  return [
    `New events go under ${isolateText(target.categoryName)}. Past events keep their categories.`,
  ];
}

function describeDistinctions({ distinctProblems }: MergePlan): string[] {
  if (distinctProblems.length === 0) return [];
  const titles = quoteList(distinctProblems.map(({ title }) => title));
  return [`${titles} will be remembered as different.`];
}

/** Says what a merge changes besides the totals, with whole titles. */
export function describeMerge(plan: MergePlan): MergeNote[] {
  const createNotes = (topic: MergeNote['topic'], texts: string[]): MergeNote[] =>
    texts.map((text) => ({ topic, text }));
  return [
    ...createNotes('fix', describeSolutions(plan)),
    ...createNotes('preset', describePresets(plan)),
    ...createNotes('category', describeCategory(plan)),
    ...createNotes('distinction', describeDistinctions(plan)),
  ];
}
