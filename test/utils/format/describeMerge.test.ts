import { describeMerge } from '@/utils/format/describeMerge';

import { createPreset, createProblem, createSolution, getDaysAgo } from '../../support/factories';

function createCandidate(fields = {}) {
  return { ...createProblem(), categoryName: 'Office', solutions: [], presets: [], ...fields };
}

function listNotes({ target = {}, source = {}, distinctProblems = [] }) {
  const sources = [createCandidate({ id: 'paper', title: 'Paper stuck', ...source })];
  return describeMerge({ target: createCandidate(target), sources, distinctProblems }).map(
    ({ text }) => text,
  );
}

it('says nothing when only the totals change', () => {
  expect(listNotes({})).toEqual([]);
});

it('says what happens to the fix of a solved problem that joins an open one', () => {
  expect(listNotes({ source: { status: 'solved', solutions: [createSolution()] } })).toEqual([
    '“Paper stuck” is solved, and will count as reopened today. Its fix “New cable” stays in the history. Pick that name to keep it solved.',
  ]);
});

it('says that a solved target stays solved', () => {
  expect(listNotes({ target: { status: 'solved' } })).toEqual([
    'It stays solved, because “Printer jam” is solved.',
  ]);
});

it('counts the fixes that move unchanged', () => {
  const solutions = [createSolution({ reopenedAt: getDaysAgo(1) })];
  expect(listNotes({ source: { solutions } })).toEqual(['1 fix will move to “Printer jam”.']);
});

it('names the presets that move', () => {
  const presets = ['Tray', 'Feeder', 'Duplex'].map((label) => createPreset({ label }));
  expect(listNotes({ source: { presets } })).toEqual([
    'The presets “Tray”, “Feeder” and “Duplex” will log to “Printer jam”.',
  ]);
});

it('names the category when the problems differ in it', () => {
  expect(listNotes({ source: { categoryId: 'home' } })).toEqual([
    'New events go under Office. Past events keep their categories.',
  ]);
});

it('names an unticked look-alike with its whole title', () => {
  const title = 'The printer on the third floor, next to the kitchen, is out of toner';
  expect(listNotes({ distinctProblems: [createCandidate({ title })] })).toEqual([
    `“${title}” will be remembered as different.`,
  ]);
});
