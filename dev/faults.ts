import { UnsupportedSchemaError } from '@/services/errors';
import { SCHEMA_VERSION } from '@/services/sqlite/migrations';
import type { Repository } from '@/types/repository';
import type { Database } from '@/types/services';

const SLOW_DELAY_MS = 1000;
const DISK_FULL_MESSAGE = 'database or disk is full';

function waitForDelay(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, SLOW_DELAY_MS));
}

function waitForever(): Promise<never> {
  return new Promise(() => undefined);
}

function rejectWith(message: string): () => Promise<never> {
  return () => Promise.reject(new Error(message));
}

function overrideRepository(
  database: Database,
  createOverrides: (repository: Repository) => Partial<Repository>,
): Database {
  async function openRepository(): Promise<Repository> {
    const repository = await database.open();
    return { ...repository, ...createOverrides(repository) };
  }
  return { ...database, open: openRepository };
}

/** Opens `damagedDatabase` until the user has replaced or deleted it. */
function simulateDamage(database: Database, damagedDatabase: Database): Database {
  let current = damagedDatabase;
  const removeDamage = (): void => void (current = database);
  return {
    open: () => current.open(),
    salvage: () => current.salvage(),
    replace: (...parameters) => database.replace(...parameters).then(removeDamage),
    delete: () => database.delete().then(removeDamage),
  };
}

const FAULTS: Record<string, (database: Database) => Database> = {
  open(database) {
    const rejectCall = rejectWith('file is not a database');
    return simulateDamage(database, { ...database, open: rejectCall, salvage: rejectCall });
  },
  corrupt: (database) =>
    simulateDamage(
      database,
      overrideRepository(database, () => ({
        write: rejectWith('database disk image is malformed'),
      })),
    ),
  newer: (database) => ({
    ...database,
    open: () => Promise.reject(new UnsupportedSchemaError(SCHEMA_VERSION + 1, SCHEMA_VERSION)),
  }),
  full: (database) => ({ ...database, open: rejectWith(DISK_FULL_MESSAGE) }),
  read: (database) => overrideRepository(database, () => ({ read: rejectWith('disk I/O error') })),
  loading: (database) => overrideRepository(database, () => ({ read: waitForever })),
  // A result of the wrong shape makes Home throw while it renders.
  render: (database) =>
    overrideRepository(database, () => ({ read: async <Result>() => ({}) as Result })),
  slow: (database) =>
    overrideRepository(database, (repository) => ({
      read: (task) => waitForDelay().then(() => repository.read(task)),
    })),
  stalled: (database) =>
    overrideRepository({ ...database, delete: waitForever }, (repository) => ({
      write: (task) => repository.write((transaction) => task(transaction).then(waitForever)),
    })),
  write: (database) =>
    overrideRepository(database, (repository) => ({
      write: (task) =>
        repository.write((transaction) => task(transaction).then(rejectWith(DISK_FULL_MESSAGE))),
    })),
};

/** Simulates the fault named by the `fault` URL parameter, so that its screen can be seen. */
export function addFault(database: Database, name: string | null): Database {
  if (name === null) return database;
  const applyFault = FAULTS[name];
  if (!applyFault) {
    throw new Error(`fault must be one of ${Object.keys(FAULTS).join(', ')}, received ${name}`);
  }
  return applyFault(database);
}
