import { UnsupportedSchemaError } from '../src/services/errors';
import { SCHEMA_VERSION } from '../src/services/sqlite/migrations';
import type { Repository } from '../src/types/repository';

const SLOW_DELAY_MS = 1000;

async function runDelayed<Result>(task: () => Promise<Result>): Promise<Result> {
  await new Promise((resolve) => setTimeout(resolve, SLOW_DELAY_MS));
  return task();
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
      return { ...repository, read: () => new Promise(() => undefined) };
    case 'slow':
      return {
        ...repository,
        read: (task) => runDelayed(() => repository.read(task)),
        write: (task) => runDelayed(() => repository.write(task)),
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
      throw new Error(`fault must be open, newer, read, loading, slow or write, received ${fault}`);
  }
}
