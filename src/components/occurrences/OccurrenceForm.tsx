import { memo, type ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { CategoryField } from '@/components/forms/CategoryField';
import { ContextField } from '@/components/forms/ContextField';
import { ControlledTextField } from '@/components/forms/ControlledTextField';
import { FormBody } from '@/components/forms/FormBody';
import { MinutesField } from '@/components/forms/MinutesField';
import { ProblemField } from '@/components/forms/ProblemField';
import { SeverityField } from '@/components/forms/SeverityField';
import { TimeField } from '@/components/forms/TimeField';
import { useEntryFields } from '@/hooks/forms/useEntryFields';
import { useOccurrenceMutations } from '@/hooks/forms/useOccurrenceMutations';
import type { ValidatedForm } from '@/hooks/forms/useValidatedForm';
import { useOccurrenceForm } from '@/hooks/occurrences/useOccurrenceForm';
import type { EntryOptions } from '@/utils/forms/entryFields';
import type { OccurrenceFormValues } from '@/utils/forms/occurrenceForm';

interface OccurrenceFieldsProps {
  form: ValidatedForm<OccurrenceFormValues>;
  options: EntryOptions;
}

/** Memoized, because react-hook-form re-renders the form's owner right after it mounts. */
const OccurrenceFields = memo(function OccurrenceFields(
  props: OccurrenceFieldsProps,
): ReactElement {
  const { form, options } = props;
  const entry = useEntryFields(form, options);
  const { saveOccurrence, confirmDeletion } = useOccurrenceMutations(options);
  const { control } = form;
  const { occurrence, categories } = options;
  return (
    <FormBody form={form} onSave={() => form.submit(saveOccurrence, entry.confirmTitle)}>
      <ProblemField entry={entry} />
      <MinutesField entry={entry} />
      <SeverityField entry={entry} />
      <CategoryField
        control={control}
        name="category"
        categories={categories}
        fallback={entry.defaults.category}
      />
      <TimeField
        control={control}
        name="time"
        title="When"
        shortcuts={['now', 'hourAgo', 'yesterday']}
      />
      <ContextField entry={entry} />
      <ControlledTextField
        control={control}
        name="note"
        label="Note"
        placeholder="Optional"
        multiline
      />
      {occurrence && (
        <Button
          label="Delete event"
          icon="trash-outline"
          variant="dangerSubtle"
          onPress={() => form.runAction(() => confirmDeletion(occurrence.id))}
        />
      )}
    </FormBody>
  );
});

export function OccurrenceForm({ options }: { options: EntryOptions }): ReactElement {
  return <OccurrenceFields form={useOccurrenceForm(options)} options={options} />;
}
