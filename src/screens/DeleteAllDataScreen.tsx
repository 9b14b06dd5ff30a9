import type { ReactElement } from 'react';

import { Notice } from '@/components/common/Notice';
import { LabeledTextField } from '@/components/forms/LabeledTextField';
import { SheetForm } from '@/components/forms/SheetForm';
import { Sheet } from '@/components/overlays/Sheet';
import { ProgressDialog } from '@/components/states/ProgressDialog';
import { CONFIRMATION_TEXT, useDeleteAllData } from '@/hooks/settings/useDeleteAllData';

export function DeleteAllDataScreen(): ReactElement {
  const { form, confirmation, isDeleting, handleDelete } = useDeleteAllData();
  return (
    <Sheet title="Delete all data">
      <SheetForm
        submitLabel="Delete everything"
        submitVariant="danger"
        form={form}
        onSubmit={handleDelete}
      >
        <Notice icon="warning-outline" tone="negative">
          This deletes every event, problem, fix, preset and category on this phone, and resets your
          settings. It can’t be undone.
        </Notice>
        <LabeledTextField
          {...confirmation}
          label={`Type ${CONFIRMATION_TEXT} to confirm`}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </SheetForm>
      {isDeleting && <ProgressDialog title="Deleting everything…" />}
    </Sheet>
  );
}
