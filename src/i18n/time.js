import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameYear } from 'date-fns/isSameYear';
import { getCalendars } from 'expo-localization';
import { t } from './index';

const MINUTES_IN_HOUR = 60;
const MINUTES_IN_DAY = 1440;
const MINUTE_MS = 60_000;

// Making a formatter is slow on a phone, so each is kept. It would also keep the time zone it was made in,
// so it works in UTC on a shifted time.
const formatters = new Map();

function format(moment, options) {
  const key = JSON.stringify(options);
  if (!formatters.has(key))
    formatters.set(key, new Intl.DateTimeFormat(undefined, { ...options, timeZone: 'UTC' }));
  const date = new Date(moment);
  return formatters.get(key).format(date - date.getTimezoneOffset() * MINUTE_MS);
}

const deviceHourCycle = () => ({ true: 'h23', false: 'h12' })[getCalendars()[0].uses24hourClock];

export const formatTime = (moment) =>
  format(moment, { hour: 'numeric', minute: '2-digit', hourCycle: deviceHourCycle() });
export const formatDate = (moment) => format(moment, { day: 'numeric', month: 'short', year: 'numeric' });
const formatDayAndMonth = (moment) => format(moment, { day: 'numeric', month: 'short' });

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
