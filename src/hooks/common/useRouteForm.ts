import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import {
  useController,
  useForm,
  useFormState,
  type DefaultValues,
  type FieldValues,
  type Path,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';

import { useOverlays } from '@/contexts/OverlayContext';
import type { Field, FieldErrors } from '@/types/forms';

import { useLock } from './useLock';
import { useRootNavigation } from './useRootNavigation';

export interface RouteForm<Values extends FieldValues> extends Pick<
  UseFormReturn<Values>,
  'control' | 'subscribe'
> {
  /** Validates the values and passes them to `save`, under the form's lock. */
  submitForm: (save: (values: Values) => Promise<unknown>) => void;
  /** Runs another action of the form, such as Delete, under the same lock. */
  runAction: (action: () => Promise<unknown>) => void;
  /** Resolves to true when there are no edits, or the user agrees to discard them. */
  confirmDiscard: () => Promise<boolean>;
  /** Leaves without asking to discard. */
  closeForm: () => void;
  /** Like `closeForm`, through a navigation of the caller's. */
  closeFormWith: (navigate: () => void) => void;
}

function createResolver<Values extends FieldValues>(
  findErrors: (values: Values) => FieldErrors<Values>,
): Resolver<Values> {
  return (values) => {
    const errors = Object.entries(findErrors(values))
      .filter(([, message]) => message)
      .map(([name, message]) => [name, { type: 'validate', message }]);
    return errors.length === 0
      ? { values, errors: {} }
      : { values: {}, errors: Object.fromEntries(errors) };
  };
}

/** A form that fills a route. Closing it with edits, by button, swipe or back button, asks first. */
export function useRouteForm<Values extends FieldValues>(
  defaultValues: Values,
  findErrors: (values: Values) => FieldErrors<Values>,
): RouteForm<Values> {
  const navigation = useRootNavigation();
  const { showDialog } = useOverlays();
  const { isLocked, runWithLock } = useLock();
  const isClosingRef = useRef(false);
  const { control, subscribe, handleSubmit } = useForm<Values>({
    defaultValues: defaultValues as DefaultValues<Values>,
    resolver: createResolver(findErrors),
    shouldFocusError: false,
  });
  const { isDirty } = useFormState({ control });

  async function confirmDiscard(): Promise<boolean> {
    if (!isDirty) return true;
    const answer = await showDialog({
      title: 'Discard your changes?',
      message: 'What you entered hasn’t been saved.',
      choices: [{ value: true, label: 'Discard', variant: 'danger' }],
      cancelLabel: 'Keep editing',
    });
    return answer === true;
  }

  usePreventRemove(isDirty, async ({ data }) => {
    const canLeave = isClosingRef.current || (!isLocked && (await confirmDiscard()));
    if (canLeave) navigation.dispatch(data.action);
  });

  function runAction(action: () => Promise<unknown>): void {
    if (!isClosingRef.current) void runWithLock(action);
  }

  function closeFormWith(navigate: () => void): void {
    isClosingRef.current = true;
    // An unedited form can be closed during its write. Navigating again would pop another screen.
    if (navigation.isFocused()) navigate();
  }

  return {
    control,
    subscribe,
    runAction,
    confirmDiscard,
    submitForm: (save) => runAction(handleSubmit(save)),
    closeForm: () => closeFormWith(navigation.goBack),
    closeFormWith,
  };
}

export function useField<Values extends FieldValues, Name extends Path<Values>>(
  { control }: RouteForm<Values>,
  name: Name,
): Field<Values[Name]> {
  const { field, fieldState } = useController({ control, name });
  return { value: field.value, error: fieldState.error?.message, onChange: field.onChange };
}
