import { useMemo, useRef } from 'react';

import { useRootNavigation } from '@/hooks/common/useRootNavigation';

/** True closes the form, false keeps it open, and a function navigates away from it. */
export type FormOutcome = boolean | (() => void);
export type FormStatus = 'editing' | 'running' | 'finished';

export interface FormAction {
  /** Runs the form's Save or Delete. Ignored while one is running and after one has succeeded. */
  runAction: (action: () => Promise<FormOutcome>) => Promise<void>;
  getStatus: () => FormStatus;
}

export function useFormAction(): FormAction {
  const navigation = useRootNavigation();
  const statusRef = useRef<FormStatus>('editing');

  return useMemo(
    () => ({
      getStatus: () => statusRef.current,

      async runAction(action) {
        if (statusRef.current !== 'editing') return;
        statusRef.current = 'running';
        const outcome = await action();
        statusRef.current = outcome ? 'finished' : 'editing';
        // An unedited form can be closed during its write; navigating again would pop another screen.
        if (!outcome || !navigation.isFocused()) return;
        if (outcome === true) navigation.goBack();
        else outcome();
      },
    }),
    [navigation],
  );
}
