import { Button as GluestackButton } from '@gluestack-ui/themed';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useTheme } from '@/contexts/ThemeProvider';
import type { ColorName } from '@/theme/colors';
import { radius, sizes, spacing } from '@/theme/metrics';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const VARIANTS = {
  primary: { fill: 'primary', text: 'onPrimary' },
  secondary: { fill: 'primarySubtle', text: 'primary' },
  danger: { fill: 'danger', text: 'onPrimary' },
  dangerSubtle: { fill: 'dangerSubtle', text: 'danger' },
  plain: { fill: null, text: 'textPrimary' },
} satisfies Record<string, { fill: ColorName | null; text: ColorName }>;

export type ButtonVariant = keyof typeof VARIANTS;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  /** A smaller second line, which states the consequence. */
  caption?: string;
  variant?: ButtonVariant;
  icon?: IconName;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button(props: ButtonProps): ReactElement {
  const { label, caption, onPress, variant = 'primary', icon, accessibilityLabel, style } = props;
  const { colors } = useTheme();
  const { fill, text } = VARIANTS[variant];
  return (
    <GluestackButton
      aria-label={accessibilityLabel ?? (caption ? `${label}, ${caption}` : label)}
      onPress={() => onPress()}
      style={[styles.button, fill && { backgroundColor: colors[fill] }, style]}
    >
      {icon && <Icon name={icon} color={text} />}
      <View style={styles.text}>
        <AppText variant={fill ? 'bodyStrong' : 'body'} color={text} isCentered>
          {label}
        </AppText>
        {caption ? (
          <AppText variant="caption" color={text} isCentered>
            {caption}
          </AppText>
        ) : null}
      </View>
    </GluestackButton>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.button,
  },
  text: { flexShrink: 1 },
});
