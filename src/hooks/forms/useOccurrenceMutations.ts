import { useToast } from '@/contexts/ToastProvider';
import { useWrite } from '@/hooks/common/useWrite';
import { createLogToast } from '@/hooks/createLogToast';
import { useProblemPrompts } from '@/hooks/problems/useProblemPrompts';
import { useConfirmedDelete } from '@/hooks/useConfirmedDelete';
import { deleteOccurrence, editOccurrence, logOccurrence } from '@/services/occurrences';
import { buildEntryInput, type EntryOptions } from '@/utils/forms/entryFields';
import type { OccurrenceFormValues } from '@/utils/forms/occurrenceForm';

/** Each function resolves to whether the change was saved. */
interface OccurrenceMutations {
  saveOccurrence: (values: OccurrenceFormValues) => Promise<boolean>;
  confirmDeletion: (occurrenceId: string) => Promise<boolean>;
}

export function useOccurrenceMutations(options: EntryOptions): OccurrenceMutations {
  const { occurrence } = options;
  const { showToast } = useToast();
  const { writeWithReopenPrompt } = useProblemPrompts();
  const performWrite = useWrite();
  const confirmDelete = useConfirmedDelete();

  return {
    saveOccurrence(values) {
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
    },

    confirmDeletion: (occurrenceId) =>
      confirmDelete({
        noun: 'Event',
        title: 'Delete this event?',
        message: 'It will be taken out of your totals. This can’t be undone.',
        deleteRecord: (context) => deleteOccurrence(context, occurrenceId),
      }),
  };
}
