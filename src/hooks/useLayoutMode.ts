import { useWindowDimensions } from 'react-native';

interface LayoutMode {
  fontScale: number;
  /** A small phone, or moderately enlarged text. */
  isNarrow: boolean;
  /** Text is so large that content placed side by side has to be stacked. */
  isStacked: boolean;
}

const NARROW_WIDTH = 340;
const STACKED_WIDTH = 290;

export function useLayoutMode(): LayoutMode {
  const { width, fontScale } = useWindowDimensions();
  const scaledWidth = width / fontScale;
  return {
    fontScale,
    isNarrow: scaledWidth < NARROW_WIDTH,
    isStacked: scaledWidth < STACKED_WIDTH,
  };
}
