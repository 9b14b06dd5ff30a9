import { useState } from 'react';

import { useDataContext } from '@/contexts/DataProvider';
import { useOverlays } from '@/contexts/OverlayContext';
import { useServices } from '@/contexts/ServicesContext';
import { useLock } from '@/hooks/common/useLock';
import { useWrite } from '@/hooks/common/useWrite';
import { BackupError, type Backup } from '@/services/backup/backupFormat';
import { describeBackupError } from '@/services/backup/describeBackupError';
import { readBackup } from '@/services/backup/readBackup';
import { replaceDataset } from '@/services/dataset';
import type { RecordCounts } from '@/types/model';

export type RestoreStep =
  | { kind: 'checking' | 'restoring'; progress: number }
  | { kind: 'confirming'; backup: Backup; currentCounts: RecordCounts };

interface RestoreBackup {
  step: RestoreStep | null;
  chooseFile: () => void;
  confirmRestore: () => void;
  cancelRestore: () => void;
}

export function useRestoreBackup(): RestoreBackup {
  const { repository } = useDataContext();
  const { backupFiles } = useServices();
  const { showDialog } = useOverlays();
  const { runWithLock } = useLock();
  const performWrite = useWrite();
  const [step, setStep] = useState<RestoreStep | null>(null);

  async function pickBackup(): Promise<Backup | null> {
    const file = await backupFiles.pickFile();
    if (!file) return null;
    setStep({ kind: 'checking', progress: 0 });
    try {
      return await readBackup(file, (progress) => setStep({ kind: 'checking', progress }));
    } finally {
      file.release();
    }
  }

  async function chooseBackup(): Promise<void> {
    try {
      const backup = await pickBackup();
      if (!backup) return;
      const currentCounts = await repository.read((reader) => reader.countRecords());
      setStep({ kind: 'confirming', backup, currentCounts });
    } catch (error) {
      setStep(null);
      const cause =
        error instanceof BackupError
          ? describeBackupError(error.rejection)
          : 'The file couldn’t be read.';
      await showDialog({
        title: 'Couldn’t restore this file',
        message: `${cause} Your data hasn’t changed.`,
        choices: [{ value: true, label: 'OK', variant: 'secondary' }],
        cancelLabel: null,
      });
    }
  }

  async function restoreBackup(): Promise<void> {
    if (step?.kind !== 'confirming') return;
    const showProgress = (progress: number): void => setStep({ kind: 'restoring', progress });
    showProgress(0);
    await performWrite({
      write: (context) => replaceDataset(context, step.backup.dataset, showProgress),
      describeResult: () => ({ title: 'Backup restored' }),
      failureTitle: 'Couldn’t restore the backup',
      isBulk: true,
    });
    setStep(null);
  }

  return {
    step,
    chooseFile: () => runWithLock(chooseBackup),
    confirmRestore: () => runWithLock(restoreBackup),
    cancelRestore: () => setStep(null),
  };
}
