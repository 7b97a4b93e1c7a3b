import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMonths } from 'date-fns/differenceInMonths';
import { parseISO } from 'date-fns/parseISO';

import { formatCount } from './text';

/** Returns '' when `birthDate` is not set or is after `now`. */
export function formatAge(birthDate, now = new Date()) {
  // parseISO reads a YYYY-MM-DD string as local midnight, so the day is the same in every zone.
  const birthTime = birthDate && parseISO(birthDate);
  if (!birthTime || birthTime > now) {
    return '';
  }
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
