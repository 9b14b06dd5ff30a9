import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { NativeDateTimePicker } from '@/services/platform/NativeDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

function renderPicker(overrides = {}) {
  jest.clearAllMocks();
  const props = {
    value: new Date(2026, 5, 15, 9, 41),
    maximumDate: new Date(2026, 5, 16),
    calendar: { uses24HourClock: false, firstWeekday: 0 },
    colorScheme: 'dark',
    onChange: jest.fn(),
    onClose: jest.fn(),
    ...overrides,
  };
  return { props, ...render(<NativeDateTimePicker {...props} />) };
}

function getOpenDialog() {
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

if (Platform.OS === 'ios') {
  it("shows one combined picker in the app's color scheme", () => {
    renderPicker();
    expect(DateTimePicker.mock.lastCall[0]).toMatchObject({
      mode: 'datetime',
      themeVariant: 'dark',
    });
  });

  it('reports the picked value', () => {
    const { props } = renderPicker();
    DateTimePicker.mock.lastCall[0].onValueChange({}, new Date(2026, 2, 27, 21, 15));
    expect(props.onChange).toHaveBeenCalledWith(new Date(2026, 2, 27, 21, 15));
  });

  it('shows a calendar in date mode', () => {
    renderPicker({ mode: 'date' });
    expect(DateTimePicker.mock.lastCall[0]).toMatchObject({ mode: 'date', display: 'inline' });
  });
} else {
  it('reports the date without a time dialog in date mode', () => {
    const { props } = renderPicker({ mode: 'date' });
    getOpenDialog().onValueChange({}, new Date(2026, 2, 27, 9, 41));
    expect(props.onChange.mock.calls).toEqual([[new Date(2026, 2, 27, 9, 41)]]);
    expect(props.onClose).toHaveBeenCalledTimes(1);
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  it('combines the date dialog with the time dialog', () => {
    const { props } = renderPicker();
    getOpenDialog().onValueChange({}, new Date(2026, 2, 27, 9, 41));
    getOpenDialog().onValueChange({}, new Date(2026, 5, 15, 21, 15));
    expect(props.onChange.mock.calls).toEqual([[new Date(2026, 2, 27, 21, 15)]]);
  });

  it("passes the phone's clock format to the time dialog", () => {
    const { props } = renderPicker();
    getOpenDialog().onValueChange({}, props.value);
    expect(getOpenDialog()).toMatchObject({ mode: 'time', is24Hour: false });
  });

  it('changes nothing when the time dialog is dismissed', () => {
    const { props } = renderPicker();
    getOpenDialog().onValueChange({}, new Date(2026, 2, 27));
    getOpenDialog().onDismiss();
    expect([props.onChange.mock.calls.length, props.onClose.mock.calls.length]).toEqual([0, 1]);
  });

  it('does not reopen the dialog on a re-render', () => {
    const { props, rerender } = renderPicker();
    rerender(<NativeDateTimePicker {...props} onClose={jest.fn()} />);
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });
}
