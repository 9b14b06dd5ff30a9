import type { ReactElement, ReactNode } from 'react';

import type { Field } from '@/types/forms';

import { FormField } from './FormField';
import { TextField, type TextFieldProps } from './TextField';

type LabeledTextFieldProps = Field<string> &
  Omit<TextFieldProps, 'isInvalid'> & { footer?: ReactNode };

export function LabeledTextField(props: LabeledTextFieldProps): ReactElement {
  const { error, footer, ...textFieldProps } = props;
  return (
    <FormField title={textFieldProps.label} error={error} footer={footer}>
      <TextField {...textFieldProps} isInvalid={error !== undefined} />
    </FormField>
  );
}

export function NoteField(field: Field<string>): ReactElement {
  return <LabeledTextField {...field} label="Note" placeholder="Optional" multiline />;
}
