import { useState } from 'react';

import { useDataContext } from '@/contexts/DataProvider';
import { useOverlays } from '@/contexts/OverlayContext';
import { useServices } from '@/contexts/ServicesContext';
import { useLock } from '@/hooks/common/useLock';
import { useWrite, type WriteRequest } from '@/hooks/common/useWrite';
import type { Backup } from '@/services/backup/backupFormat';
import { describeBackupError } from '@/services/backup/describeBackupError';
import { pickBackup } from '@/services/backup/pickBackup';
import { previewRestore } from '@/services/backup/previewRestore';
import { addDataset, replaceDataset } from '@/services/dataset';
import { reportHandledError } from '@/services/reportHandledError';
import type { RestorePreview } from '@/types/restorePreview';
import { summarizeCounts } from '@/utils/backup/restoreText';

export type RestoreStep =
  | { kind: 'checking' | 'restoring'; progress: number }
  | { kind: 'confirming'; backup: Backup; preview: RestorePreview };

interface RestoreBackup {
  step: RestoreStep | null;
  chooseFile: () => void;
  addBackup: (backup: Backup) => void;
  replaceData: (backup: Backup) => void;
  cancelRestore: () => void;
}

export function useRestoreBackup(): RestoreBackup {
  const context = useDataContext();
  const { backupFiles } = useServices();
  const { showDialog } = useOverlays();
  const { runWithLock } = useLock();
  const performWrite = useWrite();
  const [step, setStep] = useState<RestoreStep | null>(null);

  function showFailure(error: unknown, cause: string): null {
    reportHandledError('check a backup', error);
    setStep(null);
    void showDialog({
      title: 'Couldn’t restore',
      message: `${cause} Your data hasn’t changed.`,
      choices: [{ value: true, label: 'OK', variant: 'secondary' }],
      cancelLabel: null,
    });
    return null;
  }

  async function chooseBackup(): Promise<void> {
    const backup = await pickBackup(backupFiles, (progress) =>
      setStep({ kind: 'checking', progress }),
    ).catch((error) => showFailure(error, describeBackupError(error)));
    if (!backup) return;
    const preview = await previewRestore(context, backup.dataset).catch((error) =>
      showFailure(error, 'The backup is fine, but the data on this phone couldn’t be read.'),
    );
    if (preview) setStep({ kind: 'confirming', backup, preview });
  }

  function showProgress(progress: number): void {
    setStep({ kind: 'restoring', progress });
  }

  function performRestore<Result>(request: WriteRequest<Result>): void {
    void runWithLock(async () => {
      showProgress(0);
      await performWrite({ ...request, failureTitle: 'Couldn’t restore the backup', isBulk: true });
      setStep(null);
    });
  }

  return {
    step,
    chooseFile: () => runWithLock(chooseBackup),
    addBackup: ({ dataset }) =>
      performRestore({
        write: (writeContext) => addDataset(writeContext, dataset, showProgress),
        describeResult(addedCounts) {
          const summary = summarizeCounts(addedCounts);
          return summary
            ? { title: 'Backup added', detail: `This phone gained ${summary}.` }
            : { title: 'Nothing new to add', detail: 'This phone already had all of it.' };
        },
      }),
    replaceData: ({ dataset }) =>
      performRestore({
        write: (writeContext) => replaceDataset(writeContext, dataset, showProgress),
        describeResult: () => ({ title: 'Backup restored' }),
      }),
    cancelRestore: () => setStep(null),
  };
}
