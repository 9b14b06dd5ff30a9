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

/** expo-sqlite exposes no error codes, so SQLite's errors are recognized by their messages. */
function matchesMessage(error: unknown, pattern: RegExp): boolean {
  return error instanceof Error && pattern.test(error.message);
}

export function isDiskFullError(error: unknown): boolean {
  return matchesMessage(error, /database or disk is full/);
}

/** Not SQLITE_IOERR, which a full disk can also cause. */
const DAMAGE_PATTERNS = [
  // SQLITE_CORRUPT and SQLITE_NOTADB.
  /disk image is malformed|malformed database schema|file is not a database|unsupported file format/,
  // A schema unlike its `user_version`.
  /no such (table|column|function)|unknown function|has no column named|has \d+ columns but/,
  /(table|index) \w+ already exists|duplicate column name|error in table/,
  // A header whose write version is unknown.
  /readonly database/,
];

/** Whether `error` is the fault of the database's file, and not of the storage or the app's version. */
export function isDamagedDatabaseError(error: unknown): boolean {
  return DAMAGE_PATTERNS.some((pattern) => matchesMessage(error, pattern));
}
