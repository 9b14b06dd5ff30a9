import { createContext, useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import type { ScrollView, View } from 'react-native';

import { spacing } from '@/theme/metrics';

import type { RouteForm } from './useRouteForm';

/** The views of the fields that currently show an error. */
export const InvalidFieldsContext = createContext<Set<View> | null>(null);

interface ErrorScroll<Scroller> {
  scrollRef: RefObject<Scroller | null>;
  contentRef: RefObject<View | null>;
  invalidFields: Set<View>;
  handleContentSizeChange: () => void;
  handleTouchStart: () => void;
}

function measureTop(view: View, ancestor: View): Promise<number> {
  return new Promise((resolve) => view.measureLayout(ancestor, (_left, top) => resolve(top)));
}

/**
 * Scrolls the topmost invalid field into view after each submission. Content that loads later can
 * displace that field, so it is tracked until the user touches or edits the form.
 */
export function useErrorScroll<
  Scroller extends Pick<ScrollView, 'scrollTo'>,
  Values extends FieldValues,
>({ control, subscribe }: RouteForm<Values>): ErrorScroll<Scroller> {
  const { submitCount } = useFormState({ control });
  const scrollRef = useRef<Scroller>(null);
  const contentRef = useRef<View>(null);
  const isTrackingRef = useRef(false);
  const [invalidFields] = useState(() => new Set<View>());

  function scrollToFirstError(): void {
    const content = contentRef.current;
    if (!content || !isTrackingRef.current || invalidFields.size === 0) return;
    void Promise.all([...invalidFields].map((view) => measureTop(view, content))).then((tops) =>
      scrollRef.current?.scrollTo({ y: Math.max(0, Math.min(...tops) - spacing.sm) }),
    );
  }

  function stopTracking(): void {
    isTrackingRef.current = false;
  }

  const startTracking = useEffectEvent(() => {
    isTrackingRef.current = true;
    scrollToFirstError();
    return subscribe({ formState: { values: true }, callback: stopTracking });
  });

  useEffect(() => (submitCount > 0 ? startTracking() : undefined), [submitCount]);

  return {
    scrollRef,
    contentRef,
    invalidFields,
    handleContentSizeChange: scrollToFirstError,
    handleTouchStart: stopTracking,
  };
}
