import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { ColorDot } from '@/components/common/ColorDot';
import { Icon, type IconName } from '@/components/common/Icon';
import { Touchable, type TouchableProps } from '@/components/common/Touchable';
import { createStylesHook } from '@/hooks/common/createStylesHook';
import { radius, sizes, spacing } from '@/theme/metrics';

interface ChipProps extends Pick<TouchableProps, 'aria-label' | 'role' | 'style'> {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  dotColor?: string;
  icon?: IconName;
  trailingIcon?: IconName;
  /** For chips that share a row equally and need no padding of their own. */
  isCompact?: boolean;
}

interface ChipGroupProps {
  label: string;
  children: ReactNode;
}

export function Chip(props: ChipProps): ReactElement {
  const { label, isSelected, dotColor, icon, trailingIcon, isCompact, role = 'radio' } = props;
  const styles = useStyles();
  const color = isSelected ? 'primary' : 'textPrimary';
  return (
    <Touchable
      role={role}
      aria-label={props['aria-label'] ?? label}
      aria-checked={role === 'radio' ? isSelected : undefined}
      onPress={props.onPress}
      style={[styles.target, props.style]}
    >
      <View style={[styles.chip, isSelected && styles.selected, isCompact && styles.compact]}>
        {dotColor ? <ColorDot color={dotColor} /> : null}
        {icon && <Icon name={icon} size="sm" color={color} />}
        <AppText variant={isSelected ? 'labelStrong' : 'label'} color={color}>
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size="sm" color={color} />}
      </View>
    </Touchable>
  );
}

export function ChipGroup({ label, children }: ChipGroupProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {children}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginVertical: -spacing.xs,
  },
  target: { maxWidth: '100%', paddingVertical: spacing.xs },
  chip: {
    minHeight: sizes.chip,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm - spacing.xxs,
    paddingHorizontal: spacing.md + spacing.xxs,
    paddingVertical: spacing.xs,
    borderRadius: radius.sheet,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primarySubtle },
  compact: { paddingHorizontal: 0 },
}));
