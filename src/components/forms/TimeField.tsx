import moment from 'moment';
import { useState, type ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { Keyboard } from 'react-native';

import { useClock } from '@/contexts/ClockProvider';
import { useServices } from '@/contexts/ServicesContext';
import { useTheme } from '@/contexts/ThemeProvider';
import { formatDateTime } from '@/utils/format/formatDate';
import {
  createShortcutChoice,
  resolveTimeChoice,
  type TimeChoice,
  type TimeShortcut,
} from '@/utils/forms/timeChoice';

import { Chip, ChipGroup } from './Chip';
import { FormField } from './FormField';

interface TimeFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, TimeChoice>;
  title: string;
  shortcuts: TimeShortcut[];
}

const SHORTCUT_LABELS: Record<TimeShortcut, string> = {
  now: 'Now',
  hourAgo: '1 h ago',
  yesterday: 'Yesterday',
};

export function TimeField<Values extends FieldValues>(props: TimeFieldProps<Values>): ReactElement {
  const { control, name, title, shortcuts } = props;
  const { DateTimePicker } = useServices();
  const { scheme } = useTheme();
  const clock = useClock();
  const { field, fieldState } = useController({ control, name });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const choice: TimeChoice = field.value;
  const timestamp = resolveTimeChoice(choice, clock.now);

  function selectShortcut(shortcut: TimeShortcut): void {
    setIsPickerOpen(false);
    field.onChange(createShortcutChoice(shortcut, new Date()));
  }

  function togglePicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(!isPickerOpen);
  }

  return (
    <FormField
      title={title}
      detail={formatDateTime(timestamp, clock)}
      error={fieldState.error?.message}
    >
      <ChipGroup label={title}>
        {shortcuts.map((shortcut) => (
          <Chip
            key={shortcut}
            label={SHORTCUT_LABELS[shortcut]}
            isSelected={!isPickerOpen && choice.source === shortcut}
            onPress={() => selectShortcut(shortcut)}
          />
        ))}
        <Chip
          label="Pick"
          aria-label="Pick a date and time"
          icon="calendar-outline"
          isSelected={isPickerOpen || choice.source === 'picker'}
          onPress={togglePicker}
        />
      </ChipGroup>
      {isPickerOpen && (
        <DateTimePicker
          value={new Date(timestamp)}
          // A whole day, so that a future time gets a message instead of being silently moved back.
          maximumDate={moment.max(moment(clock.now), moment(timestamp)).endOf('day').toDate()}
          calendar={clock}
          colorScheme={scheme}
          onChange={(date) => field.onChange({ source: 'picker', timestamp: date.toISOString() })}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </FormField>
  );
}
