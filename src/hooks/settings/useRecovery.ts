import { useState } from 'react';

import { STORAGE_FULL_MESSAGE } from '@/constants/messages';
import { useOverlays } from '@/contexts/OverlayContext';
import { useReopenDatabase } from '@/contexts/ReopenDatabaseContext';
import { useServices } from '@/contexts/ServicesContext';
import { useToast } from '@/contexts/ToastProvider';
import { useLock } from '@/hooks/common/useLock';
import { describeBackupError } from '@/services/backup/describeBackupError';
import { pickBackup } from '@/services/backup/pickBackup';
import { isDamagedDatabaseError, isDiskFullError } from '@/services/errors';
import { repairDatabase, resetDatabase } from '@/services/recovery';
import { reportHandledError } from '@/services/reportHandledError';
import { formatRelativeDate } from '@/utils/format/formatDate';
import { formatCount } from '@/utils/format/formatNumber';

interface Progress {
  title: string;
  fraction: number;
}

interface Recovery {
  progress: Progress | null;
  retryOpen: () => void;
  repairDatabase: () => void;
  restoreBackup: () => void;
  startAgain: () => void;
}

interface Replacement {
  /** A repair resolves to the number of records that it left out. */
  replaceDatabase: (onProgress: (fraction: number) => void) => Promise<number | void>;
  progressTitle: string;
  successTitle: string;
  failureTitle: string;
}

const SET_ASIDE_MESSAGE = 'The damaged database is set aside, not deleted.';

function describeReplacementError(error: unknown): string {
  if (isDiskFullError(error)) return STORAGE_FULL_MESSAGE;
  if (isDamagedDatabaseError(error))
    return 'The damage reaches your history. Restore a backup instead.';
  return 'Unsnag couldn’t write a new database. Check that your phone has free storage.';
}

/** The actions of the database error screen. */
export function useRecovery(): Recovery {
  const { database, backupFiles } = useServices();
  const reopenDatabase = useReopenDatabase();
  const { showDialog } = useOverlays();
  const { showToast } = useToast();
  const { runWithLock } = useLock();
  const [progress, setProgress] = useState<Progress | null>(null);

  async function showFailure(title: string, cause: string, error: unknown): Promise<null> {
    reportHandledError('recovery', error);
    setProgress(null);
    await showDialog({
      title,
      message: `${cause} Nothing has been changed.`,
      choices: [{ value: true, label: 'OK', variant: 'secondary' }],
      cancelLabel: null,
    });
    return null;
  }

  async function runReplacement(replacement: Replacement): Promise<void> {
    const { replaceDatabase, progressTitle, successTitle, failureTitle } = replacement;
    const showProgress = (fraction: number): void =>
      setProgress({ title: progressTitle, fraction });
    showProgress(0);
    let skippedCount: number | void;
    try {
      skippedCount = await replaceDatabase(showProgress);
    } catch (error) {
      await showFailure(failureTitle, describeReplacementError(error), error);
      return;
    }
    await reopenDatabase();
    const detail = skippedCount
      ? `${formatCount(skippedCount, 'damaged record')} left out`
      : undefined;
    showToast({ title: successTitle, detail });
  }

  async function restoreBackup(): Promise<void> {
    const backup = await pickBackup(backupFiles, (fraction) =>
      setProgress({ title: 'Checking the backup…', fraction }),
    ).catch((error) =>
      showFailure('Couldn’t restore this file', describeBackupError(error), error),
    );
    setProgress(null);
    if (!backup) return;
    const { dataset, exportedAt } = backup;
    const occurrenceCountText = formatCount(dataset.occurrences.length, 'event');
    const isConfirmed = await showDialog({
      title: 'Restore this backup?',
      message: `It was saved ${formatRelativeDate(exportedAt, new Date())} and holds ${occurrenceCountText}. Anything logged since then won’t be in Unsnag. ${SET_ASIDE_MESSAGE}`,
      choices: [{ value: true, label: 'Restore', variant: 'primary' }],
    });
    if (!isConfirmed) return;
    await runReplacement({
      replaceDatabase: (onProgress) => database.replace(dataset, onProgress),
      progressTitle: 'Restoring…',
      successTitle: 'Backup restored',
      failureTitle: 'Couldn’t restore the backup',
    });
  }

  async function startAgain(): Promise<void> {
    const isConfirmed = await showDialog({
      title: 'Start again?',
      message: `Unsnag opens with no events, problems or presets. You can still restore a backup from Settings. ${SET_ASIDE_MESSAGE}`,
      choices: [{ value: true, label: 'Start with no data', variant: 'danger' }],
    });
    if (!isConfirmed) return;
    await runReplacement({
      replaceDatabase: () => resetDatabase(database),
      progressTitle: 'Starting again…',
      successTitle: 'Ready to start again',
      failureTitle: 'Couldn’t start again',
    });
  }

  async function repairData(): Promise<void> {
    const isConfirmed = await showDialog({
      title: 'Repair your data?',
      message: `Your history is copied into a new database. ${SET_ASIDE_MESSAGE} Any records that Unsnag had skipped stay in it, and Settings stops counting them.`,
      choices: [{ value: true, label: 'Repair', variant: 'primary' }],
    });
    if (!isConfirmed) return;
    await runReplacement({
      replaceDatabase: (onProgress) => repairDatabase(database, onProgress),
      progressTitle: 'Repairing…',
      successTitle: 'Your data is repaired',
      failureTitle: 'Couldn’t repair your data',
    });
  }

  return {
    progress,
    retryOpen: () => runWithLock(reopenDatabase),
    repairDatabase: () => runWithLock(repairData),
    restoreBackup: () => runWithLock(restoreBackup),
    startAgain: () => runWithLock(startAgain),
  };
}
