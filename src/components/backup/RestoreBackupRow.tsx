import type { ReactElement } from 'react';

import { SettingsRow } from '@/components/settings/SettingsRow';
import { useRestoreBackup } from '@/hooks/backup/useRestoreBackup';

import { RestoreDialog } from './RestoreDialog';

export function RestoreBackupRow(): ReactElement {
  const { step, chooseFile, confirmRestore, cancelRestore } = useRestoreBackup();
  return (
    <>
      <SettingsRow icon="download-outline" title="Restore from a backup" onPress={chooseFile} />
      {step && <RestoreDialog step={step} onConfirm={confirmRestore} onCancel={cancelRestore} />}
    </>
  );
}
