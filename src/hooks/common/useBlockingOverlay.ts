import { useEffect } from 'react';

import { useOverlays } from '@/contexts/OverlayContext';

/** Hides the screen behind a dialog or menu from assistive technology while it is mounted. */
export function useBlockingOverlay(): void {
  const { registerOverlay } = useOverlays();
  useEffect(registerOverlay, [registerOverlay]);
}
