import { useContext, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { Caption } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Row } from '@/components/common/Layout';
import { Section } from '@/components/common/Section';
import { InvalidFieldsContext } from '@/hooks/common/useErrorScroll';

interface FormFieldProps {
  title: string;
  detail?: string;
  error?: string;
  children: ReactNode;
  /** Shown under the error, so that the error stays next to the input. */
  footer?: ReactNode;
}

export function FormField({
  title,
  detail,
  error,
  children,
  footer,
}: FormFieldProps): ReactElement {
  const invalidFields = useContext(InvalidFieldsContext);
  const viewRef = useRef<View>(null);

  useEffect(() => {
    const view = viewRef.current;
    if (!error || !view) return undefined;
    AccessibilityInfo.announceForAccessibility(error);
    invalidFields?.add(view);
    return () => void invalidFields?.delete(view);
  }, [error, invalidFields]);

  // Android removes a layout-only view unless `collapsable` is false, and it could not be measured.
  return (
    <View ref={viewRef} collapsable={false}>
      <Section title={title} detail={detail}>
        {children}
        {error ? (
          <Row role="alert" gap="xs">
            <Icon name="alert-circle" size="sm" color="danger" />
            <Caption color="danger">{error}</Caption>
          </Row>
        ) : null}
        {footer}
      </Section>
    </View>
  );
}
