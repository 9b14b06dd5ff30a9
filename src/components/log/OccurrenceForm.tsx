import { memo, type ReactElement } from 'react';

import { useEntryFields } from '../../hooks/forms/useEntryFields';
import { useOccurrenceForm } from '../../hooks/forms/useOccurrenceForm';
import { useOccurrenceMutations } from '../../hooks/forms/useOccurrenceMutations';
import type { ValidatedForm } from '../../hooks/forms/useValidatedForm';
import type { EntryOptions } from '../../utils/forms/entryFields';
import type { OccurrenceFormValues } from '../../utils/forms/occurrenceForm';
import { AfterFirstPaint } from '../common/AfterFirstPaint';
import { Button } from '../common/Button';
import { ControlledTextField } from '../common/ControlledTextField';
import { FormBody } from '../common/FormBody';
import { CategoryField } from './CategoryField';
import { ContextField } from './ContextField';
import { MinutesField } from './MinutesField';
import { ProblemField } from './ProblemField';
import { SeverityField } from './SeverityField';
import { TimeField } from './TimeField';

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
      <AfterFirstPaint>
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
      </AfterFirstPaint>
    </FormBody>
  );
});

export function OccurrenceForm({ options }: { options: EntryOptions }): ReactElement {
  return <OccurrenceFields form={useOccurrenceForm(options)} options={options} />;
}
