import { useMemo } from 'react';

import { useDataContext } from '@/contexts/DataProvider';
import { useValidatedForm, type ValidatedForm } from '@/hooks/forms/useValidatedForm';
import { createEntryValues, type EntryOptions } from '@/utils/forms/entryFields';
import {
  createOccurrenceFormSchema,
  type OccurrenceFormValues,
} from '@/utils/forms/occurrenceForm';
import { createInitialTimeChoice } from '@/utils/forms/timeChoice';

export function useOccurrenceForm(options: EntryOptions): ValidatedForm<OccurrenceFormValues> {
  const { getNow } = useDataContext();
  const schema = useMemo(() => createOccurrenceFormSchema(options, getNow), [options, getNow]);
  return useValidatedForm(schema, {
    ...createEntryValues(options),
    time: createInitialTimeChoice(options.occurrence?.occurredAt),
    note: options.occurrence?.note ?? '',
  });
}
