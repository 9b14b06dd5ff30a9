import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import { Button } from '@/components/common/Button';
import { ScrollContent } from '@/components/common/ScrollContent';
import { useTapGuard } from '@/contexts/TapGuardProvider';
import { useTheme } from '@/contexts/ThemeProvider';
import type { QueryState } from '@/hooks/common/useRepositoryQuery';
import { spacing } from '@/theme/metrics';

import { EmptyState } from './EmptyState';

interface QueryContentProps<Data> {
  query: QueryState<Data>;
  /** Set when the parent already scrolls. */
  isInline?: boolean;
  children: (data: Data) => ReactNode;
}

/** Most reads finish sooner than this, and a spinner would only flicker. */
const SPINNER_DELAY_MS = 300;

function LoadingState(): ReactElement {
  const { colors } = useTheme();
  return (
    <Animated.View
      style={{
        ...styles.loading,
        animationName: { from: { opacity: 0 }, to: { opacity: 1 } },
        animationDelay: SPINNER_DELAY_MS,
        animationDuration: 1,
        animationFillMode: 'both',
      }}
    >
      <ActivityIndicator aria-label="Loading" color={colors.primary} />
    </Animated.View>
  );
}

function ReadErrorState({ onRetry }: { onRetry: () => void }): ReactElement {
  // A successful retry puts other controls under the last touch.
  useTapGuard();
  return (
    <EmptyState
      drawing="broken"
      title="Couldn’t load this"
      message="Something went wrong while reading your data. Nothing has been changed."
    >
      <Button label="Try again" onPress={onRetry} />
    </EmptyState>
  );
}

/** Renders a query's data, or its loading or error state. A failed refetch hides outdated data. */
export function QueryContent<Data>({
  query,
  isInline,
  children,
}: QueryContentProps<Data>): ReactNode {
  if (query.isError) {
    const errorState = <ReadErrorState onRetry={query.refetch} />;
    return isInline ? errorState : <ScrollContent>{errorState}</ScrollContent>;
  }
  return query.data === undefined ? <LoadingState /> : children(query.data);
}

const styles = StyleSheet.create({
  loading: { padding: spacing.xxl },
});
