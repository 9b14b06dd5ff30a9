import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '@/theme/colors';

import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  /** `filled` draws the icon on a tinted circle, and `small` is for use inside a row or field. */
  variant?: 'plain' | 'small' | 'filled';
}

export function IconButton(props: IconButtonProps): ReactElement {
  const { icon, label, onPress, color = 'textPrimary', variant = 'plain' } = props;
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      {variant === 'filled' ? (
        <IconTile icon={icon} isRound />
      ) : (
        <Icon name={icon} size={variant === 'small' ? 'md' : 'lg'} color={color} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center' },
});
