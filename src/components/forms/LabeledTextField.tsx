import type { ReactElement } from 'react';

import type { Field } from '@/types/forms';

import { FormField } from './FormField';
import { TextField, type TextFieldProps } from './TextField';

type LabeledTextFieldProps = Field<string> & Omit<TextFieldProps, 'isInvalid'>;

export function LabeledTextField({
  error,
  ...textFieldProps
}: LabeledTextFieldProps): ReactElement {
  return (
    <FormField title={textFieldProps.label} error={error}>
      <TextField {...textFieldProps} isInvalid={error !== undefined} />
    </FormField>
  );
}

export function NoteField(field: Field<string>): ReactElement {
  return <LabeledTextField {...field} label="Note" placeholder="Optional" multiline />;
}
