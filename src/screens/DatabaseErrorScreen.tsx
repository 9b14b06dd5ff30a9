import type { ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { OverlayHost } from '@/components/overlays/OverlayHost';
import { TapGuardLayer } from '@/components/overlays/TapGuardLayer';
import { ErrorScreen } from '@/components/states/ErrorScreen';
import { ProgressDialog } from '@/components/states/ProgressDialog';
import { STORAGE_FULL_MESSAGE } from '@/constants/messages';
import type { DatabaseFailure } from '@/hooks/common/useStartup';
import { useRecovery } from '@/hooks/settings/useRecovery';
import { isDamagedDatabaseError, isDiskFullError, UnsupportedSchemaError } from '@/services/errors';

interface DatabaseErrorScreenProps {
  failure: DatabaseFailure;
}

function describeFailure({ error, canRepair }: DatabaseFailure): [title: string, advice: string] {
  if (error instanceof UnsupportedSchemaError) {
    return [
      'Your data needs a newer Unsnag',
      'It was saved by a later version of the app. Update Unsnag to open it.',
    ];
  }
  if (isDamagedDatabaseError(error)) {
    return [
      'Unsnag’s database is damaged',
      canRepair
        ? 'Your history can still be read. A repair copies it into a new database.'
        : 'It can’t be read. A backup brings back your history up to the day you saved it.',
    ];
  }
  return [
    'Couldn’t open your data',
    isDiskFullError(error)
      ? STORAGE_FULL_MESSAGE
      : 'Unsnag can’t reach your phone’s storage. Check that it has free space, or restart your phone.',
  ];
}

function FailureContent({ failure }: DatabaseErrorScreenProps): ReactElement {
  const { progress, retryOpen, repairDatabase, restoreBackup, startAgain } = useRecovery();
  const { error, canRepair } = failure;
  const [title, advice] = describeFailure(failure);
  return (
    <>
      <ErrorScreen title={title} message={`${advice} Nothing has been deleted.`}>
        {canRepair && <Button label="Repair my data" onPress={repairDatabase} />}
        <Button
          label="Try again"
          variant={canRepair ? 'secondary' : 'primary'}
          onPress={retryOpen}
        />
        {isDamagedDatabaseError(error) && (
          <>
            <Button label="Restore from a backup" variant="secondary" onPress={restoreBackup} />
            <Button label="Start again" variant="plain" onPress={startAgain} />
          </>
        )}
      </ErrorScreen>
      {progress && <ProgressDialog {...progress} />}
    </>
  );
}

/** Replaces the navigator, so it mounts the layers that `RouteLayout` gives a route. */
export function DatabaseErrorScreen({ failure }: DatabaseErrorScreenProps): ReactElement {
  return (
    <TapGuardLayer>
      <OverlayHost>
        <FailureContent failure={failure} />
      </OverlayHost>
    </TapGuardLayer>
  );
}
