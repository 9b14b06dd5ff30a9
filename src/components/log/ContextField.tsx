import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import type { EntryFields } from '../../hooks/forms/useEntryFields';
import { useRecentContexts } from '../../hooks/queries';
import { Chip, ChipGroup } from '../common/Chip';
import { FormField } from '../common/FormField';
import { TextField } from '../common/TextField';

export function ContextField({ entry }: { entry: EntryFields }): ReactElement {
  const { field, fieldState } = useController({ control: entry.control, name: 'context' });
  const { data: recentContexts = [] } = useRecentContexts(entry.problem?.id);

  const chips = recentContexts.length > 0 && (
    <ChipGroup label="Earlier contexts">
      {recentContexts.map((context) => (
        <Chip
          key={context}
          label={context}
          isSelected={context === field.value}
          onPress={() => field.onChange(context === field.value ? '' : context)}
        />
      ))}
    </ChipGroup>
  );

  return (
    <FormField title="Context" error={fieldState.error?.message} footer={chips}>
      <TextField
        label="Context"
        placeholder="Where, or with what?"
        value={field.value}
        isInvalid={fieldState.invalid}
        onChange={field.onChange}
      />
    </FormField>
  );
}
