import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';

import { FormField } from './FormField';
import { TextField, type TextFieldProps } from './TextField';

interface ControlledTextFieldProps<Values extends FieldValues> extends Omit<
  TextFieldProps,
  'value' | 'onChange' | 'isInvalid'
> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  /** The visible heading. Defaults to `label`. */
  title?: string;
}

export function ControlledTextField<Values extends FieldValues>({
  control,
  name,
  title,
  ...textFieldProps
}: ControlledTextFieldProps<Values>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <FormField title={title ?? textFieldProps.label} error={fieldState.error?.message}>
      <TextField
        {...textFieldProps}
        value={field.value}
        onChange={field.onChange}
        isInvalid={fieldState.invalid}
      />
    </FormField>
  );
}
