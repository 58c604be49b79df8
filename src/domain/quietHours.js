import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { lightFormat } from 'date-fns/lightFormat';
import { set } from 'date-fns/set';

export const isClockTime = (text) => /^([01]\d|2[0-3]):[0-5]\d$/.test(text);

/** The local time of day as "HH:MM", which sorts as text. */
export const clockTimeOf = (date) => lightFormat(date, 'HH:mm');

export function atClockTime(day, clockTime) {
  const [hours, minutes] = clockTime.split(':').map(Number);
  return set(day, { hours, minutes, seconds: 0, milliseconds: 0 });
}

/** `moment` itself, or the end of the quiet hours it falls in. Equal start and end mean none. */
export function shiftOutOfQuietHours(moment, { quietStart, quietEnd }) {
  const time = clockTimeOf(moment);
  const [hasStarted, hasNotEnded] = [time >= quietStart, time < quietEnd];
  const isQuiet = quietStart <= quietEnd ? hasStarted && hasNotEnded : hasStarted || hasNotEnded;
  if (!isQuiet) return moment;
  const end = atClockTime(hasNotEnded ? moment : addDays(moment, 1), quietEnd);
  // In the hour that repeats when summer time ends, a clock time names its first occurrence.
  return end > moment ? end : addHours(end, 1);
}
