import { TEXT_LENGTHS } from '@/constants/limits';
import { useFormQuery, type QueryState } from '@/hooks/common/useRepositoryQuery';
import { useField, useRouteForm, type RouteForm } from '@/hooks/common/useRouteForm';
import { useWrite } from '@/hooks/common/useWrite';
import { usePrompts } from '@/hooks/problems/usePrompts';
import { useTemplateFields, type TemplateFields } from '@/hooks/problems/useTemplateFields';
import { requireRecord } from '@/services/guards';
import {
  deleteOccurrence,
  editOccurrence,
  logOccurrence,
  type LogResult,
} from '@/services/occurrences';
import { loadTemplateFormData, type TemplateFormData } from '@/services/queries/formData';
import type { ProblemOption } from '@/types/aggregates';
import type { Field, FieldErrors } from '@/types/forms';
import type { Occurrence } from '@/types/model';
import type { OccurrenceTemplate, RootStackParamList } from '@/types/navigation';
import type { DataContext } from '@/types/repository';
import { describeLog } from '@/utils/format/describeLog';
import { findTextError } from '@/utils/forms/fieldErrors';
import {
  createTemplateValues,
  findTemplateErrors,
  type ProblemChoice,
  type TemplateValues,
} from '@/utils/forms/templateFields';
import {
  createInitialTimeChoice,
  findFutureTimeError,
  type TimeChoice,
} from '@/utils/forms/timeChoice';

interface OccurrenceFormValues extends TemplateValues {
  time: TimeChoice;
  note: string;
}

export interface OccurrenceFormData extends TemplateFormData {
  /** The occurrence being edited. */
  occurrence?: Occurrence;
  template?: Partial<OccurrenceTemplate>;
}

interface OccurrenceForm {
  form: RouteForm<OccurrenceFormValues>;
  fields: TemplateFields & { time: Field<TimeChoice>; note: Field<string> };
  handleSave: () => void;
  handleDelete: (occurrence: Occurrence) => void;
}

export function useOccurrenceFormData({
  occurrenceId,
  template,
}: RootStackParamList['OccurrenceForm'] = {}): QueryState<OccurrenceFormData> {
  return useFormQuery({
    queryKey: ['occurrenceForm', occurrenceId, template],
    async loadData(reader, now) {
      const occurrence = occurrenceId
        ? requireRecord(await reader.findOccurrence(occurrenceId), 'occurrence', occurrenceId)
        : undefined;
      const data = await loadTemplateFormData(reader, now, (occurrence ?? template)?.problemId);
      return { ...data, occurrence, template };
    },
  });
}

function findErrors(values: OccurrenceFormValues): FieldErrors<OccurrenceFormValues> {
  return {
    ...findTemplateErrors(values),
    time: findFutureTimeError(values.time, new Date()),
    note: findTextError(values.note, TEXT_LENGTHS.occurrenceNote),
  };
}

export function useOccurrenceForm(data: OccurrenceFormData): OccurrenceForm {
  const { occurrence, template, problem: initialProblem } = data;
  const form = useRouteForm(
    {
      ...createTemplateValues(initialProblem, occurrence ?? template),
      time: createInitialTimeChoice(occurrence?.occurredAt),
      note: occurrence?.note ?? '',
    },
    findErrors,
  );
  const { fields, buildInput, confirmProblem, confirmEditedProblem } = useTemplateFields(
    form,
    data,
  );
  const time = useField(form, 'time');
  const note = useField(form, 'note');
  const { writeWithReopenPrompt } = usePrompts();
  const performWrite = useWrite();
  const occurredAt = time.value.timestamp ?? undefined;

  async function addOccurrence(context: DataContext, choice: ProblemChoice): Promise<LogResult> {
    const input = {
      ...(await buildInput(await confirmProblem(choice))),
      note: note.value,
      occurredAt,
    };
    return writeWithReopenPrompt(
      (solvedAction) => logOccurrence(context, { ...input, solvedAction }),
      occurredAt,
    );
  }

  async function updateOccurrence(
    context: DataContext,
    id: string,
    storedProblem: ProblemOption,
    choice: ProblemChoice,
  ): Promise<boolean> {
    const { problem, problemTitle } = await confirmEditedProblem(choice, storedProblem);
    const input = { ...(await buildInput(problem)), problemTitle, note: note.value, occurredAt };
    await writeWithReopenPrompt(
      (solvedAction) => editOccurrence(context, id, { ...input, solvedAction }),
      occurredAt,
    );
    return problemTitle !== undefined;
  }

  function saveOccurrence({ problem }: OccurrenceFormValues): Promise<boolean> {
    const onSuccess = form.closeForm;
    if (!occurrence || !initialProblem) {
      return performWrite({
        write: (context) => addOccurrence(context, problem),
        describeResult: describeLog,
        onSuccess,
      });
    }
    return performWrite({
      write: (context) => updateOccurrence(context, occurrence.id, initialProblem, problem),
      describeResult: (isRenamed) => ({ title: isRenamed ? 'Problem renamed' : 'Event updated' }),
      onSuccess,
    });
  }

  return {
    form,
    fields: { ...fields, time, note },
    handleSave: () => form.submitForm(saveOccurrence),
    handleDelete: ({ id }) =>
      form.runAction(() =>
        performWrite({
          write: (context) => deleteOccurrence(context, id),
          describeResult: () => ({ title: 'Event deleted' }),
          failureTitle: 'Couldn’t delete',
          onSuccess: form.closeForm,
        }),
      ),
  };
}
