import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';
import { isBefore } from 'date-fns/isBefore';
import { max } from 'date-fns/max';

import { DURATION_HOURS, RETURN_MARGIN_HOURS } from '../constants/sharing';
import { toUtcString } from './pickedTime';

/** Returns the expiry of a new link, or of `link` once extended. Null is permanent. */
export function getSelectedExpiry({ durationHours, extensionHours }, link, now) {
  if (link) {
    return link.expiresAt && addHours(link.expiresAt, extensionHours);
  }
  return durationHours === null ? null : addHours(now, durationHours);
}

/** Returns the shortest duration that outlasts `expectedReturn` by the margin; null is permanent. */
export function suggestDurationHours(expectedReturn, now) {
  const requiredExpiry = addHours(expectedReturn, RETURN_MARGIN_HOURS);
  return DURATION_HOURS.find((hours) => !isBefore(addHours(now, hours), requiredExpiry)) ?? null;
}

export function isExpiringBeforeReturn(expiresAt, expectedReturn) {
  return Boolean(expiresAt && expectedReturn) && isBefore(expiresAt, expectedReturn);
}

/** Counts `delayMinutes` from the link's return time, or from `now` when that is unset or past. */
export function getDelayedReturn(link, delayMinutes, now) {
  return addMinutes(max([link.expectedReturn ?? now, now]), delayMinutes);
}

/** Returns the update that sets `expectedReturn` and extends a temporary link to outlast it. */
export function createRunningLateUpdate(link, expectedReturn) {
  const requiredExpiry = addHours(expectedReturn, RETURN_MARGIN_HOURS);
  return {
    expectedReturn: toUtcString(expectedReturn),
    expiresAt: link.expiresAt && toUtcString(max([link.expiresAt, requiredExpiry])),
  };
}
