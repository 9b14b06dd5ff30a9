import type { ReactElement } from 'react';

import { ExportRow } from '@/components/backup/ExportRow';
import { RestoreBackupRow } from '@/components/backup/RestoreBackupRow';
import { Caption } from '@/components/common/AppText';
import { CardList } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { Screen } from '@/components/common/Screen';
import { ScrollContent } from '@/components/common/ScrollContent';
import { Section } from '@/components/common/Section';
import { SegmentedControl, type Segment } from '@/components/forms/SegmentedControl';
import { PrivacyCard } from '@/components/settings/PrivacyCard';
import { SettingsRow } from '@/components/settings/SettingsRow';
import { QueryContent } from '@/components/states/QueryContent';
import { APP_VERSION } from '@/constants/version';
import { usePreferences } from '@/contexts/PreferencesProvider';
import { useRootNavigation } from '@/hooks/common/useRootNavigation';
import { useStorageCounts } from '@/hooks/settings/useStorageCounts';
import type { ThemePreference } from '@/types/preferences';
import { formatCount } from '@/utils/format/formatNumber';

const THEME_SEGMENTS: Segment<ThemePreference>[] = [
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
  { value: 'system', label: 'System' },
];

function SkippedRowsNotice({ rowCount }: { rowCount: number }): ReactElement {
  return (
    <Notice icon="warning-outline" tone="negative">
      {formatCount(rowCount, 'damaged record was', 'damaged records were')} skipped. Skipped records
      stay on this phone, but are left out of lists, totals and backups.
    </Notice>
  );
}

export function SettingsScreen(): ReactElement {
  const { navigate } = useRootNavigation();
  const { theme, updatePreferences } = usePreferences();
  const query = useStorageCounts();
  const counts = query.data;

  return (
    <Screen kind="tab" title="Settings">
      <ScrollContent>
        <Section title="Appearance">
          <SegmentedControl
            label="Appearance"
            segments={THEME_SEGMENTS}
            value={theme}
            onChange={(value) => updatePreferences({ theme: value })}
          />
        </Section>
        <Section title="Logging">
          <CardList>
            <SettingsRow
              icon="flash-outline"
              title="Presets"
              count={counts?.presets}
              onPress={() => navigate('Presets')}
            />
            <SettingsRow
              icon="pricetags-outline"
              title="Categories"
              count={counts?.categories}
              onPress={() => navigate('Categories')}
            />
          </CardList>
        </Section>
        <Section title="Your data">
          {!query.isPending && (
            <QueryContent query={query} isInline>
              {({ quarantinedRows }) =>
                quarantinedRows > 0 && <SkippedRowsNotice rowCount={quarantinedRows} />
              }
            </QueryContent>
          )}
          <CardList>
            <ExportRow kind="backup" />
            <RestoreBackupRow />
            <ExportRow kind="csv" />
          </CardList>
        </Section>
        <PrivacyCard />
        <CardList>
          <SettingsRow
            icon="trash-outline"
            title="Delete all data"
            isDestructive
            onPress={() => navigate('DeleteAllData')}
          />
        </CardList>
        <Caption isCentered>Unsnag {APP_VERSION}</Caption>
      </ScrollContent>
    </Screen>
  );
}
