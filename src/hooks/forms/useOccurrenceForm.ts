import { useMemo } from 'react';

import { useDataContext } from '../../contexts/DataProvider';
import { useToast } from '../../contexts/ToastProvider';
import { deleteOccurrence, editOccurrence, logOccurrence } from '../../services/occurrences';

import {
  buildEntryInput,
  createEntryValues,
  type EntryOptions,
} from '../../utils/forms/entryFields';
import {
  createOccurrenceFormSchema,
  type OccurrenceFormValues,
} from '../../utils/forms/occurrenceForm';
import { createInitialTimeChoice } from '../../utils/forms/timeChoice';
import { createLogToast } from '../createLogToast';
import { useConfirmedDelete } from '../useConfirmedDelete';
import { useProblemPrompts } from '../useProblemPrompts';
import { useValidatedForm, type ValidatedForm } from './useValidatedForm';
import { useWrite } from '../useWrite';
import { useEntryFields, type EntryFields } from './useEntryFields';

interface OccurrenceForm {
  form: ValidatedForm<OccurrenceFormValues>;
  entry: EntryFields;
  handleSave: () => void;
  handleDelete: (occurrenceId: string) => void;
}

export function useOccurrenceForm(options: EntryOptions): OccurrenceForm {
  const { occurrence } = options;
  const { getNow } = useDataContext();
  const { showToast } = useToast();
  const { writeWithReopenPrompt } = useProblemPrompts();
  const performWrite = useWrite();
  const confirmDelete = useConfirmedDelete();
  const schema = useMemo(() => createOccurrenceFormSchema(options, getNow), [options, getNow]);
  const form = useValidatedForm(schema, {
    ...createEntryValues(options),
    time: createInitialTimeChoice(occurrence?.occurredAt),
    note: occurrence?.note ?? '',
  });
  const entry = useEntryFields(form, options);

  function saveOccurrence(values: OccurrenceFormValues): Promise<boolean> {
    const input = {
      ...buildEntryInput(values, options),
      note: values.note,
      occurredAt: values.time.timestamp ?? undefined,
    };
    return performWrite((context) =>
      writeWithReopenPrompt(async (solvedAction) => {
        if (occurrence) {
          await editOccurrence(context, occurrence.id, { ...input, solvedAction });
          showToast({ title: 'Event updated' });
        } else {
          showToast(createLogToast(await logOccurrence(context, { ...input, solvedAction })));
        }
      }),
    );
  }

  return {
    form,
    entry,
    handleSave: () => form.submit(saveOccurrence, entry.confirmTitle),
    handleDelete: (occurrenceId) =>
      form.runAction(() =>
        confirmDelete({
          noun: 'Event',
          title: 'Delete this event?',
          message: 'It will be taken out of your totals. This can’t be undone.',
          deleteRecord: (context) => deleteOccurrence(context, occurrenceId),
        }),
      ),
  };
}
