import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useOverlays } from '../../contexts/OverlayContext';
import { useRootNavigation } from '../useRootNavigation';

/** True closes the form, false keeps it open, and a function navigates away from it. */
export type FormOutcome = boolean | (() => void);
export type FormAction = () => Promise<FormOutcome>;

/**
 * Asks before a dirty form is closed by button, swipe or Android's back button. Returns a function
 * that runs the form's Save or Delete, ignoring further calls while one runs or after one succeeded.
 */
export function useFormLifecycle(isDirty: boolean): (action: FormAction) => Promise<void> {
  const navigation = useRootNavigation();
  const { showDialog } = useOverlays();
  const statusRef = useRef<'editing' | 'running' | 'finished'>('editing');

  usePreventRemove(isDirty, async ({ data }) => {
    if (statusRef.current === 'running') return;
    const isAllowed =
      statusRef.current === 'finished' ||
      (await showDialog({
        title: 'Discard your changes?',
        message: 'What you entered hasn’t been saved.',
        choices: [{ value: true, label: 'Discard', variant: 'danger' }],
        cancelLabel: 'Keep editing',
      }));
    if (isAllowed) navigation.dispatch(data.action);
  });

  return async (action) => {
    if (statusRef.current !== 'editing') return;
    statusRef.current = 'running';
    const outcome = await action();
    statusRef.current = outcome ? 'finished' : 'editing';
    if (typeof outcome === 'function') outcome();
    // An unedited form can be closed during its write; going back again would pop another screen.
    else if (outcome && navigation.isFocused()) navigation.goBack();
  };
}
