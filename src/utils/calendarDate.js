import { differenceInCalendarDays, differenceInMonths, format, parseISO } from 'date-fns';

import { formatCount } from './text';

// A calendar date is a YYYY-MM-DD string. It converts to and from a Date in the device's own time
// zone only, so the day never shifts.

export function parseCalendarDate(calendarDate) {
  return parseISO(calendarDate);
}

export function toCalendarDate(date) {
  return format(date, 'yyyy-MM-dd');
}

/** Returns '' when `calendarDate` is not set. */
export function formatCalendarDate(calendarDate) {
  return calendarDate ? format(parseCalendarDate(calendarDate), 'MMMM d, yyyy') : '';
}

/** Returns '' when `birthDate` is not set or is after `now`. */
export function formatAge(birthDate, now = new Date()) {
  if (!birthDate || birthDate > toCalendarDate(now)) {
    return '';
  }
  const birthTime = parseCalendarDate(birthDate);
  const monthCount = differenceInMonths(now, birthTime);
  const dayCount = differenceInCalendarDays(now, birthTime);

  if (monthCount >= 24) {
    return `${formatCount(Math.floor(monthCount / 12), 'year')} old`;
  }
  if (monthCount >= 2) {
    return `${formatCount(monthCount, 'month')} old`;
  }
  if (dayCount >= 7) {
    return `${formatCount(Math.floor(dayCount / 7), 'week')} old`;
  }
  return 'Newborn';
}
