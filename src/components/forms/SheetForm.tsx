import type { ReactElement, ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import {
  Platform,
  ScrollView,
  StyleSheet,
  TextInput,
  View,
  type LayoutChangeEvent,
} from 'react-native';

import { Caption } from '@/components/common/AppText';
import { Button, type ButtonVariant } from '@/components/common/Button';
import { InvalidFieldsContext, useErrorScroll } from '@/hooks/common/useErrorScroll';
import type { RouteForm } from '@/hooks/common/useRouteForm';
import { spacing } from '@/theme/metrics';

interface SheetFormProps<Values extends FieldValues> {
  description?: string;
  submitLabel: string;
  submitVariant?: ButtonVariant;
  form: RouteForm<Values>;
  onSubmit: () => void;
  children?: ReactNode;
}

/** The content of a `Sheet`: fields that scroll when space is short, over a fixed button. */
export function SheetForm<Values extends FieldValues>(props: SheetFormProps<Values>): ReactElement {
  const { description, submitLabel, submitVariant, form, onSubmit, children } = props;
  const { scrollRef, contentRef, invalidFields, handleContentSizeChange, handleTouchStart } =
    useErrorScroll<ScrollView, Values>(form);

  /** The keyboard shrinks the sheet. Android then keeps the focused input in view, and iOS does not. */
  function scrollToFocusedInput({ nativeEvent }: LayoutChangeEvent): void {
    const input = TextInput.State.currentlyFocusedInput();
    if (!input || !contentRef.current) return;
    input.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const y = Math.max(0, top + height + spacing.sm - nativeEvent.layout.height);
      scrollRef.current?.scrollTo({ y, animated: false });
    });
  }

  return (
    <>
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        onContentSizeChange={handleContentSizeChange}
        onTouchStart={handleTouchStart}
        onLayout={Platform.OS === 'ios' ? scrollToFocusedInput : undefined}
        style={styles.scroll}
      >
        <View ref={contentRef} collapsable={false} style={styles.content}>
          {description ? (
            <Caption variant="label" isCentered>
              {description}
            </Caption>
          ) : null}
          <InvalidFieldsContext value={invalidFields}>{children}</InvalidFieldsContext>
        </View>
      </ScrollView>
      <Button
        label={submitLabel}
        variant={submitVariant}
        onPress={onSubmit}
        style={styles.button}
      />
    </>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0 },
  content: { gap: spacing.gutter, paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  button: { marginHorizontal: spacing.gutter, marginVertical: spacing.md },
});
