import type { ReactElement } from 'react';

import { SettingsRow } from '@/components/settings/SettingsRow';
import { useSaveBackup } from '@/hooks/backup/useSaveBackup';

export function SaveBackupRow(): ReactElement {
  const { isSaving, saveBackup } = useSaveBackup();
  return (
    <SettingsRow
      icon="share-outline"
      title="Save a backup"
      isBusy={isSaving}
      onPress={saveBackup}
    />
  );
}
