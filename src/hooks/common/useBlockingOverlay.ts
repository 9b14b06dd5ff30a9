import { useEffect } from 'react';

import { useOverlays } from '@/contexts/OverlayContext';
import { useTapGuard } from '@/contexts/TapGuardProvider';

/**
 * For a dialog or menu: hides the screen behind it from assistive technology while it is mounted,
 * and guards against a double tap when it opens and closes.
 */
export function useBlockingOverlay(): void {
  const { registerOverlay } = useOverlays();
  useEffect(registerOverlay, [registerOverlay]);
  useTapGuard();
}
