import type { ReactElement } from 'react';

import { LabeledTextField } from '@/components/forms/LabeledTextField';
import { SheetForm } from '@/components/forms/SheetForm';
import { Sheet } from '@/components/overlays/Sheet';
import { QueryContent } from '@/components/states/QueryContent';
import { useProblemFormData, useRenameForm } from '@/hooks/problems/useProblemForms';
import type { Problem } from '@/types/model';
import type { RootScreenProps } from '@/types/navigation';

function RenameProblemForm({ problem }: { problem: Problem }): ReactElement {
  const { form, title, handleSave } = useRenameForm(problem);
  return (
    <SheetForm submitLabel="Save" form={form} onSubmit={handleSave}>
      <LabeledTextField {...title} label="Title" autoFocus onSubmitEditing={handleSave} />
    </SheetForm>
  );
}

export function RenameProblemScreen({ route }: RootScreenProps<'RenameProblem'>): ReactElement {
  const query = useProblemFormData(route.params.problemId);
  return (
    <Sheet title="Rename problem">
      <QueryContent query={query}>
        {({ problem }) => <RenameProblemForm problem={problem} />}
      </QueryContent>
    </Sheet>
  );
}
