import { useMemo } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldErrors,
  type FieldValues,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';

import { useFormAction, type FormAction, type FormOutcome } from './useFormAction';

type SaveValues<Values> = (values: Values) => Promise<FormOutcome>;

export interface ValidatedForm<Values extends FieldValues>
  extends UseFormReturn<Values>, FormAction {
  /** Validates, calls `save` and closes the form when it succeeds. */
  submit: (save: SaveValues<Values>, prepare?: () => Promise<boolean>) => Promise<void>;
}

/** Not `@hookform/resolvers`, whose CommonJS build makes Metro bundle react-hook-form twice. */
function createResolver<Values extends FieldValues>(
  schema: z.ZodType<Values, Values>,
): Resolver<Values> {
  return (values) => {
    const issues = schema.safeParse(values).error?.issues;
    if (!issues) return { values, errors: {} };
    const entries = issues.map(({ path, code, message }) => [path[0], { type: code, message }]);
    return { values: {}, errors: Object.fromEntries(entries) as FieldErrors<Values> };
  };
}

/** `prepare`, given to `submit`, runs before validation and stops the submission by resolving false. */
export function useValidatedForm<Values extends FieldValues>(
  schema: z.ZodType<Values, Values>,
  defaultValues: Values,
): ValidatedForm<Values> {
  const form = useForm<Values>({
    resolver: createResolver(schema),
    defaultValues: defaultValues as DefaultValues<Values>,
    shouldFocusError: false,
  });
  const action = useFormAction();

  return useMemo(
    () => ({
      ...form,
      ...action,
      submit: (save, prepare) =>
        action.runAction(async () => {
          if (prepare && !(await prepare())) return false;
          let outcome: FormOutcome = false;
          await form.handleSubmit(async (values) => {
            outcome = await save(values);
          })();
          return outcome;
        }),
    }),
    [form, action],
  );
}
