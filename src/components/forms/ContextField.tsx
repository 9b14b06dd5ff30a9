import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import type { EntryFields } from '@/hooks/forms/useEntryFields';
import { useRecentContexts } from '@/hooks/occurrences/useRecentContexts';

import { Chip, ChipGroup } from './Chip';
import { FormField } from './FormField';
import { TextField } from './TextField';

interface RecentContextsProps {
  problemId: string;
  value: string;
  onChange: (context: string) => void;
}

function RecentContexts({ problemId, value, onChange }: RecentContextsProps): ReactElement | null {
  const { data: contexts = [] } = useRecentContexts(problemId);
  if (contexts.length === 0) return null;
  return (
    <ChipGroup label="Earlier contexts">
      {contexts.map((context) => (
        <Chip
          key={context}
          label={context}
          isSelected={context === value}
          onPress={() => onChange(context === value ? '' : context)}
        />
      ))}
    </ChipGroup>
  );
}

export function ContextField({ entry }: { entry: EntryFields }): ReactElement {
  const { field, fieldState } = useController({ control: entry.control, name: 'context' });
  const chips = entry.problem && (
    <RecentContexts problemId={entry.problem.id} value={field.value} onChange={field.onChange} />
  );

  return (
    <FormField title="Context" error={fieldState.error?.message} footer={chips}>
      <TextField
        label="Context"
        placeholder="Where, or with what?"
        shortPlaceholder="Where?"
        value={field.value}
        isInvalid={fieldState.invalid}
        onChange={field.onChange}
      />
    </FormField>
  );
}
