import type { ReactElement } from 'react';

import { useOccurrenceForm } from '../../hooks/forms/useOccurrenceForm';

import type { EntryOptions } from '../../utils/forms/entryFields';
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

export function OccurrenceForm({ options }: { options: EntryOptions }): ReactElement {
  const { form, entry, handleSave, handleDelete } = useOccurrenceForm(options);
  const { control } = form;
  const { occurrence, categories } = options;
  return (
    <FormBody form={form} onSave={handleSave}>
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
            onPress={() => handleDelete(occurrence.id)}
          />
        )}
      </AfterFirstPaint>
    </FormBody>
  );
}
