import { usePreventRemove } from '@react-navigation/native';
import { useFormState, type FieldValues } from 'react-hook-form';

import { useOverlays } from '@/contexts/OverlayContext';
import { useRootNavigation } from '@/hooks/common/useRootNavigation';
import type { ValidatedForm } from '@/hooks/forms/useValidatedForm';

/**
 * Asks before a dirty form is closed by button, swipe or Android's back button. It is a component
 * rather than a hook, so that the first edit does not re-render the whole form.
 */
export function DiscardGuard<Values extends FieldValues>({
  form: { control, getStatus },
}: {
  form: ValidatedForm<Values>;
}): null {
  const navigation = useRootNavigation();
  const { showDialog } = useOverlays();
  const { isDirty } = useFormState({ control });

  usePreventRemove(isDirty, async ({ data }) => {
    if (getStatus() === 'running') return;
    const isAllowed =
      getStatus() === 'finished' ||
      (await showDialog({
        title: 'Discard your changes?',
        message: 'What you entered hasn’t been saved.',
        choices: [{ value: true, label: 'Discard', variant: 'danger' }],
        cancelLabel: 'Keep editing',
      }));
    if (isAllowed) navigation.dispatch(data.action);
  });

  return null;
}
