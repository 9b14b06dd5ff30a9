import type { ReactElement } from 'react';

import { ControlledTextField } from '@/components/forms/ControlledTextField';
import { SheetForm } from '@/components/forms/SheetForm';
import { TimeField } from '@/components/forms/TimeField';
import { useClock } from '@/contexts/ClockProvider';
import { useValidatedForm } from '@/hooks/forms/useValidatedForm';
import { useSaveSolution } from '@/hooks/mutations';
import { createSolutionFormSchema, type SolutionFormOptions } from '@/utils/forms/solutionForm';
import { createInitialTimeChoice } from '@/utils/forms/timeChoice';

interface SolutionFormProps extends SolutionFormOptions {
  problemId: string;
}

export function SolutionForm({ problemId, history, solution }: SolutionFormProps): ReactElement {
  const { uses24HourClock } = useClock();
  const saveSolution = useSaveSolution(problemId, solution);
  const schema = createSolutionFormSchema({ history, solution }, () => ({
    now: new Date(),
    uses24HourClock,
  }));
  const form = useValidatedForm(schema, {
    intervention: solution?.intervention ?? '',
    time: createInitialTimeChoice(solution?.solvedAt),
    note: solution?.note ?? '',
  });
  const { control, submit } = form;

  return (
    <SheetForm
      description="We’ll compare the time before and after your fix."
      submitLabel={solution ? 'Save' : 'Mark solved'}
      form={form}
      onSubmit={() => submit(saveSolution)}
    >
      <ControlledTextField
        control={control}
        name="intervention"
        label="What did you try?"
        placeholder="A new cable, an earlier train…"
        shortPlaceholder="A new cable…"
        autoFocus={!solution}
      />
      <TimeField
        control={control}
        name="time"
        title="Since when?"
        shortcuts={['now', 'yesterday']}
      />
      <ControlledTextField
        control={control}
        name="note"
        label="Note"
        placeholder="Optional"
        multiline
      />
    </SheetForm>
  );
}
