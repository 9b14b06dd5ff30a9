import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { createStylesHook } from '@/hooks/common/createStylesHook';
import { spacing } from '@/theme/metrics';

import { EmptyState } from './EmptyState';

interface ErrorScreenProps {
  title: string;
  message: string;
  /** The next actions, as buttons. */
  children: ReactNode;
}

/** Replaces the whole app, so it depends on the theme alone. */
export function ErrorScreen({ title, message, children }: ErrorScreenProps): ReactElement {
  const styles = useStyles();
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState drawing="broken" title={title} message={message}>
          {children}
        </EmptyState>
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, justifyContent: 'center', padding: spacing.gutter },
}));
