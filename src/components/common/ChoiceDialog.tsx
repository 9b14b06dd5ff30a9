import type { ReactElement } from 'react';

import type { DialogRequest } from '../../contexts/OverlayContext';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { Column } from './Layout';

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
