import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameYear } from 'date-fns/isSameYear';
import { toZonedTime } from 'date-fns-tz/toZonedTime';
import { getCalendars } from 'expo-localization';
import { t } from './index';

const MINUTES_IN_HOUR = 60;
const MINUTES_IN_DAY = 1440;
const MINUTE_MS = 60_000;

// Asking the system is slow, so its answer serves the rest of the work in hand.
let calendar = null;

function deviceCalendar() {
  if (!calendar) {
    [calendar] = getCalendars();
    Promise.resolve().then(() => (calendar = null));
  }
  return calendar;
}

// Not Date's own: Hermes keeps the offset that it started with until the app is closed.
export const deviceTimeZone = () => deviceCalendar().timeZone;
const deviceHourCycle = () => ({ true: 'h23', false: 'h12' })[deviceCalendar().uses24hourClock];

// Making a formatter is slow on a phone, so each is kept.
const formatters = new Map();

function format(moment, fields) {
  const options = { ...fields, timeZone: deviceTimeZone() };
  const key = JSON.stringify(options);
  if (!formatters.has(key)) formatters.set(key, new Intl.DateTimeFormat(undefined, options));
  return formatters.get(key).format(new Date(moment));
}

export const formatTime = (moment) =>
  format(moment, { hour: 'numeric', minute: '2-digit', hourCycle: deviceHourCycle() });
export const formatDate = (moment) => format(moment, { day: 'numeric', month: 'short', year: 'numeric' });
export const formatWeekday = (moment, weekday) => format(moment, { weekday });

// Up, so that the card is due once the clock reads the minute shown.
const roundedUp = (dueAt) => Math.ceil(new Date(dueAt) / MINUTE_MS) * MINUTE_MS;

/** What follows "at": "14:05", "14:05 tomorrow" or "14:05 on 6 Apr". */
export function formatDueMoment(dueAt, now) {
  const moment = roundedUp(dueAt);
  const time = formatTime(moment);
  const [dueDay, today] = [moment, now].map((each) => toZonedTime(each, deviceTimeZone()));
  const daysAhead = differenceInCalendarDays(dueDay, today);
  if (daysAhead === 0) return time;
  if (daysAhead === 1) return t('time.tomorrow', { time });
  const date = isSameYear(dueDay, today)
    ? format(moment, { day: 'numeric', month: 'short' })
    : formatDate(moment);
  return t('time.onDate', { time, date });
}

/** What follows "Due": "today, 14:05" or "6 Apr 2027". */
export function formatDueDay(dueAt, now) {
  const moment = roundedUp(dueAt);
  const date = formatDate(moment);
  return date === formatDate(now) ? t('time.today', { time: formatTime(moment) }) : date;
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
