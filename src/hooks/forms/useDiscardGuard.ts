import { usePreventRemove } from '@react-navigation/native';

import { useOverlays } from '../../contexts/OverlayContext';
import { useRootNavigation } from '../useRootNavigation';
import type { FormStatus } from './useFormAction';

/** Asks before a dirty form is closed by button, swipe or Android's back button. */
export function useDiscardGuard(isDirty: boolean, getStatus: () => FormStatus): void {
  const navigation = useRootNavigation();
  const { showDialog } = useOverlays();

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
}
