import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameYear } from 'date-fns/isSameYear';
import { getCalendars } from 'expo-localization';
import { t } from './index';

const MINUTES_IN_HOUR = 60;
const MINUTES_IN_DAY = 1440;

// Making a formatter is slow on a phone, but each is tied to the time zone it was made in.
function formatter(optionsOf) {
  const byOffset = new Map();
  return (moment) => {
    const date = new Date(moment);
    const offset = date.getTimezoneOffset();
    if (!byOffset.has(offset)) byOffset.set(offset, new Intl.DateTimeFormat(undefined, optionsOf()));
    return byOffset.get(offset).format(date);
  };
}

const deviceHourCycle = () => ({ true: 'h23', false: 'h12' })[getCalendars()[0].uses24hourClock];

export const formatTime = formatter(() => ({
  hour: 'numeric',
  minute: '2-digit',
  hourCycle: deviceHourCycle(),
}));
export const formatDate = formatter(() => ({ day: 'numeric', month: 'short', year: 'numeric' }));

const formatDayAndMonth = formatter(() => ({ day: 'numeric', month: 'short' }));

/** What follows "at": "14:05", "14:05 tomorrow" or "14:05 on 6 Apr". */
export function formatMoment(moment, now) {
  const time = formatTime(moment);
  const daysAhead = differenceInCalendarDays(moment, now);
  if (daysAhead === 0) return time;
  if (daysAhead === 1) return t('time.tomorrow', { time });
  const date = isSameYear(moment, now) ? formatDayAndMonth(moment) : formatDate(moment);
  return t('time.onDate', { time, date });
}

/** A wait on the ladder, in the ladder's own units: "5 minutes", "24 hours", "4 days". */
export function formatWait(minutes) {
  if (minutes < MINUTES_IN_HOUR) return t('time.minutes', { count: minutes });
  if (minutes <= MINUTES_IN_DAY) return t('time.hours', { count: minutes / MINUTES_IN_HOUR });
  return t('time.days', { count: minutes / MINUTES_IN_DAY });
}

export function formatCountdown(milliseconds) {
  const seconds = Math.ceil(milliseconds / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
