import type { ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { Column } from '@/components/common/Layout';
import type { DialogRequest } from '@/contexts/OverlayContext';

import { Dialog } from './Dialog';

interface ChoiceDialogProps<Value> {
  request: DialogRequest<Value>;
  onAnswer: (value: Value | null) => void;
}

export function ChoiceDialog<Value>({ request, onAnswer }: ChoiceDialogProps<Value>): ReactElement {
  const { title, message, choices, cancelLabel = 'Cancel' } = request;
  return (
    <Dialog title={title} message={message} onDismiss={() => onAnswer(null)}>
      <Column gap="sm">
        {choices.map(({ value, label, variant }) => (
          <Button key={label} label={label} variant={variant} onPress={() => onAnswer(value)} />
        ))}
        {cancelLabel !== null && (
          <Button label={cancelLabel} variant="plain" onPress={() => onAnswer(null)} />
        )}
      </Column>
    </Dialog>
  );
}
