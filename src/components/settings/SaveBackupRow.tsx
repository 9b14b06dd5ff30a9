import type { ReactElement } from 'react';

import { useSaveBackup } from '../../hooks/useSaveBackup';
import { SettingsRow } from './SettingsRow';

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
