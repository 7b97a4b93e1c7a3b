import { tz, tzName, tzOffset } from '@date-fns/tz';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';

/**
 * An `instant` is a Date, an ISO 8601 string or a Unix time in milliseconds.
 *
 * @typedef {object} TimeContext
 * @property {Date} now
 * @property {string} timeZone IANA name of the family's time zone, in which all times are shown.
 * @property {string} deviceTimeZone IANA name of the device's time zone.
 */

const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;
const RELATIVE_DAY_NAMES = { '-1': 'yesterday', 0: 'today', 1: 'tomorrow' };

function getDayOffset(instant, { now, timeZone }) {
  return differenceInCalendarDays(instant, now, { in: tz(timeZone) });
}

function formatZoneSuffix(instant, { timeZone, deviceTimeZone }) {
  const date = new Date(instant);
  const hasSameOffset = tzOffset(timeZone, date) === tzOffset(deviceTimeZone, date);
  return hasSameOffset ? '' : ` ${tzName(timeZone, date, 'short')}`;
}

/** Returns "7:00 PM", or "7:00 PM CDT" when the device's UTC offset differs from the family's. */
export function formatTime(instant, timeContext) {
  // The no-break space keeps "PM" on the line of its digits.
  const time = format(instant, 'h:mm\u00A0a', { in: tz(timeContext.timeZone) });
  return time + formatZoneSuffix(instant, timeContext);
}

/** Returns "Sat, Jan 9", with the year when it is not the current one. */
export function formatDate(instant, { now, timeZone }) {
  const options = { in: tz(timeZone) };
  const pattern = isSameYear(instant, now, options) ? 'EEE, MMM d' : 'EEE, MMM d, yyyy';
  return format(instant, pattern, options);
}

/** Returns "Sat, Jan 9", or both dates when `start` and `end` fall on different days. */
export function formatDateRange(start, end, timeContext) {
  const dates = new Set([formatDate(start, timeContext), formatDate(end, timeContext)]);
  return [...dates].join(' – ');
}

/** Returns "today", "yesterday", "tomorrow" or the date. */
export function formatDay(instant, timeContext) {
  return RELATIVE_DAY_NAMES[getDayOffset(instant, timeContext)] ?? formatDate(instant, timeContext);
}

/** Returns "today at 7:00 PM" or "Sat, Jan 9 at 7:00 PM". */
export function formatDayAndTime(instant, timeContext) {
  return `${formatDay(instant, timeContext)} at ${formatTime(instant, timeContext)}`;
}

export function isToday(instant, timeContext) {
  return getDayOffset(instant, timeContext) === 0;
}

/** Returns the time alone for an instant of today, and the day and time for any other. */
export function formatTimestamp(instant, timeContext) {
  return isToday(instant, timeContext)
    ? formatTime(instant, timeContext)
    : formatDayAndTime(instant, timeContext);
}

/** Returns "Sat, Oct 3, 5:00 PM – 8:00 PM". An interval that crosses midnight has both dates. */
export function formatInterval(start, end, timeContext) {
  const formatBoundary = (instant) =>
    `${formatDate(instant, timeContext)}, ${formatTime(instant, timeContext)}`;
  const isSingleDay = isToday(end, { ...timeContext, now: start });
  return `${formatBoundary(start)} – ${isSingleDay ? formatTime(end, timeContext) : formatBoundary(end)}`;
}

/** Returns the elapsed minutes from `start` to `end`, rounded to the nearest minute. */
export function getElapsedMinutes(start, end) {
  return differenceInMinutes(end, start, { roundingMethod: 'round' });
}

/** Returns "45 min", "8 h" or "3 h 15 min". */
export function formatDuration(totalMinutes) {
  const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
  const minutes = totalMinutes % MINUTES_PER_HOUR;
  if (hours === 0) {
    return `${minutes} min`;
  }
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** Returns "3 h 15 min left". The last minute reads "1 min left". */
export function formatCountdown(deadline, { now }) {
  return `${formatDuration(Math.max(1, getElapsedMinutes(now, deadline)))} left`;
}

/** Returns "just now", "4 min ago" or "2 h ago", and the day and time after 24 hours. */
export function formatTimeAgo(instant, timeContext) {
  const minutes = differenceInMinutes(timeContext.now, instant);
  if (minutes < 1) {
    return 'just now';
  }
  if (minutes < MINUTES_PER_HOUR) {
    return `${minutes} min ago`;
  }
  return minutes < MINUTES_PER_DAY
    ? `${Math.floor(minutes / MINUTES_PER_HOUR)} h ago`
    : formatDayAndTime(instant, timeContext);
}

/** Formats a `YYYY-MM-DD` date as "March 1, 2023", independently of any time zone. */
export function formatCalendarDate(calendarDate, pattern = 'MMMM d, yyyy') {
  return format(parseISO(calendarDate), pattern);
}
