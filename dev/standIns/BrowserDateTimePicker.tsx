import moment from 'moment';
import type { ReactElement } from 'react';

import { useTheme } from '@/contexts/ThemeProvider';
import { radius, sizes, spacing } from '@/theme/metrics';
import type { DateTimePickerProps } from '@/types/dateTimePicker';

const INPUT_FORMAT = 'YYYY-MM-DDTHH:mm';

export function BrowserDateTimePicker(props: DateTimePickerProps): ReactElement {
  const { value, maximumDate, onChange } = props;
  const { colors, textStyles } = useTheme();
  return (
    <input
      type="datetime-local"
      aria-label="Date and time"
      defaultValue={moment(value).format(INPUT_FORMAT)}
      max={moment(maximumDate).format(INPUT_FORMAT)}
      onChange={({ target }) => target.value && onChange(new Date(target.value))}
      style={{
        padding: spacing.md,
        borderRadius: radius.field,
        border: `${sizes.border}px solid ${colors.border}`,
        background: colors.surface,
        color: colors.textPrimary,
        fontFamily: textStyles.body.fontFamily,
        fontSize: textStyles.body.fontSize,
      }}
    />
  );
}
