import type { ReactElement } from 'react';
import { TextInput, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { IconButton } from '@/components/common/IconButton';
import { Row } from '@/components/common/Layout';
import { MINUTES_RANGE } from '@/constants/limits';
import { MINUTE_CHOICES } from '@/constants/logging';
import { useLayoutMode } from '@/contexts/LayoutModeProvider';
import { useTheme } from '@/contexts/ThemeProvider';
import { createStylesHook } from '@/hooks/common/createStylesHook';
import type { TemplateFields } from '@/hooks/problems/useTemplateFields';
import { getInputColors } from '@/theme/inputColors';
import { sizes, spacing } from '@/theme/metrics';
import { FIGURE_FONT_SIZE, MAX_FONT_SCALES } from '@/theme/typography';
import { parseWholeNumber } from '@/utils/validation/fieldRules';

import { Chip } from './Chip';
import { FormField } from './FormField';

/** A text input cannot size itself to its content, so its width is computed from the digit count. */
const DIGIT_WIDTH = 0.6 * FIGURE_FONT_SIZE;
const MAX_VISIBLE_DIGITS = 4;

export function MinutesField(props: TemplateFields['minutes']): ReactElement {
  const { value: text, error, onChange, onFocus } = props;
  const styles = useStyles();
  const { colors } = useTheme();
  const { fontScale, isStacked } = useLayoutMode();
  const minutes = parseWholeNumber(text);
  const digitCount = Math.min(text.length, MAX_VISIBLE_DIGITS);
  const inputWidth = digitCount * DIGIT_WIDTH * Math.min(fontScale, MAX_FONT_SCALES.figure);

  function stepMinutes(step: number): void {
    const { min, max } = MINUTES_RANGE;
    onChange(String(Math.min(max, Math.max(min, (minutes ?? 0) + step))));
  }

  return (
    <FormField title="Minutes lost" error={error}>
      <Card style={[styles.card, error !== undefined && styles.invalid]}>
        <Row justify="space-evenly" style={styles.stepper}>
          <IconButton
            icon="remove"
            label="One minute less"
            variant="filled"
            onPress={() => stepMinutes(-1)}
          />
          <Row gap="xs" wrap align="baseline" justify="center" style={styles.value}>
            <TextInput
              aria-label="Minutes lost"
              value={text}
              onChangeText={onChange}
              onFocus={onFocus}
              inputMode="numeric"
              returnKeyType="done"
              selectTextOnFocus
              {...getInputColors(colors)}
              maxFontSizeMultiplier={MAX_FONT_SCALES.figure}
              style={[styles.input, { width: inputWidth }]}
            />
            <AppText color="textSecondary" aria-hidden>
              min
            </AppText>
          </Row>
          <IconButton
            icon="add"
            label="One minute more"
            variant="filled"
            onPress={() => stepMinutes(1)}
          />
        </Row>
        <View role="radiogroup" aria-label="Common durations" style={styles.choices}>
          {MINUTE_CHOICES.map((choice) => (
            <Chip
              key={choice}
              label={String(choice)}
              aria-label={`${choice} minutes`}
              isCompact
              isSelected={choice === minutes}
              onPress={() => onChange(String(choice))}
              style={[styles.choice, isStacked && styles.wideChoice]}
            />
          ))}
        </View>
      </Card>
    </FormField>
  );
}

const useStyles = createStylesHook(({ colors, textStyles }) => ({
  card: {
    gap: spacing.xs,
    padding: spacing.sm - sizes.border,
    borderWidth: sizes.border,
    borderColor: colors.surface,
  },
  invalid: { borderColor: colors.danger },
  stepper: { columnGap: 0 },
  value: { flexBasis: '56%' },
  input: {
    minWidth: sizes.touchTarget,
    padding: 0,
    textAlign: 'right',
    fontFamily: textStyles.figure.fontFamily,
    fontSize: textStyles.figure.fontSize,
    color: colors.textPrimary,
    includeFontPadding: false,
  },
  choices: { flexDirection: 'row', flexWrap: 'wrap' },
  choice: { flexGrow: 1, flexBasis: '16%', paddingHorizontal: spacing.xs - sizes.border },
  wideChoice: { flexBasis: '33%' },
}));
