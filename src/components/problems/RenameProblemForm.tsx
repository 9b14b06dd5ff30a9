import type { ReactElement } from 'react';
import { z } from 'zod';

import { useToast } from '../../contexts/ToastProvider';
import type { FormOutcome } from '../../hooks/forms/useFormAction';
import { useValidatedForm } from '../../hooks/forms/useValidatedForm';
import { useProblemPrompts } from '../../hooks/useProblemPrompts';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useWrite } from '../../hooks/useWrite';
import { renameProblem } from '../../services/problems';
import type { Problem } from '../../types/model';
import { createFieldSchema, findTitleError } from '../../utils/forms/fieldSchemas';
import { ControlledTextField } from '../common/ControlledTextField';
import { SheetForm } from '../common/SheetForm';

const SCHEMA = z.object({ title: createFieldSchema(findTitleError) });

export function RenameProblemForm({ problem }: { problem: Problem }): ReactElement {
  const navigation = useRootNavigation();
  const { showToast } = useToast();
  const { writeWithMergeOffer } = useProblemPrompts();
  const performWrite = useWrite();
  const form = useValidatedForm(SCHEMA, { title: problem.title });
  const { control, submit } = form;

  async function saveTitle({ title }: z.infer<typeof SCHEMA>): Promise<FormOutcome> {
    let problemId = problem.id;
    const isSaved = await performWrite(async (context) => {
      const target = await writeWithMergeOffer(context, () =>
        renameProblem(context, problem.id, title),
      );
      problemId = target?.id ?? problem.id;
      showToast({ title: target ? 'Problems merged' : 'Problem renamed' });
    });
    return isSaved && (() => navigation.popTo('ProblemDetail', { problemId }));
  }

  return (
    <SheetForm submitLabel="Save" form={form} onSubmit={() => submit(saveTitle)}>
      <ControlledTextField
        control={control}
        name="title"
        label="Title"
        autoFocus
        onSubmitEditing={() => submit(saveTitle)}
      />
    </SheetForm>
  );
}
