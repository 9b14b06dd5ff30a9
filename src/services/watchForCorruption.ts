import type { Repository } from '@/types/repository';

import { isDamagedDatabaseError } from './errors';

/** Start-up reads no index page that it does not need, so corruption can first show in any call. */
export function watchForCorruption(
  repository: Repository,
  onCorruption: (error: unknown) => void,
): Repository {
  function handleError(error: unknown): never {
    if (isDamagedDatabaseError(error)) onCorruption(error);
    throw error;
  }
  return {
    read: (task) => repository.read(task).catch(handleError),
    write: (task, undoId) => repository.write(task, undoId).catch(handleError),
    undo: (undoId) => repository.undo(undoId).catch(handleError),
  };
}
