import { useState, type ReactElement, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/common/Button';
import { createStylesHook } from '@/hooks/common/createStylesHook';
import { InvalidFieldsContext, useErrorScroll } from '@/hooks/common/useErrorScroll';
import type { RouteForm } from '@/hooks/common/useRouteForm';
import { sizes, spacing } from '@/theme/metrics';

interface FormBodyProps<Values extends FieldValues> {
  form: RouteForm<Values>;
  onSave: () => void;
  children: ReactNode;
}

const DEFAULT_FOOTER_HEIGHT = sizes.control + 2 * spacing.md;

/** The content of a full-screen form: scrolling fields over a Save button that follows the keyboard. */
export function FormBody<Values extends FieldValues>({
  form,
  onSave,
  children,
}: FormBodyProps<Values>): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(DEFAULT_FOOTER_HEIGHT);
  const { scrollRef, contentRef, invalidFields, handleContentSizeChange, handleTouchStart } =
    useErrorScroll<KeyboardAwareScrollViewRef, Values>(form);

  return (
    <>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={footerHeight + spacing.xl}
        keyboardShouldPersistTaps="handled"
        onContentSizeChange={handleContentSizeChange}
        onTouchStart={handleTouchStart}
      >
        <View ref={contentRef} collapsable={false} style={styles.content}>
          <InvalidFieldsContext value={invalidFields}>{children}</InvalidFieldsContext>
        </View>
      </KeyboardAwareScrollView>
      {/* The keyboard covers the home bar, so the bottom inset is given back while it is open. */}
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <View
          style={[styles.footer, { marginBottom: insets.bottom }]}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        >
          <Button label="Save" onPress={onSave} />
        </View>
      </KeyboardStickyView>
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  content: {
    gap: spacing.gutter,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.xl,
  },
  footer: {
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
    backgroundColor: colors.background,
  },
}));
