import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useNavigation } from '@react-navigation/native';
import { getCalendars } from 'expo-localization';
import { Platform } from 'react-native';
import { atClockTime, clockTimeOf } from '../../domain/quietHours';
import { deviceTimeZone, formatTime } from '../../i18n/time';
import { colors } from '../../styles/theme';
import { Button } from '../Button';

// A day on which no time zone changes its clocks, so that every time of day exists.
const PLAIN_DAY = new Date(2024, 0, 10);

/** The system's time picker for a "HH:MM" value. */
export function TimeInput({ label, value, onChange }) {
  const navigation = useNavigation();
  const picker = {
    mode: 'time',
    value: atClockTime(PLAIN_DAY, value, deviceTimeZone()),
    onValueChange: (_event, date) => onChange(clockTimeOf(date, deviceTimeZone())),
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

  function open() {
    // Android's dialog would stay in front of the screen that a reminder opens.
    const stopWatching = navigation.addListener('blur', () => DateTimePickerAndroid.dismiss(picker.mode));
    DateTimePickerAndroid.open({
      ...picker,
      is24Hour: getCalendars()[0].uses24hourClock,
      onDismiss: stopWatching,
      onValueChange(event, date) {
        stopWatching();
        picker.onValueChange(event, date);
      },
    });
  }

  const time = formatTime(picker.value);
  return <Button variant="outlined" label={time} aria-label={`${label}, ${time}`} onPress={open} />;
}
