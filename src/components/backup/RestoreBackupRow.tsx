import type { ReactElement } from 'react';

import { SettingsRow } from '@/components/settings/SettingsRow';
import { ProgressDialog } from '@/components/states/ProgressDialog';
import { useRestoreBackup } from '@/hooks/backup/useRestoreBackup';

import { RestoreDialog } from './RestoreDialog';

const PROGRESS_TITLES = { checking: 'Checking the backup…', restoring: 'Restoring…' };

export function RestoreBackupRow(): ReactElement {
  const { step, chooseFile, addBackup, replaceData, cancelRestore } = useRestoreBackup();
  return (
    <>
      <SettingsRow
        icon="refresh-outline"
        title="Restore from a backup"
        caption="Add or replace data"
        onPress={chooseFile}
      />
      {step?.kind === 'confirming' ? (
        <RestoreDialog
          exportedAt={step.backup.exportedAt}
          preview={step.preview}
          onAdd={() => addBackup(step.backup)}
          onReplace={() => replaceData(step.backup)}
          onCancel={cancelRestore}
        />
      ) : (
        step && <ProgressDialog title={PROGRESS_TITLES[step.kind]} fraction={step.progress} />
      )}
    </>
  );
}
