import type { CalendarSettings, ColorScheme } from './preferences';

export interface DateTimePickerProps {
  value: Date;
  maximumDate: Date;
  calendar: CalendarSettings;
  colorScheme: ColorScheme;
  onChange: (value: Date) => void;
  /** Called by pickers that are dialogs. An inline picker stays until its parent unmounts it. */
  onClose: () => void;
}
