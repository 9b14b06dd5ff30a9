import { useQueryClient } from '@tanstack/react-query';

import { useDataContext } from '@/contexts/DataProvider';
import { usePreferences } from '@/contexts/PreferencesProvider';
import { useServices } from '@/contexts/ServicesContext';
import { useToast } from '@/contexts/ToastProvider';
import { useWrite } from '@/hooks/common/useWrite';
import { deleteAllData } from '@/services/dataset';
import { DEFAULT_PREFERENCES } from '@/services/preferences';

/** Returns a function that resolves to true when the data and every copy of it are gone. */
export function useDeleteAllData(): () => Promise<boolean> {
  const { repository } = useDataContext();
  const { backupFiles } = useServices();
  const { updatePreferences } = usePreferences();
  const { showToast } = useToast();
  const queryClient = useQueryClient();
  const performWrite = useWrite();

  return async () => {
    if (!(await performWrite(deleteAllData, 'Couldn’t delete'))) return false;
    // Cached results would show the deleted data on each tab until its refetch completes.
    void queryClient.resetQueries();
    updatePreferences(DEFAULT_PREFERENCES);
    try {
      backupFiles.deleteCachedFiles();
      await repository.compact();
    } catch {
      showToast({
        tone: 'error',
        title: 'Couldn’t finish deleting',
        detail: 'Your data is gone from the app, but traces may remain in its files. Try again.',
      });
      return false;
    }
    showToast({ title: 'All data deleted' });
    return true;
  };
}
