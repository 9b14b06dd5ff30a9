import type { ReactElement, Ref } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';

import { useContentPadding } from '@/hooks/common/useContentPadding';
import { spacing } from '@/theme/metrics';

interface ScrollContentProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
}

export function ScrollContent(props: ScrollContentProps): ReactElement {
  const padding = useContentPadding();
  return <ScrollView {...props} contentContainerStyle={[styles.content, padding]} />;
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
});
