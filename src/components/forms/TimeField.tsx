import moment from 'moment';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { Button } from '@/components/common/Button';
import { useClock } from '@/contexts/ClockProvider';
import { useServices } from '@/contexts/ServicesContext';
import { useStartTapGuard } from '@/contexts/TapGuardProvider';
import { useTheme } from '@/contexts/ThemeProvider';
import type { Field } from '@/types/forms';
import type { Timestamp } from '@/types/model';
import { formatDateTime, formatTime } from '@/utils/format/formatDate';
import {
  createShortcutChoice,
  findFutureTimeError,
  resolveTimeChoice,
  shiftTimeChoice,
  suggestYesterday,
  type TimeChoice,
  type TimeShortcut,
} from '@/utils/forms/timeChoice';

import { Chip, ChipGroup } from './Chip';
import { FormField } from './FormField';
import { HourStepper } from './HourStepper';

interface TimeFieldProps extends Field<TimeChoice> {
  title: string;
  shortcuts: TimeShortcut[];
  /** An extra chip, for entering several occurrences from memory. */
  previousTime?: Timestamp;
}

const SHORTCUT_LABELS: Record<TimeShortcut, string> = {
  now: 'Now',
  hourAgo: '1 h ago',
  yesterday: 'Yesterday',
};

export function TimeField(props: TimeFieldProps): ReactElement {
  const { value, error, onChange, title, shortcuts, previousTime } = props;
  const { DateTimePicker } = useServices();
  const { scheme } = useTheme();
  const clock = useClock();
  const startTapGuard = useStartTapGuard();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const timestamp = resolveTimeChoice(value, clock.now);
  const timeLabel = formatDateTime(timestamp, clock);
  const yesterdayTime = suggestYesterday(value, clock.now);
  const selectedSource = isPickerOpen || value.source === 'stored' ? 'picker' : value.source;

  function selectChoice(choice: TimeChoice): void {
    setIsPickerOpen(false);
    onChange(choice);
  }

  function togglePicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(!isPickerOpen);
  }

  function selectYesterday(suggestedTime: Timestamp): void {
    startTapGuard();
    selectChoice({ source: 'yesterday', timestamp: suggestedTime });
  }

  const yesterdayButton = yesterdayTime && (
    <Button
      label={`Use yesterday, ${formatTime(yesterdayTime, clock)}`}
      variant="secondary"
      onPress={() => selectYesterday(yesterdayTime)}
    />
  );

  return (
    <FormField
      title={title}
      detail={value.source === 'now' ? timeLabel : undefined}
      error={error ?? findFutureTimeError(value, clock.now) ?? undefined}
      footer={yesterdayButton}
    >
      <ChipGroup label={title}>
        {shortcuts.map((shortcut) => (
          <Chip
            key={shortcut}
            label={SHORTCUT_LABELS[shortcut]}
            isSelected={selectedSource === shortcut}
            onPress={() => selectChoice(createShortcutChoice(shortcut, value, new Date()))}
          />
        ))}
        <Chip
          label="Pick"
          aria-label="Pick a date and time"
          icon="calendar-outline"
          isSelected={selectedSource === 'picker'}
          onPress={togglePicker}
        />
        {previousTime && (
          <Chip
            label={formatDateTime(previousTime, clock)}
            aria-label={`Same as the last event: ${formatDateTime(previousTime, clock)}`}
            icon="time-outline"
            isSelected={selectedSource === 'previous'}
            onPress={() => selectChoice({ source: 'previous', timestamp: previousTime })}
          />
        )}
      </ChipGroup>
      {value.source !== 'now' && (
        <HourStepper
          label={timeLabel}
          onStep={(hourCount) => selectChoice(shiftTimeChoice(value, hourCount, clock.now))}
        />
      )}
      {isPickerOpen && (
        <DateTimePicker
          value={new Date(timestamp)}
          // A whole day, so that a future time gets a message instead of being silently moved back.
          maximumDate={moment.max(moment(clock.now), moment(timestamp)).endOf('day').toDate()}
          calendar={clock}
          colorScheme={scheme}
          onChange={(date) => onChange({ source: 'picker', timestamp: date.toISOString() })}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </FormField>
  );
}
