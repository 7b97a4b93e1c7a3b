import { isBefore } from 'date-fns/isBefore';
import { millisecondsInHour } from 'date-fns/constants';

import { formatCount } from './text';
import { formatTimestamp } from './time';

export function findDoseStatus(doseStatuses, { childId, medicineId }) {
  return doseStatuses.find(
    (status) => status.childId === childId && status.medicineId === medicineId,
  );
}

/** Returns "Next from 12:15 AM" until that time has passed, and null otherwise. */
export function describeNextDose(doseStatus, timeContext) {
  const nextAllowedAt = doseStatus?.nextAllowedAt;
  return nextAllowedAt && isBefore(timeContext.now, nextAllowedAt)
    ? `Next from ${formatTimestamp(nextAllowedAt, timeContext)}`
    : null;
}

export function describeLastDose(doseStatus, timeContext) {
  if (!doseStatus) {
    return 'No doses logged';
  }
  const { givenAt, author } = doseStatus.lastDose;
  const authorName = author === 'parent' ? 'you' : 'a sitter';
  return `Last dose ${formatTimestamp(givenAt, timeContext)}, by ${authorName}`;
}

/**
 * Returns `{ title, message }` when a dose at `givenAt` would break the limits of `medicine`, and
 * null otherwise. Only the latest dose is known here; the server sets the stored flag.
 */
export function getDoseWarning({ medicine, doseStatus, givenAt }, timeContext) {
  if (!doseStatus || medicine.isRescue) {
    return null;
  }
  const { lastDose, nextAllowedAt, flagIfGivenNow, doseCountLast24Hours } = doseStatus;
  const nextDose = describeNextDose(doseStatus, timeContext);
  const nextDoseSentence = nextDose ? ` ${nextDose}.` : '';

  if (flagIfGivenNow === 'excess' && nextAllowedAt && isBefore(givenAt, nextAllowedAt)) {
    return {
      title: 'This is over your 24-hour limit',
      message: `${formatCount(doseCountLast24Hours, 'dose')} in the last 24 hours.${nextDoseSentence}`,
    };
  }
  const gapMs = Math.abs(new Date(givenAt) - new Date(lastDose.givenAt));
  if (gapMs < (medicine.minimumIntervalHours ?? 0) * millisecondsInHour) {
    return {
      title: 'This is too close to the last dose',
      message: `${describeLastDose(doseStatus, timeContext)}.${nextDoseSentence}`,
    };
  }
  return null;
}
