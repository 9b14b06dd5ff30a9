import { useOverlays } from '@/contexts/OverlayContext';
import { useToast } from '@/contexts/ToastProvider';
import { useWrite } from '@/hooks/common/useWrite';
import type { DataContext } from '@/types/repository';

interface DeleteRequest {
  /** What users call the record, capitalized: "Event", "Preset". */
  noun: string;
  title: string;
  message: string;
  deleteRecord: (context: DataContext) => Promise<void>;
}

/** Returns a function that asks, deletes and resolves to whether the record was deleted. */
export function useConfirmedDelete(): (request: DeleteRequest) => Promise<boolean> {
  const { showDialog } = useOverlays();
  const { showToast } = useToast();
  const performWrite = useWrite();

  return async ({ noun, title, message, deleteRecord }) => {
    const choices = [{ value: true, label: 'Delete', variant: 'danger' } as const];
    if (!(await showDialog({ title, message, choices }))) return false;
    const isDeleted = await performWrite(deleteRecord, 'Couldn’t delete');
    if (isDeleted) showToast({ title: `${noun} deleted` });
    return isDeleted;
  };
}
