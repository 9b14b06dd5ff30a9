import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { useTheme } from '../../contexts/ThemeProvider';
import type { ColorName } from '../../theme/colors';
import { getMaxFontScale, textStyles, type TextVariant } from '../../theme/typography';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'textPrimary',
  isCentered = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      {...textProps}
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[
        variantStyles[variant],
        styles.text,
        isCentered && styles.centered,
        { color: colors[color] },
        style,
      ]}
    />
  );
}

/** Small secondary text: the second line of a row, a hint or a unit. */
export function Caption(props: AppTextProps): ReactElement {
  return <AppText variant="caption" color="textSecondary" {...props} />;
}

const variantStyles = StyleSheet.create(textStyles);

const styles = StyleSheet.create({
  text: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  centered: { textAlign: 'center' },
});
