import type { ReactElement } from 'react';

import { useRestoreBackup } from '../../hooks/useRestoreBackup';
import { RestoreDialog } from './RestoreDialog';
import { SettingsRow } from './SettingsRow';

export function RestoreBackupRow(): ReactElement {
  const { step, chooseFile, confirmRestore, cancelRestore } = useRestoreBackup();
  return (
    <>
      <SettingsRow icon="download-outline" title="Restore from a backup" onPress={chooseFile} />
      {step && <RestoreDialog step={step} onConfirm={confirmRestore} onCancel={cancelRestore} />}
    </>
  );
}
