import { createContext, useEffect, useRef, useState, type RefObject } from 'react';
import type { ScrollView, View } from 'react-native';

import { spacing } from '../../theme/metrics';

/** The views of the fields that currently show an error. */
export const InvalidFieldsContext = createContext<Set<View> | null>(null);

interface ErrorScroll<Scroller> {
  scrollRef: RefObject<Scroller | null>;
  contentRef: RefObject<View | null>;
  invalidFields: Set<View>;
}

function measureTop(view: View, ancestor: View): Promise<number> {
  return new Promise((resolve) => view.measureLayout(ancestor, (_left, top) => resolve(top)));
}

/** Scrolls the topmost invalid field into view after each submission. */
export function useErrorScroll<Scroller extends Pick<ScrollView, 'scrollTo'>>(
  submitCount: number,
): ErrorScroll<Scroller> {
  const scrollRef = useRef<Scroller>(null);
  const contentRef = useRef<View>(null);
  const [invalidFields] = useState(() => new Set<View>());

  useEffect(() => {
    const content = contentRef.current;
    if (!content || invalidFields.size === 0) return;
    void Promise.all([...invalidFields].map((view) => measureTop(view, content))).then((tops) =>
      scrollRef.current?.scrollTo({ y: Math.max(0, Math.min(...tops) - spacing.sm) }),
    );
  }, [submitCount, invalidFields]);

  return { scrollRef, contentRef, invalidFields };
}
