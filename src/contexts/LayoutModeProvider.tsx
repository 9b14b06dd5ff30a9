import { createContext, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { useServices } from './ServicesContext';
import { useRequiredContext } from './useRequiredContext';

interface LayoutMode {
  fontScale: number;
  /** A small phone, or moderately enlarged text. */
  isNarrow: boolean;
  /** Text is so large that content placed side by side has to be stacked. */
  isStacked: boolean;
}

const NARROW_WIDTH = 340;
const STACKED_WIDTH = 290;

const Context = createContext<LayoutMode | null>(null);

/** Subscribes to the window once, rather than in every list row. */
export function LayoutModeProvider({ children }: { children: ReactNode }): ReactElement {
  const window = useWindowDimensions();
  const fontScale = window.fontScale * useServices().textScale;
  const scaledWidth = window.width / fontScale;
  const mode = {
    fontScale,
    isNarrow: scaledWidth < NARROW_WIDTH,
    isStacked: scaledWidth < STACKED_WIDTH,
  };
  return <Context value={mode}>{children}</Context>;
}

export function useLayoutMode(): LayoutMode {
  return useRequiredContext(Context, 'LayoutModeProvider');
}
