import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { lightFormat } from 'date-fns/lightFormat';
import { fromZonedTime } from 'date-fns-tz/fromZonedTime';
import { toZonedTime } from 'date-fns-tz/toZonedTime';

export const isClockTime = (text) => /^([01]\d|2[0-3]):[0-5]\d$/.test(text);

/** The time of day in `timeZone` as "HH:MM", which sorts as text. */
export const clockTimeOf = (moment, timeZone) => lightFormat(toZonedTime(moment, timeZone), 'HH:mm');

/** The moment when the clocks in `timeZone` read `clockTime`, on the calendar date of `day`. */
export const atClockTime = (day, clockTime, timeZone) =>
  fromZonedTime(`${lightFormat(day, 'yyyy-MM-dd')}T${clockTime}`, timeZone);

function isQuiet(time, { quietStart, quietEnd }) {
  const [hasStarted, hasNotEnded] = [time >= quietStart, time < quietEnd];
  return quietStart <= quietEnd ? hasStarted && hasNotEnded : hasStarted || hasNotEnded;
}

/** `moment` itself, or the end of the quiet hours it falls in. Equal start and end mean none. */
export function shiftOutOfQuietHours(moment, hours) {
  const { quietEnd, timeZone } = hours;
  const time = clockTimeOf(moment, timeZone);
  if (!isQuiet(time, hours)) return moment;
  const end = atClockTime(
    addDays(toZonedTime(moment, timeZone), time < quietEnd ? 0 : 1),
    quietEnd,
    timeZone,
  );
  // When the clocks change, a time of day comes twice or not at all, and `end` can be an hour off.
  const isOver = (other) => other > moment && !isQuiet(clockTimeOf(other, timeZone), hours);
  return [addHours(end, -1), end].find(isOver) ?? addHours(end, 1);
}
