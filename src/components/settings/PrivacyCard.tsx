import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { AppText, Caption } from '@/components/common/AppText';
import { Card, CardHeading } from '@/components/common/Card';
import { Column } from '@/components/common/Layout';

const DEVICE_BACKUP_NOTE =
  Platform.OS === 'ios'
    ? 'If you back up this iPhone to iCloud or a computer, that backup includes your Unsnag data.'
    : 'Your data is left out of the phone’s cloud backup, so save a backup before you switch phones.';

export function PrivacyCard(): ReactElement {
  return (
    <Card>
      <Column gap="sm">
        <CardHeading icon="lock-closed-outline" label="Privacy" />
        <AppText variant="label" isCentered>
          Unsnag keeps what you log on this phone. It has no account, no ads and no tracking, and it
          never goes online.
        </AppText>
        <Caption isCentered>
          {DEVICE_BACKUP_NOTE} Files that you save or export are not encrypted.
        </Caption>
      </Column>
    </Card>
  );
}
