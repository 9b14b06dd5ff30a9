import moment from 'moment';
import type { ReactElement } from 'react';

import { useTheme } from '@/contexts/ThemeProvider';
import { radius, sizes, spacing } from '@/theme/metrics';
import type { DateTimePickerProps } from '@/types/dateTimePicker';

const INPUTS = {
  datetime: { type: 'datetime-local', label: 'Date and time', format: 'YYYY-MM-DDTHH:mm' },
  date: { type: 'date', label: 'Date', format: 'YYYY-MM-DD' },
};

export function BrowserDateTimePicker(props: DateTimePickerProps): ReactElement {
  const { mode = 'datetime', value, maximumDate, onChange } = props;
  const { type, label, format } = INPUTS[mode];
  const { colors, textStyles } = useTheme();
  return (
    <input
      type={type}
      aria-label={label}
      defaultValue={moment(value).format(format)}
      max={moment(maximumDate).format(format)}
      onChange={({ target }) => target.value && onChange(moment(target.value, format).toDate())}
      style={{
        marginBottom: mode === 'date' ? spacing.sm : 0,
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
