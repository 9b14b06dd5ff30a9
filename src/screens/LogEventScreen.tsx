import type { ReactElement } from 'react';

import { QueryContent } from '../components/common/QueryContent';
import { Screen } from '../components/common/Screen';
import { OccurrenceForm } from '../components/log/OccurrenceForm';
import { useSnapshotQuery } from '../hooks/useRepositoryQuery';
import { loadEntryOptions } from '../services/queries/formData';
import type { RootScreenProps } from '../types/navigation';

export function LogEventScreen({ route }: RootScreenProps<'LogEvent'>): ReactElement {
  const { occurrenceId, template } = route.params ?? {};
  const query = useSnapshotQuery(async (reader, now) => ({
    ...(await loadEntryOptions(reader, now, occurrenceId)),
    template,
  }));
  return (
    <Screen kind="modal" title={occurrenceId ? 'Edit event' : 'Log event'}>
      <QueryContent query={query}>{(options) => <OccurrenceForm options={options} />}</QueryContent>
    </Screen>
  );
}
