import moment from 'moment';
import type { ReactElement } from 'react';

import { THEMES } from '../../src/theme/colors';
import { radius, sizes, spacing } from '../../src/theme/metrics';
import { textStyles } from '../../src/theme/typography';
import type { DateTimePickerProps } from '../../src/types/services';

const INPUT_FORMAT = 'YYYY-MM-DDTHH:mm';

export function BrowserDateTimePicker(props: DateTimePickerProps): ReactElement {
  const { value, maximumDate, colorScheme, onChange } = props;
  const { colors } = THEMES[colorScheme];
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
