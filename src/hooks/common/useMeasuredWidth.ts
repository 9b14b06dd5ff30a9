import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

interface MeasuredWidth {
  /** 0 until the first layout. */
  width: number;
  handleLayout: (event: LayoutChangeEvent) => void;
}

/** Keeps the last width while the view is hidden, so that its content is not mounted again. */
export function useMeasuredWidth(): MeasuredWidth {
  const [width, setWidth] = useState(0);
  return {
    width,
    handleLayout({ nativeEvent: { layout } }) {
      if (layout.width > 0) setWidth(layout.width);
    },
  };
}
