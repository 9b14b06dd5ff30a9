import moment from 'moment';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useClock } from '@/contexts/ClockProvider';
import { useServices } from '@/contexts/ServicesContext';
import { useTheme } from '@/contexts/ThemeProvider';
import type { Timestamp } from '@/types/model';

interface DayPickerProps {
  /** Defaults to today. */
  day: Timestamp | undefined;
  onChange: (day: Timestamp) => void;
  onClose: () => void;
}

/** A calendar in the screen on iOS. On Android it is a dialog, so the container draws nothing. */
export function DayPicker({ day, onChange, onClose }: DayPickerProps): ReactElement {
  const { DateTimePicker } = useServices();
  const { scheme } = useTheme();
  const clock = useClock();
  const value = moment(day ?? clock.now);
  return (
    <View style={styles.container}>
      <DateTimePicker
        mode="date"
        value={value.toDate()}
        // An event lies after today when the phone's clock has been set back.
        maximumDate={moment.max(moment(clock.now), value).clone().endOf('day').toDate()}
        calendar={clock}
        colorScheme={scheme}
        onChange={(date) => onChange(date.toISOString())}
        onClose={onClose}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center' },
});
