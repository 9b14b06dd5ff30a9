import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { PALETTES } from '@/theme/colors';
import type { DateTimePickerProps } from '@/types/dateTimePicker';
import { combineDateAndTime } from '@/utils/forms/timeChoice';

const MINIMUM_DATE = new Date(2000, 0, 1);

type AndroidWeekday = Parameters<typeof DateTimePickerAndroid.open>[0]['firstDayOfWeek'];

function IosPicker({
  mode = 'datetime',
  value,
  maximumDate,
  colorScheme,
  onChange,
}: DateTimePickerProps): ReactElement {
  return (
    <DateTimePicker
      mode={mode}
      display={mode === 'date' ? 'inline' : 'spinner'}
      accentColor={PALETTES[colorScheme].colors.primary}
      value={value}
      minimumDate={MINIMUM_DATE}
      maximumDate={maximumDate}
      themeVariant={colorScheme}
      onValueChange={(_event, date) => onChange(date)}
    />
  );
}

/** Android has no combined picker, so for `datetime` a time dialog follows the date dialog. */
function AndroidPicker(props: DateTimePickerProps): null {
  const { mode, value, maximumDate, calendar, onChange, onClose } = props;

  function confirmValue(date: Date): void {
    onChange(date);
    onClose();
  }

  function openTimeDialog(date: Date): void {
    DateTimePickerAndroid.open({
      mode: 'time',
      value,
      is24Hour: calendar.uses24HourClock,
      onValueChange: (_event, time) => confirmValue(combineDateAndTime(date, time)),
      onDismiss: onClose,
      onError: onClose,
    });
  }

  const openDateDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value,
      minimumDate: MINIMUM_DATE,
      maximumDate,
      firstDayOfWeek: calendar.firstWeekday as AndroidWeekday,
      onValueChange: (_event, date) =>
        mode === 'date' ? confirmValue(date) : openTimeDialog(date),
      onDismiss: onClose,
      onError: onClose,
    }),
  );

  useEffect(() => {
    openDateDialog();
  }, []);

  return null;
}

export const NativeDateTimePicker = Platform.OS === 'android' ? AndroidPicker : IosPicker;
