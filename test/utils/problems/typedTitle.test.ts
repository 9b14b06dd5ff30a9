import { createProblemIndex } from '@/utils/matching/problemMatcher';
import { isTitleCorrection } from '@/utils/problems/typedTitle';

import { createAlias, createProblem } from '../../support/factories';

const PROBLEMS = ['late trian', 'Missed train', 'Train cancelled'].map((title) =>
  createProblem({ id: title, title, titleKey: title.toLowerCase() }),
);
const [STORED] = PROBLEMS;
const ALIASES = [
  createAlias({ problemId: STORED.id, title: 'Slow commute', titleKey: 'slow commute' }),
];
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
