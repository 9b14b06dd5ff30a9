import { useDataContext } from '@/contexts/DataProvider';
import { usePreferences } from '@/contexts/PreferencesProvider';
import { useServices } from '@/contexts/ServicesContext';
import { useToast } from '@/contexts/ToastProvider';
import { useField, useRouteForm, type RouteForm } from '@/hooks/common/useRouteForm';
import { useWrite } from '@/hooks/common/useWrite';
import { deleteAllData } from '@/services/dataset';
import { DEFAULT_PREFERENCES } from '@/services/preferences';
import { reportHandledError } from '@/services/reportHandledError';
import type { Field } from '@/types/forms';

export const CONFIRMATION_TEXT = 'DELETE';

interface DeleteAllForm {
  form: RouteForm<{ confirmation: string }>;
  confirmation: Field<string>;
  handleDelete: () => void;
}

export function useDeleteAllData(): DeleteAllForm {
  const { repository } = useDataContext();
  const { backupFiles } = useServices();
  const { updatePreferences } = usePreferences();
  const { showToast } = useToast();
  const performWrite = useWrite();
  const form = useRouteForm({ confirmation: '' }, ({ confirmation }) => ({
    confirmation:
      confirmation.trim() === CONFIRMATION_TEXT
        ? null
        : `Type ${CONFIRMATION_TEXT} in capital letters.`,
  }));

  async function deleteEverything(): Promise<void> {
    const isDeleted = await performWrite({
      write: deleteAllData,
      describeResult: () => ({ title: 'All data deleted' }),
      failureTitle: 'Couldn’t delete',
      isBulk: true,
    });
    if (!isDeleted) return;
    updatePreferences(DEFAULT_PREFERENCES);
    try {
      backupFiles.deleteCachedFiles();
      await repository.compact();
      form.closeForm();
    } catch (error) {
      reportHandledError('compact', error);
      showToast({
        tone: 'error',
        title: 'Couldn’t finish deleting',
        detail: 'Your data is gone from the app, but traces may remain in its files. Try again.',
      });
    }
  }

  return {
    form,
    confirmation: useField(form, 'confirmation'),
    handleDelete: () => form.submitForm(deleteEverything),
  };
}
