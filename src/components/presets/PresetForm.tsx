import type { ReactElement } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';

import { Button } from '@/components/common/Button';
import { CategoryField } from '@/components/forms/CategoryField';
import { ContextField } from '@/components/forms/ContextField';
import { FormBody } from '@/components/forms/FormBody';
import { FormField } from '@/components/forms/FormField';
import { MinutesField } from '@/components/forms/MinutesField';
import { ProblemField } from '@/components/forms/ProblemField';
import { SeverityField } from '@/components/forms/SeverityField';
import { TextField } from '@/components/forms/TextField';
import { usePresetForm, type PresetFormSource } from '@/hooks/presets/usePresetForm';
import type { ProblemSummary } from '@/types/aggregates';
import { getDefaultPresetLabel, type PresetFormValues } from '@/utils/forms/presetForm';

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
