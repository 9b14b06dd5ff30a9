import type { ReactElement } from 'react';
import { z } from 'zod';

import { Notice } from '@/components/common/Notice';
import { ControlledTextField } from '@/components/forms/ControlledTextField';
import { SheetForm } from '@/components/forms/SheetForm';
import { Sheet } from '@/components/overlays/Sheet';
import { useValidatedForm } from '@/hooks/forms/useValidatedForm';
import { useDeleteAllData } from '@/hooks/settings/useDeleteAllData';
import { createFieldSchema } from '@/utils/forms/fieldSchemas';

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
