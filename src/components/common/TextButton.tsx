import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '@/theme/colors';
import type { TextVariant } from '@/theme/typography';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface TextButtonProps {
  label: string;
  onPress: () => void;
  accessibilityLabel?: string;
  variant?: TextVariant;
  color?: ColorName;
}

export function TextButton(props: TextButtonProps): ReactElement {
  const { label, onPress, accessibilityLabel, variant = 'labelStrong', color = 'primary' } = props;
  return (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={styles.button}>
      <AppText variant={variant} color={color}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'flex-end' },
});
