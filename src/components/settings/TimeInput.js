import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { getCalendars } from 'expo-localization';
import { Platform } from 'react-native';
import { atClockTime, clockTimeOf } from '../../domain/quietHours';
import { formatTime } from '../../i18n/time';
import { colors } from '../../styles/theme';
import { Button } from '../Button';

// A day on which no time zone changes its clocks, so that every time of day exists.
const PLAIN_DAY = new Date(2024, 0, 10);

/** The system's time picker for a "HH:MM" value. */
export function TimeInput({ label, value, onChange }) {
  const picker = {
    mode: 'time',
    value: atClockTime(PLAIN_DAY, value),
    onValueChange: (_event, date) => onChange(clockTimeOf(date)),
  };
  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...picker}
        accessibilityLabel={label}
        themeVariant="light"
        accentColor={colors.violet}
      />
    );
  }
  const time = formatTime(picker.value);
  const open = () => DateTimePickerAndroid.open({ ...picker, is24Hour: getCalendars()[0].uses24hourClock });
  return <Button variant="outlined" label={time} aria-label={`${label}, ${time}`} onPress={open} />;
}
