import type { ReactElement } from 'react';

import { SettingsRow, type SettingsRowProps } from '@/components/settings/SettingsRow';
import { useExport, type ExportKind } from '@/hooks/backup/useExport';

const ROW_CONTENTS: Record<ExportKind, Pick<SettingsRowProps, 'icon' | 'title' | 'caption'>> = {
  backup: { icon: 'archive-outline', title: 'Save a backup', caption: 'Everything, in one file' },
  csv: { icon: 'grid-outline', title: 'Export events (CSV)', caption: 'For a spreadsheet' },
};

export function ExportRow({ kind }: { kind: ExportKind }): ReactElement {
  const { isExporting, startExport } = useExport(kind);
  return <SettingsRow {...ROW_CONTENTS[kind]} isBusy={isExporting} onPress={startExport} />;
}
