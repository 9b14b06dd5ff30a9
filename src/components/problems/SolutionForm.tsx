import type { ReactElement } from 'react';

import { useClock } from '../../contexts/ClockProvider';
import { useToast } from '../../contexts/ToastProvider';
import { useValidatedForm } from '../../hooks/forms/useValidatedForm';
import { useWrite } from '../../hooks/useWrite';
import { editSolution, solveProblem } from '../../services/solutions';
import {
  createSolutionFormSchema,
  type SolutionFormOptions,
  type SolutionFormValues,
} from '../../utils/forms/solutionForm';
import { createInitialTimeChoice, resolveTimeChoice } from '../../utils/forms/timeChoice';
import { ControlledTextField } from '../common/ControlledTextField';
import { SheetForm } from '../common/SheetForm';
import { TimeField } from '../log/TimeField';

interface SolutionFormProps extends SolutionFormOptions {
  problemId: string;
}

export function SolutionForm({ problemId, history, solution }: SolutionFormProps): ReactElement {
  const { uses24HourClock } = useClock();
  const { showToast } = useToast();
  const performWrite = useWrite();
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

  function saveSolution({ intervention, note, time }: SolutionFormValues): Promise<boolean> {
    return performWrite(async (context) => {
      const input = { intervention, note, solvedAt: resolveTimeChoice(time, context.getNow()) };
      if (solution) {
        await editSolution(context, solution, input);
        showToast({ title: 'Solution updated' });
      } else {
        await solveProblem(context, problemId, input);
        showToast({
          title: 'Marked solved',
          detail: 'Keep logging it, and Compare will show the effect.',
        });
      }
    });
  }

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
