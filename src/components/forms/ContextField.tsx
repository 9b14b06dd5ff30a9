import type { ReactElement } from 'react';

import { useRecentContexts } from '@/hooks/occurrences/useRecentContexts';
import type { Field } from '@/types/forms';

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

type ContextFieldProps = Field<string> & { problemId: string | undefined };

export function ContextField({
  problemId,
  value,
  error,
  onChange,
}: ContextFieldProps): ReactElement {
  const chips = problemId && (
    <RecentContexts problemId={problemId} value={value} onChange={onChange} />
  );
  return (
    <FormField title="Context" error={error} footer={chips}>
      <TextField
        label="Context"
        placeholder="Where, or with what?"
        shortPlaceholder="Where?"
        value={value}
        isInvalid={error !== undefined}
        onChange={onChange}
      />
    </FormField>
  );
}
