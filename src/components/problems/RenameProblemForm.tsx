import type { ReactElement } from 'react';
import { z } from 'zod';

import { ControlledTextField } from '@/components/forms/ControlledTextField';
import { SheetForm } from '@/components/forms/SheetForm';
import { useValidatedForm } from '@/hooks/forms/useValidatedForm';
import { useRenameProblem } from '@/hooks/mutations';
import type { Problem } from '@/types/model';
import { createFieldSchema, findTitleError } from '@/utils/forms/fieldSchemas';

const SCHEMA = z.object({ title: createFieldSchema(findTitleError) });

export function RenameProblemForm({ problem }: { problem: Problem }): ReactElement {
  const saveTitle = useRenameProblem(problem.id);
  const form = useValidatedForm(SCHEMA, { title: problem.title });
  const { control, submit } = form;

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
