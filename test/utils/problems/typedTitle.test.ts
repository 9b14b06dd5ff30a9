import { createProblemIndex } from '@/utils/matching/problemMatcher';
import { isTitleCorrection } from '@/utils/problems/typedTitle';

import { createAlias, createProblem } from '../../support/factories';

const STORED = createProblem({ id: 'train', title: 'late trian' });
const PROBLEMS = [
  STORED,
  createProblem({ id: 'missed', title: 'Missed train' }),
  createProblem({ id: 'cancelled', title: 'Train cancelled' }),
];
const ALIASES = [createAlias({ problemId: 'train', title: 'Slow commute' })];
const CATALOG = {
  problems: PROBLEMS,
  aliases: ALIASES,
  index: createProblemIndex(PROBLEMS, ALIASES),
};

it.each([
  ['the right spelling, beside similar problems', 'Late train', true],
  ['another letter case', 'Late trian', true],
  ['its own alias', 'Slow commute', false],
  ['the same title', 'late trian', false],
  ["another problem's title", 'Missed train', false],
  ['a wording of another problem', 'missed the train', false],
  ['unrelated text', 'Printer jam', false],
])('decides whether %s is a correction', (_case, title, expected) => {
  expect(isTitleCorrection(CATALOG, STORED, title, false)).toBe(expected);
});

it.each([
  ['Late train', true],
  ['trian', false],
  ['late tri', false],
])('decides whether the search text %j is a correction', (title, expected) => {
  expect(isTitleCorrection(CATALOG, STORED, title, true)).toBe(expected);
});
