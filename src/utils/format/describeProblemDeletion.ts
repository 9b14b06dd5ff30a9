import { formatCount } from './formatNumber';
import { joinWithAnd, quoteText } from './formatText';

interface ProblemContents {
  occurrenceCount: number;
  solutionCount: number;
  presetLabels: string[];
}

/** Names what is deleted with a problem, and leaves out what it does not have. */
export function describeProblemDeletion(contents: ProblemContents): string {
  const { occurrenceCount, solutionCount, presetLabels } = contents;
  const presetNoun = presetLabels.length === 1 ? 'preset' : 'presets';
  const parts = [
    occurrenceCount > 0 && formatCount(occurrenceCount, 'event'),
    solutionCount > 0 && formatCount(solutionCount, 'fix', 'fixes'),
    presetLabels.length > 0 && `the ${presetNoun} ${joinWithAnd(presetLabels.map(quoteText))}`,
  ].filter((part) => part !== false);
  return parts.length === 0 ? 'It has no events.' : `This also deletes ${joinWithAnd(parts)}.`;
}
