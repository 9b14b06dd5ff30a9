import type { Problem, Solution } from '@/types/model';

export class RecordNotFoundError extends Error {
  override readonly name = 'RecordNotFoundError';

  constructor(recordType: string, id: string) {
    super(`${recordType} with id ${id} does not exist`);
  }
}

/** The caller must repeat the call with a `solvedAction`. */
export class ProblemSolvedError extends Error {
  override readonly name = 'ProblemSolvedError';

  constructor(
    readonly problem: Problem,
    readonly solution: Solution | null,
  ) {
    super(`problem ${problem.id} is solved and no solvedAction was given`);
  }
}

/** The change would give `problem` the title key of the open problem `openProblem`. */
export class TitleConflictError extends Error {
  override readonly name = 'TitleConflictError';

  constructor(
    readonly problem: Problem,
    readonly openProblem: Problem,
  ) {
    super(`problem ${problem.id} would share its title key with open problem ${openProblem.id}`);
  }
}

export class UnsupportedSchemaError extends Error {
  override readonly name = 'UnsupportedSchemaError';

  constructor(version: number, supportedVersion: number) {
    super(`user_version must be at most ${supportedVersion}, received ${version}`);
  }
}

/** expo-sqlite exposes no error codes, so SQLITE_FULL is recognized by its message. */
export function isDiskFullError(error: unknown): boolean {
  return error instanceof Error && error.message.includes('database or disk is full');
}
