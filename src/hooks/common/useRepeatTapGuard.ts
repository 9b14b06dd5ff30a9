import { useEffect, useState } from 'react';

import { REPEAT_TAP_MS } from '@/constants/time';

/**
 * Returns true for a moment after mount and after each change of `trigger`. A control that appears
 * under the finger uses it to ignore the rest of a double tap, which was aimed at something else.
 */
export function useRepeatTapGuard(trigger: unknown = true): boolean {
  const [settledTrigger, setSettledTrigger] = useState<unknown>();
  useEffect(() => {
    const timer = setTimeout(() => setSettledTrigger(() => trigger), REPEAT_TAP_MS);
    return () => clearTimeout(timer);
  }, [trigger]);
  return settledTrigger !== trigger;
}
