import type { ReactElement } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';

import { usePresetForm, type PresetFormSource } from '../../hooks/forms/usePresetForm';
import type { ProblemSummary } from '../../types/aggregates';
import { getDefaultPresetLabel, type PresetFormValues } from '../../utils/forms/presetForm';
import { Button } from '../common/Button';
import { FormBody } from '../common/FormBody';
import { FormField } from '../common/FormField';
import { TextField } from '../common/TextField';
import { CategoryField } from './CategoryField';
import { ContextField } from './ContextField';
import { MinutesField } from './MinutesField';
import { ProblemField } from './ProblemField';
import { SeverityField } from './SeverityField';

interface LabelFieldProps {
  control: Control<PresetFormValues>;
  problems: ProblemSummary[];
}

function LabelField({ control, problems }: LabelFieldProps): ReactElement {
  const { field, fieldState } = useController({ control, name: 'label' });
  const problemChoice = useWatch({ control, name: 'problem' });
  return (
    <FormField title="Label" error={fieldState.error?.message}>
      <TextField
        label="Label"
        placeholder="Shown on the Log tab"
        value={field.value ?? getDefaultPresetLabel(problemChoice, problems)}
        isInvalid={fieldState.invalid}
        onChange={field.onChange}
      />
    </FormField>
  );
}

export function PresetForm(source: PresetFormSource): ReactElement {
  const { form, entry, handleSave, handleDelete } = usePresetForm(source);
  const { options, preset } = source;
  return (
    <FormBody form={form} onSave={handleSave}>
      <ProblemField entry={entry} />
      {!entry.problem && (
        <CategoryField
          control={form.control}
          name="category"
          categories={options.categories}
          fallback={entry.defaults.category}
        />
      )}
      <LabelField control={form.control} problems={options.problems} />
      <MinutesField entry={entry} />
      <SeverityField entry={entry} />
      <ContextField entry={entry} />
      {preset && (
        <Button
          label="Delete preset"
          icon="trash-outline"
          variant="dangerSubtle"
          onPress={() => handleDelete(preset)}
        />
      )}
    </FormBody>
  );
}
