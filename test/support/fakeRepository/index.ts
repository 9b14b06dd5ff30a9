import { validateRelations } from '@/services/backup/validateRelations';
import type { Dataset } from '@/types/model';
import type { Repository, Transaction } from '@/types/repository';
import { createSerialQueue } from '@/utils/common/serialQueue';

import { createFakeAggregateReader } from './fakeAggregateReader';
import { createFakeRecordReader } from './fakeRecordReader';
import { createEmptyDataset, createFakeWriter } from './fakeWriter';

export interface FakeRepository extends Repository {
  /** Makes the next write reject after its task has run, with nothing committed. */
  failNextWrite(): void;
  failNextRead(): void;
}

export function createArrayTransaction(data: Dataset): Transaction {
  return {
    ...createFakeRecordReader(data),
    ...createFakeAggregateReader(data),
    ...createFakeWriter(data),
  };
}

export function createFakeRepository(): FakeRepository {
  const enqueueTask = createSerialQueue();
  const pendingFailures = new Set<'read' | 'write'>();
  let data = createEmptyDataset();

  function throwPendingFailure(operation: 'read' | 'write'): void {
    if (pendingFailures.delete(operation)) throw new Error(`injected ${operation} failure`);
  }

  return {
    read: (task) =>
      enqueueTask(() => {
        throwPendingFailure('read');
        return task(createArrayTransaction(data));
      }),
    write: (task) =>
      enqueueTask(async () => {
        const draft = { ...data };
        const result = await task(createArrayTransaction(draft));
        validateRelations(draft);
        throwPendingFailure('write');
        data = draft;
        return result;
      }),
    // Deleted records leave nothing behind in an array.
    compact: async () => undefined,
    failNextWrite: () => void pendingFailures.add('write'),
    failNextRead: () => void pendingFailures.add('read'),
  };
}
