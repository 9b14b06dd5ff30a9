import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { createStylesHook } from '@/hooks/common/createStylesHook';
import type { ColorName } from '@/theme/colors';
import { getMaxFontScale, type TextVariant } from '@/theme/typography';
import { mapValues } from '@/utils/common/mapValues';
import { preventQuantityBreaks } from '@/utils/format/formatText';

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
  const colorStyles = useColorStyles();
  const variantStyles = useVariantStyles();
  return (
    <Text
      {...textProps}
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[
        variantStyles[variant],
        styles.text,
        isCentered && styles.centered,
        colorStyles[color],
        style,
      ]}
    />
  );
}

/** Small secondary text: the second line of a row, a hint or a unit. */
export function Caption({ children, ...props }: AppTextProps): ReactElement {
  return (
    <AppText variant="caption" color="textSecondary" {...props}>
      {typeof children === 'string' ? preventQuantityBreaks(children) : children}
    </AppText>
  );
}

const useColorStyles = createStylesHook(({ colors }) => mapValues(colors, (color) => ({ color })));

const useVariantStyles = createStylesHook(({ textStyles }) => textStyles);

const styles = StyleSheet.create({
  text: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  centered: { textAlign: 'center' },
});
