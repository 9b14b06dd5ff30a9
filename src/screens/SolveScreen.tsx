import type { ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { Column } from '@/components/common/Layout';
import { DeleteButton } from '@/components/forms/DeleteButton';
import { LabeledTextField, NoteField } from '@/components/forms/LabeledTextField';
import { SheetForm } from '@/components/forms/SheetForm';
import { TimeField } from '@/components/forms/TimeField';
import { Sheet } from '@/components/overlays/Sheet';
import { QueryContent } from '@/components/states/QueryContent';
import {
  useSolutionForm,
  useSolutionFormData,
  type SolutionFormData,
} from '@/hooks/problems/useSolutionForm';
import type { RootScreenProps } from '@/types/navigation';
import type { TimeShortcut } from '@/utils/forms/timeChoice';
import { isLatestReopening } from '@/utils/problems/solutionOrder';

const TIME_SHORTCUTS: TimeShortcut[] = ['now', 'yesterday'];

function SolutionForm({ data }: { data: SolutionFormData }): ReactElement {
  const { form, fields, handleSave, handleDelete, handleRevertReopening } = useSolutionForm(data);
  const { solution, history } = data;
  return (
    <SheetForm
      description={solution ? undefined : 'We’ll compare the time before and after your fix.'}
      submitLabel={solution ? 'Save' : 'Mark solved'}
      form={form}
      onSubmit={handleSave}
    >
      <LabeledTextField
        {...fields.intervention}
        label="What did you try?"
        placeholder="A new cable, an earlier train…"
        shortPlaceholder="A new cable…"
        autoFocus={!solution}
      />
      <TimeField {...fields.time} title="Since when?" shortcuts={TIME_SHORTCUTS} />
      <NoteField {...fields.note} />
      {solution && (
        <Column gap="sm">
          {isLatestReopening(solution, history) && (
            <Button
              label="Take back the reopening"
              icon="arrow-undo-outline"
              variant="secondary"
              onPress={() => handleRevertReopening(solution)}
            />
          )}
          <DeleteButton label="Delete fix" onPress={() => handleDelete(solution)} />
        </Column>
      )}
    </SheetForm>
  );
}

export function SolveScreen({ route }: RootScreenProps<'Solve'>): ReactElement {
  const query = useSolutionFormData(route.params);
  return (
    <Sheet title={route.params.solutionId ? 'Edit fix' : 'Mark solved'}>
      <QueryContent query={query}>{(data) => <SolutionForm data={data} />}</QueryContent>
    </Sheet>
  );
}
