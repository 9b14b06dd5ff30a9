import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Button } from '@/components/common/Button';
import { createStylesHook } from '@/hooks/common/createStylesHook';
import { spacing } from '@/theme/metrics';

import { EmptyState } from './EmptyState';

interface ErrorScreenProps {
  title: string;
  message: string;
  onRetry: () => void;
}

/** Replaces the whole app, so it depends on the theme alone. */
export function ErrorScreen({ title, message, onRetry }: ErrorScreenProps): ReactElement {
  const styles = useStyles();
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState drawing="broken" title={title} message={message}>
          <Button label="Try again" onPress={onRetry} />
        </EmptyState>
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, justifyContent: 'center', padding: spacing.gutter },
}));
