import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayoutMode } from '@/contexts/LayoutModeProvider';
import { spacing } from '@/theme/metrics';

import { Button, type ButtonProps } from './Button';

/** Buttons of equal width, stacked on a narrow screen. */
export function ButtonRow({ buttons }: { buttons: ButtonProps[] }): ReactElement {
  const { isNarrow } = useLayoutMode();
  return (
    <View style={[styles.group, !isNarrow && styles.row]}>
      {buttons.map((button) => (
        <Button key={button.label} {...button} style={!isNarrow && styles.button} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  row: { flexDirection: 'row' },
  button: { flex: 1 },
});
