import { TEXT_LENGTHS } from '@/constants/limits';
import { useFormQuery, type QueryState } from '@/hooks/common/useRepositoryQuery';
import { useField, useRouteForm, type RouteForm } from '@/hooks/common/useRouteForm';
import { useWrite } from '@/hooks/common/useWrite';
import { useTemplateFields, type TemplateFields } from '@/hooks/problems/useTemplateFields';
import { requireById } from '@/services/guards';
import { addPreset, deletePreset, editPreset } from '@/services/presets';
import { loadTemplateFormData, type TemplateFormData } from '@/services/queries/formData';
import type { LabeledPreset } from '@/types/aggregates';
import type { Field, FieldErrors } from '@/types/forms';
import type { Preset } from '@/types/model';
import type { RootStackParamList } from '@/types/navigation';
import type { DataContext } from '@/types/repository';
import { trimInput } from '@/utils/common/text';
import { abbreviateText } from '@/utils/format/formatText';
import { findTextError } from '@/utils/forms/fieldErrors';
import {
  createTemplateValues,
  findTemplateErrors,
  type TemplateValues,
} from '@/utils/forms/templateFields';
import { createPresetLabel } from '@/utils/presets/presetLabel';

interface PresetFormValues extends TemplateValues {
  /** Null while it follows the problem's title. */
  label: string | null;
}

export interface PresetFormData extends TemplateFormData {
  /** The preset being edited. */
  preset?: LabeledPreset;
}

interface PresetForm {
  form: RouteForm<PresetFormValues>;
  fields: TemplateFields & { label: Field<string> };
  handleSave: () => void;
  handleDelete: (preset: Preset) => void;
}

export function usePresetFormData({
  presetId,
  problemId,
}: RootStackParamList['PresetForm'] = {}): QueryState<PresetFormData> {
  return useFormQuery({
    queryKey: ['presetForm', presetId, problemId],
    async loadData(reader, now) {
      const preset = presetId
        ? requireById(await reader.listPresets(), 'preset', presetId)
        : undefined;
      return {
        ...(await loadTemplateFormData(reader, now, preset?.problemId ?? problemId)),
        preset,
      };
    },
  });
}

function findErrors(values: PresetFormValues): FieldErrors<PresetFormValues> {
  const { label } = values;
  return {
    ...findTemplateErrors(values),
    label: label === null ? null : findTextError(label, TEXT_LENGTHS.presetLabel, 'Enter a label.'),
  };
}

export function usePresetForm(data: PresetFormData): PresetForm {
  const { preset } = data;
  const hasOwnLabel = preset && preset.label !== createPresetLabel(preset.problemTitle);
  const form = useRouteForm(
    { ...createTemplateValues(data.problem, preset), label: hasOwnLabel ? preset.label : null },
    findErrors,
  );
  const { fields, buildInput, confirmProblem } = useTemplateFields(form, data);
  const labelField = useField(form, 'label');
  const { value: choice, search } = fields.problem;
  const performWrite = useWrite();
  const title = search.problem?.title ?? ('title' in choice ? trimInput(choice.title) : '');
  const label = labelField.value ?? createPresetLabel(title);

  async function writePreset(context: DataContext): Promise<Preset> {
    const template = await buildInput(await confirmProblem(choice));
    const input = { ...template, label: labelField.value ?? undefined };
    return preset ? editPreset(context, preset.id, input) : addPreset(context, input);
  }

  return {
    form,
    fields: { ...fields, label: { ...labelField, value: label } },
    handleSave: () =>
      form.submitForm(() =>
        performWrite({
          write: writePreset,
          describeResult: (saved) => ({
            title: 'Preset saved',
            detail: abbreviateText(saved.label),
          }),
          onSuccess: form.closeForm,
        }),
      ),
    handleDelete: ({ id, label: storedLabel }) =>
      form.runAction(() =>
        performWrite({
          write: (context) => deletePreset(context, id),
          describeResult: () => ({ title: 'Preset deleted', detail: abbreviateText(storedLabel) }),
          failureTitle: 'Couldn’t delete',
          onSuccess: form.closeForm,
        }),
      ),
  };
}
