import type { ReactElement } from 'react';

import { Screen } from '@/components/common/Screen';
import { CategoryField } from '@/components/forms/CategoryField';
import { ContextField } from '@/components/forms/ContextField';
import { DeleteButton } from '@/components/forms/DeleteButton';
import { FormBody } from '@/components/forms/FormBody';
import { LabeledTextField } from '@/components/forms/LabeledTextField';
import { MinutesField } from '@/components/forms/MinutesField';
import { SeverityField } from '@/components/forms/SeverityField';
import { ProblemField } from '@/components/problemField/ProblemField';
import { QueryContent } from '@/components/states/QueryContent';
import {
  usePresetForm,
  usePresetFormData,
  type PresetFormData,
} from '@/hooks/presets/usePresetForm';
import type { RootScreenProps } from '@/types/navigation';

function PresetForm({ data }: { data: PresetFormData }): ReactElement {
  const { form, fields, handleSave, handleDelete } = usePresetForm(data);
  const { preset } = data;
  return (
    <FormBody form={form} onSave={handleSave}>
      <ProblemField {...fields.problem} />
      {(!fields.problem.search.problem || fields.category.error) && (
        <CategoryField {...fields.category} />
      )}
      <LabeledTextField {...fields.label} label="Label" placeholder="Shown on the Log tab" />
      <MinutesField {...fields.minutes} />
      <SeverityField {...fields.severity} />
      <ContextField {...fields.context} />
      {preset && <DeleteButton label="Delete preset" onPress={() => handleDelete(preset)} />}
    </FormBody>
  );
}

export function PresetFormScreen({ route }: RootScreenProps<'PresetForm'>): ReactElement {
  const query = usePresetFormData(route.params);
  return (
    <Screen kind="modal" title={route.params?.presetId ? 'Edit preset' : 'New preset'}>
      <QueryContent query={query}>{(data) => <PresetForm data={data} />}</QueryContent>
    </Screen>
  );
}
