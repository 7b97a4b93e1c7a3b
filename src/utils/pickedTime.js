import { TZDate, tz } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { isAfter } from 'date-fns/isAfter';
import { parseISO } from 'date-fns/parseISO';
import { set } from 'date-fns/set';

/** Returns the instant with the calendar day of `day` and the clock time of `time` in `timeZone`. */
function combineDayAndTime(day, time, timeZone) {
  const zonedTime = new TZDate(new Date(time), timeZone);
  return set(new TZDate(new Date(day), timeZone), {
    hours: zonedTime.getHours(),
    minutes: zonedTime.getMinutes(),
    seconds: 0,
    milliseconds: 0,
  });
}

/** Serializes in UTC. TZDate's own `toISOString` keeps its zone's offset. */
export function toUtcString(instant) {
  return new Date(instant).toISOString();
}

export function getCalendarDate(instant, timeZone) {
  return format(instant, 'yyyy-MM-dd', { in: tz(timeZone) });
}

/**
 * Returns the next instant with the clock time of `time`, so 1:00 picked at 19:00 is tomorrow.
 * A `currentReturn` more than a day ahead has an explicitly picked day, which is kept.
 */
export function applyReturnTime(time, currentReturn, { now, timeZone }) {
  if (currentReturn && isAfter(currentReturn, addDays(now, 1))) {
    return toUtcString(combineDayAndTime(currentReturn, time, timeZone));
  }
  const today = combineDayAndTime(now, time, timeZone);
  return toUtcString(isAfter(today, now) ? today : addDays(today, 1));
}

/** Moves `currentReturn` to `calendarDate` (`YYYY-MM-DD`), keeping its clock time. */
export function applyReturnDate(calendarDate, currentReturn, { timeZone }) {
  const day = parseISO(calendarDate, { in: tz(timeZone) });
  return toUtcString(combineDayAndTime(day, currentReturn, timeZone));
}
