import { createEmptyDataset } from '@/utils/common/emptyDataset';
import { addExactDays } from '@/utils/common/timeRanges';

export { createEmptyDataset };

export const NOW = new Date('2026-06-15T12:00:00.000Z');
const CREATED_AT = '2026-01-01T00:00:00.000Z';

let occurrenceCount = 0;

export function getDaysAgo(dayCount) {
  return addExactDays(NOW, -dayCount);
}

export function createCategory(fields = {}) {
  return { id: 'office', name: 'Office', color: '#5B84B1', createdAt: CREATED_AT, ...fields };
}

export function createProblem(fields = {}) {
  const defaults = { id: 'printer', title: 'Printer jam', categoryId: 'office', status: 'open' };
  return { ...defaults, createdAt: CREATED_AT, updatedAt: CREATED_AT, ...fields };
}

export function createOccurrence(fields = {}) {
  occurrenceCount += 1;
  return {
    id: `occurrence-${String(occurrenceCount).padStart(6, '0')}`,
    problemId: 'printer',
    categoryId: 'office',
    minutes: 5,
    severity: 3,
    context: '',
    note: '',
    occurredAt: getDaysAgo(1),
    createdAt: CREATED_AT,
    ...fields,
  };
}

export function createSolution(fields = {}) {
  const defaults = { id: 'cable', problemId: 'printer', intervention: 'New cable', note: '' };
  return { ...defaults, solvedAt: getDaysAgo(7), reopenedAt: null, ...fields };
}

export function createPreset(fields = {}) {
  const defaults = { id: 'jam', label: 'Jam', problemId: 'printer', minutes: 5, severity: 3 };
  return { ...defaults, context: '', sortOrder: 0, ...fields };
}

export function createAlias(fields = {}) {
  return { id: 'paper', problemId: 'printer', title: 'Paper stuck', ...fields };
}

export function createDistinction(fields = {}) {
  return { id: 'pair', problemId: 'printer', otherProblemId: 'train', ...fields };
}

/** Holds the category "Office" and its open problem "Printer jam" unless they are overridden. */
export function createDataset(tables = {}) {
  const defaults = { categories: [createCategory()], problems: [createProblem()] };
  return { ...createEmptyDataset(), ...defaults, ...tables };
}

export function createSolvedDataset(tables = {}) {
  return createDataset({
    problems: [createProblem({ status: 'solved' })],
    solutions: [createSolution()],
    ...tables,
  });
}

/** Records of each kind: "Printer jam" in Office is solved, and "Late train" in Commute is open. */
export function createPopulatedDataset() {
  const train = { problemId: 'train' };
  return {
    categories: [createCategory({ id: 'commute', name: 'Commute' }), createCategory()],
    problems: [
      createProblem({ status: 'solved' }),
      createProblem({ id: 'train', title: 'Late train', categoryId: 'commute' }),
    ],
    occurrences: [
      createOccurrence({ id: 'printer-1', minutes: 10 }),
      createOccurrence({ ...train, id: 'train-1', categoryId: 'commute', minutes: 20 }),
    ],
    solutions: [
      createSolution(),
      createSolution({ ...train, id: 'earlier', reopenedAt: getDaysAgo(3) }),
    ],
    presets: [createPreset(), createPreset({ ...train, id: 'late', label: 'Late', sortOrder: 1 })],
    aliases: [createAlias(), createAlias({ ...train, id: 'rail', title: 'Rail delay' })],
    distinctions: [createDistinction()],
  };
}

export function createOccurrenceInput(fields = {}) {
  return { problem: { id: 'printer' }, minutes: 5, severity: 3, context: '', note: '', ...fields };
}
