import { z } from 'zod';

import { TEXT_LENGTHS } from '@/constants/limits';
import type { Solution } from '@/types/model';
import { formatDateTime, type DisplayClock } from '@/utils/format/formatDate';
import { findViolatedBound, getSolvedAtBounds } from '@/utils/problems/solutionOrder';

import { createFieldSchema, createTextFieldSchema } from './fieldSchemas';
import { findFutureTimeError, resolveTimeChoice, type TimeChoice } from './timeChoice';

export interface SolutionFormValues {
  intervention: string;
  time: TimeChoice;
  note: string;
}

export interface SolutionFormOptions {
  /** The problem's solutions, latest first. */
  history: Solution[];
  /** The solution being edited. */
  solution?: Solution;
}

function findSolvedAtError(
  choice: TimeChoice,
  { history, solution }: SolutionFormOptions,
  clock: DisplayClock,
): string | null {
  const solvedAt = resolveTimeChoice(choice, clock.now);
  if (solvedAt === solution?.solvedAt) return null;
  const violation = findViolatedBound(solvedAt, getSolvedAtBounds(history, solution?.id));
  if (!violation) return findFutureTimeError(choice, solution?.solvedAt, clock.now);
  const neighbor = violation.side === 'after' ? 'previous' : 'next';
  const limit = formatDateTime(violation.limit, clock);
  return `Pick a time ${violation.side} the ${neighbor} fix (${limit}).`;
}

export function createSolutionFormSchema(
  options: SolutionFormOptions,
  getClock: () => DisplayClock,
): z.ZodType<SolutionFormValues, SolutionFormValues> {
  return z.object({
    intervention: createTextFieldSchema(TEXT_LENGTHS.intervention, 'Enter what you tried.'),
    time: createFieldSchema((choice: TimeChoice) => findSolvedAtError(choice, options, getClock())),
    note: createTextFieldSchema(TEXT_LENGTHS.solutionNote),
  });
}
