import type { CalendarSettings, ColorScheme } from './preferences';

export interface DateTimePickerProps {
  /** With `date`, only the local day of the picked value has a meaning. Defaults to `datetime`. */
  mode?: 'datetime' | 'date';
  value: Date;
  maximumDate: Date;
  calendar: CalendarSettings;
  colorScheme: ColorScheme;
  onChange: (value: Date) => void;
  /** Called by pickers that are dialogs. An inline picker stays until its parent unmounts it. */
  onClose: () => void;
}
