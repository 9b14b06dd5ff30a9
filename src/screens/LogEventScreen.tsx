import type { ReactElement } from 'react';

import { Screen } from '@/components/common/Screen';
import { OccurrenceForm } from '@/components/occurrences/OccurrenceForm';
import { QueryContent } from '@/components/states/QueryContent';
import { useOccurrenceFormData } from '@/hooks/formQueries';
import type { RootScreenProps } from '@/types/navigation';

export function LogEventScreen({ route }: RootScreenProps<'LogEvent'>): ReactElement {
  const query = useOccurrenceFormData(route.params);
  return (
    <Screen kind="modal" title={route.params?.occurrenceId ? 'Edit event' : 'Log event'}>
      <QueryContent query={query}>{(options) => <OccurrenceForm options={options} />}</QueryContent>
    </Screen>
  );
}
