import type { ReactElement } from 'react';

import { QueryContent } from '../components/common/QueryContent';
import { Screen } from '../components/common/Screen';
import { OccurrenceForm } from '../components/log/OccurrenceForm';
import { useOccurrenceFormData } from '../hooks/formQueries';
import type { RootScreenProps } from '../types/navigation';

export function LogEventScreen({ route }: RootScreenProps<'LogEvent'>): ReactElement {
  const query = useOccurrenceFormData(route.params);
  return (
    <Screen kind="modal" title={route.params?.occurrenceId ? 'Edit event' : 'Log event'}>
      <QueryContent query={query}>{(options) => <OccurrenceForm options={options} />}</QueryContent>
    </Screen>
  );
}
