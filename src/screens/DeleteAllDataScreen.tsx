import type { ReactElement } from 'react';
import { z } from 'zod';

import { ControlledTextField } from '../components/common/ControlledTextField';
import { Notice } from '../components/common/Notice';
import { Sheet } from '../components/common/Sheet';
import { SheetForm } from '../components/common/SheetForm';
import { useValidatedForm } from '../hooks/forms/useValidatedForm';
import { useDeleteAllData } from '../hooks/useDeleteAllData';
import { createFieldSchema } from '../utils/forms/fieldSchemas';

const CONFIRMATION_TEXT = 'DELETE';

const SCHEMA = z.object({
  confirmation: createFieldSchema((text: string) =>
    text.trim() === CONFIRMATION_TEXT ? null : `Type ${CONFIRMATION_TEXT} in capital letters.`,
  ),
});

export function DeleteAllDataScreen(): ReactElement {
  const deleteEverything = useDeleteAllData();
  const form = useValidatedForm(SCHEMA, { confirmation: '' });
  const { control, submit } = form;
  return (
    <Sheet title="Delete all data">
      <SheetForm
        submitLabel="Delete everything"
        submitVariant="danger"
        form={form}
        onSubmit={() => submit(deleteEverything)}
      >
        <Notice icon="warning-outline" tone="negative">
          This deletes every event, problem, solution, preset and category on this phone, and resets
          your settings. It can’t be undone.
        </Notice>
        <ControlledTextField
          control={control}
          name="confirmation"
          label={`Type ${CONFIRMATION_TEXT} to confirm`}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </SheetForm>
    </Sheet>
  );
}
