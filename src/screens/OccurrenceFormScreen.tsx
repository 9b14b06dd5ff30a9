import type { ReactElement } from 'react';

import { Screen } from '@/components/common/Screen';
import { CategoryField } from '@/components/forms/CategoryField';
import { ContextField } from '@/components/forms/ContextField';
import { DeleteButton } from '@/components/forms/DeleteButton';
import { FormBody } from '@/components/forms/FormBody';
import { NoteField } from '@/components/forms/LabeledTextField';
import { MinutesField } from '@/components/forms/MinutesField';
import { SeverityField } from '@/components/forms/SeverityField';
import { TimeField } from '@/components/forms/TimeField';
import { ProblemField } from '@/components/problemField/ProblemField';
import { QueryContent } from '@/components/states/QueryContent';
import {
  useOccurrenceForm,
  useOccurrenceFormData,
  type OccurrenceFormData,
} from '@/hooks/occurrences/useOccurrenceForm';
import type { RootScreenProps } from '@/types/navigation';
import type { TimeShortcut } from '@/utils/forms/timeChoice';

const TIME_SHORTCUTS: TimeShortcut[] = ['now', 'hourAgo', 'yesterday'];

function OccurrenceForm({ data }: { data: OccurrenceFormData }): ReactElement {
  const { form, fields, handleSave, handleDelete } = useOccurrenceForm(data);
  const { occurrence, backDatedTime } = data;
  return (
    <FormBody form={form} onSave={handleSave}>
      <ProblemField {...fields.problem} />
      <MinutesField {...fields.minutes} />
      <TimeField
        {...fields.time}
        title="When"
        shortcuts={TIME_SHORTCUTS}
        previousTime={occurrence ? undefined : backDatedTime}
      />
      <SeverityField {...fields.severity} />
      <CategoryField {...fields.category} />
      <ContextField {...fields.context} />
      <NoteField {...fields.note} />
      {occurrence && <DeleteButton label="Delete event" onPress={() => handleDelete(occurrence)} />}
    </FormBody>
  );
}

export function OccurrenceFormScreen({ route }: RootScreenProps<'OccurrenceForm'>): ReactElement {
  const query = useOccurrenceFormData(route.params);
  return (
    <Screen kind="modal" title={route.params?.occurrenceId ? 'Edit event' : 'Log event'}>
      <QueryContent query={query}>{(data) => <OccurrenceForm data={data} />}</QueryContent>
    </Screen>
  );
}
