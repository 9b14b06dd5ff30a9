import { useState } from 'react';
import { Keyboard } from 'react-native';

import { usePreferences } from '@/contexts/PreferencesProvider';
import { useReopenDatabase } from '@/contexts/ReopenDatabaseContext';
import { useServices } from '@/contexts/ServicesContext';
import { useToast } from '@/contexts/ToastProvider';
import { useField, useRouteForm, type RouteForm } from '@/hooks/common/useRouteForm';
import { DEFAULT_PREFERENCES } from '@/services/preferences';
import { reportHandledError } from '@/services/reportHandledError';
import type { Field } from '@/types/forms';

export const CONFIRMATION_TEXT = 'DELETE';

interface DeleteAllForm {
  form: RouteForm<{ confirmation: string }>;
  confirmation: Field<string>;
  isDeleting: boolean;
  handleDelete: () => void;
}

export function useDeleteAllData(): DeleteAllForm {
  const { database, backupFiles } = useServices();
  const reopenDatabase = useReopenDatabase();
  const { updatePreferences } = usePreferences();
  const { showToast } = useToast();
  const [isDeleting, setIsDeleting] = useState(false);
  const form = useRouteForm({ confirmation: '' }, ({ confirmation }) => ({
    confirmation:
      confirmation.trim() === CONFIRMATION_TEXT
        ? null
        : `Type ${CONFIRMATION_TEXT} in capital letters.`,
  }));

  async function deleteAllData(): Promise<void> {
    Keyboard.dismiss();
    setIsDeleting(true);
    try {
      backupFiles.deleteCachedFiles();
      await database.delete();
    } catch (error) {
      reportHandledError('deleteAllData', error);
      setIsDeleting(false);
      showToast({
        tone: 'error',
        title: 'Couldn’t delete',
        detail: 'Your data is still on this phone. Please try again.',
      });
      return;
    }
    // Reopening remounts the navigator, which closes this form and resets every search and filter.
    await reopenDatabase();
    showToast({ title: 'All data deleted' });
    updatePreferences(DEFAULT_PREFERENCES);
  }

  return {
    form,
    confirmation: useField(form, 'confirmation'),
    isDeleting,
    handleDelete: () => form.submitForm(deleteAllData),
  };
}
