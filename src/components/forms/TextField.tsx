import { Input, InputField, Textarea, TextareaInput } from '@gluestack-ui/themed';
import { useState, type ReactElement } from 'react';
import type { TextInputProps } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { useLayoutMode } from '@/contexts/LayoutModeProvider';
import { useTheme } from '@/contexts/ThemeProvider';
import { createStylesHook } from '@/hooks/common/createStylesHook';
import { getInputColors } from '@/theme/inputColors';
import { radius, sizes, spacing } from '@/theme/metrics';

export interface TextFieldProps extends Pick<
  TextInputProps,
  'placeholder' | 'autoFocus' | 'autoCapitalize' | 'autoCorrect' | 'onSubmitEditing' | 'multiline'
> {
  /** The accessible name. */
  label: string;
  value: string;
  onChange: (text: string) => void;
  onFocus?: () => void;
  isInvalid?: boolean;
  /** Replaces `placeholder`, which very large text would clip. Without it, none is shown then. */
  shortPlaceholder?: string;
  /** Adds a search icon and a button that clears the text. */
  isSearch?: boolean;
}

const TEXTAREA_MIN_HEIGHT = 88;

export function TextField(props: TextFieldProps): ReactElement {
  const {
    label,
    value,
    onChange,
    onFocus,
    isInvalid,
    isSearch,
    multiline,
    placeholder,
    shortPlaceholder,
    ...inputProps
  } = props;
  const styles = useStyles();
  const { colors } = useTheme();
  const { isStacked } = useLayoutMode();
  const [isFocused, setIsFocused] = useState(false);
  const frameStyle = [styles.frame, isFocused && styles.focused, isInvalid && styles.invalid];
  const sharedProps = {
    ...inputProps,
    'aria-label': label,
    placeholder: isStacked && !multiline ? shortPlaceholder : placeholder,
    value,
    onChangeText: onChange,
    onFocus() {
      setIsFocused(true);
      onFocus?.();
    },
    onBlur: () => setIsFocused(false),
    ...getInputColors(colors),
  };

  if (multiline) {
    return (
      <Textarea isInvalid={isInvalid} style={frameStyle}>
        <TextareaInput {...sharedProps} multiline style={[styles.input, styles.multiline]} />
      </Textarea>
    );
  }
  return (
    <Input isInvalid={isInvalid} style={[frameStyle, isSearch && styles.search]}>
      {isSearch && <Icon name="search" />}
      <InputField {...sharedProps} returnKeyType="done" style={styles.input} />
      {isSearch && value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear text"
          variant="small"
          color="textSecondary"
          onPress={() => onChange('')}
        />
      )}
    </Input>
  );
}

const useStyles = createStylesHook(({ colors, textStyles }) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md + spacing.xxs,
    borderRadius: radius.field,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  search: { paddingRight: spacing.xxs },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
  // No lineHeight: on iOS it shifts the text of a single-line input off center.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - 2 * sizes.border,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    fontFamily: textStyles.body.fontFamily,
    fontSize: textStyles.body.fontSize,
    color: colors.textPrimary,
  },
  multiline: { minHeight: TEXTAREA_MIN_HEIGHT, textAlignVertical: 'top' },
}));
