import type { ReactElement } from 'react';

import { useRecentContexts } from '@/hooks/occurrences/useRecentContexts';
import type { Field } from '@/types/forms';

import { Chip, ChipGroup } from './Chip';
import { LabeledTextField } from './LabeledTextField';

type RecentContextsProps = Field<string> & { problemId: string };
type ContextFieldProps = Field<string> & { problemId: string | undefined };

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

export function ContextField({ problemId, ...field }: ContextFieldProps): ReactElement {
  return (
    <LabeledTextField
      {...field}
      label="Context"
      placeholder="Where, or with what?"
      shortPlaceholder="Where?"
      footer={problemId && <RecentContexts {...field} problemId={problemId} />}
    />
  );
}
