import { UnsupportedSchemaError } from '@/services/errors';
import { SCHEMA_VERSION } from '@/services/sqlite/migrations';
import type { Repository } from '@/types/repository';

const SLOW_DELAY_MS = 1000;

function waitForDelay(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, SLOW_DELAY_MS));
}

function waitForever(): Promise<never> {
  return new Promise(() => undefined);
}

/** Simulates the fault named by the `fault` URL parameter, so that its screen can be seen. */
export async function openWithFault(
  fault: string | null,
  openRepository: () => Promise<Repository>,
): Promise<Repository> {
  if (fault === 'open') throw new Error('file is not a database');
  if (fault === 'newer') throw new UnsupportedSchemaError(SCHEMA_VERSION + 1, SCHEMA_VERSION);
  const repository = await openRepository();

  switch (fault) {
    case null:
      return repository;
    case 'read':
      return { ...repository, read: () => Promise.reject(new Error('disk I/O error')) };
    case 'loading':
      return { ...repository, read: waitForever };
    case 'render':
      // A result of the wrong shape makes Home throw while it renders.
      return { ...repository, read: async <Result>() => ({}) as Result };
    case 'slow':
      return { ...repository, read: (task) => waitForDelay().then(() => repository.read(task)) };
    case 'stalled':
      return {
        ...repository,
        write: (task) => repository.write((transaction) => task(transaction).then(waitForever)),
      };
    case 'write':
      return {
        ...repository,
        write: (task) =>
          repository.write(async (transaction) => {
            await task(transaction);
            throw new Error('database or disk is full');
          }),
      };
    default:
      throw new Error(
        `fault must be open, newer, read, loading, slow, stalled, render or write, received ${fault}`,
      );
  }
}
