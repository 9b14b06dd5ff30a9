import type { Timestamp } from '@/types/model';
import type { DataContext, Transaction } from '@/types/repository';

/** What the steps of one use case share: its transaction and a single reading of the clock. */
export interface WriteScope {
  transaction: Transaction;
  now: Date;
  timestamp: Timestamp;
  createId(): string;
}

export function runWrite<Result>(
  context: DataContext,
  task: (scope: WriteScope) => Promise<Result>,
): Promise<Result> {
  const now = context.getNow();
  return context.repository.write(
    (transaction) =>
      task({ transaction, now, timestamp: now.toISOString(), createId: context.createId }),
    context.undoId,
  );
}
