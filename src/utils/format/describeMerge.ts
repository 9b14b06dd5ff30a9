import type { MergePlan } from '@/utils/problems/mergePlan';

import { formatCount } from './formatNumber';
import { isolateText, quoteText } from './formatText';

export interface MergeNote {
  topic: 'fix' | 'preset' | 'category' | 'distinction';
  text: string;
}

/** "“A”", "“A” and “B”", "“A”, “B” and “C”". */
function quoteList(texts: string[]): string {
  const quotes = texts.map(quoteText);
  return [quotes.slice(0, -1).join(', '), quotes.at(-1)].filter(Boolean).join(' and ');
}

function describeFixes({ target, sources }: MergePlan): string[] {
  const sentences: string[] = [];
  const movedSolutions = sources.flatMap(({ solutions }) => solutions);
  let describedCount = 0;
  if (target.status === 'solved') {
    sentences.push(`It stays solved, because ${quoteText(target.title)} is solved.`);
  } else {
    for (const { title, solutions } of sources) {
      const fixes = solutions
        .filter(({ reopenedAt }) => reopenedAt === null)
        .map(({ intervention }) => intervention);
      if (fixes.length === 0) continue;
      describedCount += fixes.length;
      sentences.push(
        `${quoteText(title)} is solved, and will count as reopened today. ${quoteList(fixes)} ` +
          `${fixes.length === 1 ? 'stays' : 'stay'} among the fixes. Pick its name to keep it solved.`,
      );
    }
  }
  const otherCount = movedSolutions.length - describedCount;
  if (otherCount > 0) {
    const fixCount =
      describedCount > 0
        ? formatCount(otherCount, 'other fix', 'other fixes')
        : formatCount(otherCount, 'fix', 'fixes');
    sentences.push(`${fixCount} will move to ${quoteText(target.title)}.`);
  }
  return sentences;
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
    ...createNotes('fix', describeFixes(plan)),
    ...createNotes('preset', describePresets(plan)),
    ...createNotes('category', describeCategory(plan)),
    ...createNotes('distinction', describeDistinctions(plan)),
  ];
}
