import type { Dataset } from '@/types/model';
import type { Repository, Transaction } from '@/types/repository';
import { createEmptyDataset } from '@/utils/common/emptyDataset';
import { createSerialQueue } from '@/utils/common/serialQueue';

import { assertConstraints } from './constraints';
import { createFakeAggregateReader } from './fakeAggregateReader';
import { createFakeFindingReader } from './fakeFindingReader';
import { createFakeRecordReader } from './fakeRecordReader';
import { createFakeSearchReader } from './fakeSearchReader';
import { createFakeWriter } from './fakeWriter';

export interface FakeRepository extends Repository {
  /** Makes the next write or undo reject after its task has run, with nothing committed. */
  failNextWrite(): void;
  failNextRead(): void;
}

export function createArrayTransaction(data: Dataset): Transaction {
  return {
    ...createFakeRecordReader(data),
    ...createFakeAggregateReader(data),
    ...createFakeFindingReader(data),
    ...createFakeSearchReader(data),
    ...createFakeWriter(data),
    // Every write is validated and nothing else can reach the arrays.
    countQuarantinedRows: async () => 0,
  };
}

export function createFakeRepository(): FakeRepository {
  const enqueueTask = createSerialQueue();
  const pendingFailures = new Set<'read' | 'write'>();
  let data = createEmptyDataset();
  let undoState: { undoId?: string; data: Dataset } | null = null;

  function throwPendingFailure(operation: 'read' | 'write'): void {
    if (pendingFailures.delete(operation)) throw new Error(`injected ${operation} failure`);
  }

  return {
    read: (task) =>
      enqueueTask(() => {
        throwPendingFailure('read');
        return task(createArrayTransaction(data));
      }),
    write: (task, undoId) =>
      enqueueTask(async () => {
        const draft = { ...data };
        const result = await task(createArrayTransaction(draft));
        assertConstraints(draft);
        throwPendingFailure('write');
        undoState = { undoId, data };
        data = draft;
        return result;
      }),
    undo: (undoId) =>
      enqueueTask(async () => {
        if (undoState?.undoId !== undoId) return false;
        throwPendingFailure('write');
        data = undoState.data;
        undoState = null;
        return true;
      }),
    failNextWrite: () => void pendingFailures.add('write'),
    failNextRead: () => void pendingFailures.add('read'),
  };
}
