import { useMemo } from 'react';

import { useToast } from '@/contexts/ToastProvider';
import { useWrite } from '@/hooks/common/useWrite';
import { useEntryFields, type EntryFields } from '@/hooks/forms/useEntryFields';
import { useValidatedForm, type ValidatedForm } from '@/hooks/forms/useValidatedForm';
import { useConfirmedDelete } from '@/hooks/useConfirmedDelete';
import { addPreset, deletePreset, editPreset } from '@/services/presets';
import type { Preset } from '@/types/model';
import { buildEntryInput, createEntryValues, type EntryOptions } from '@/utils/forms/entryFields';
import {
  createPresetFormSchema,
  getDefaultPresetLabel,
  type PresetFormValues,
} from '@/utils/forms/presetForm';

export interface PresetFormSource {
  options: EntryOptions;
  /** The preset being edited. */
  preset?: Preset;
}

interface PresetForm {
  form: ValidatedForm<PresetFormValues>;
  entry: EntryFields;
  handleSave: () => void;
  handleDelete: (preset: Preset) => void;
}

export function usePresetForm({ options, preset }: PresetFormSource): PresetForm {
  const { showToast } = useToast();
  const performWrite = useWrite();
  const confirmDelete = useConfirmedDelete();
  const schema = useMemo(() => createPresetFormSchema(options), [options]);
  const entryValues = createEntryValues(options);
  const defaultLabel = getDefaultPresetLabel(entryValues.problem, options.problems);
  const customLabel = preset && preset.label !== defaultLabel ? preset.label : null;
  const form = useValidatedForm(schema, { ...entryValues, label: customLabel });
  const entry = useEntryFields(form, options);

  function savePreset(values: PresetFormValues): Promise<boolean> {
    const label = values.label ?? getDefaultPresetLabel(values.problem, options.problems);
    const input = { ...buildEntryInput(values, options), label };
    return performWrite(async (context) => {
      await (preset ? editPreset(context, preset.id, input) : addPreset(context, input));
      showToast({ title: 'Preset saved', detail: 'Tap it on the Log tab to log it.' });
    });
  }

  return {
    form,
    entry,
    handleSave: () => form.submit(savePreset, entry.confirmTitle),
    handleDelete: ({ id, label }) =>
      form.runAction(() =>
        confirmDelete({
          noun: 'Preset',
          title: `Delete the preset “${label}”?`,
          message: 'The events you logged with it are kept.',
          deleteRecord: (context) => deletePreset(context, id),
        }),
      ),
  };
}
