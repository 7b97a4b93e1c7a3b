import { formatCount, joinDetails } from './text';

/** Repeats the parent's instructions in one line, such as "5 mL · at least 6 hours apart". */
export function describeMedicine({ dose, minimumIntervalHours, maximumDosesPerDay, isRescue }) {
  return joinDetails([
    isRescue && 'Rescue medicine',
    dose,
    minimumIntervalHours && `at least ${formatCount(minimumIntervalHours, 'hour')} apart`,
    maximumDosesPerDay && `at most ${maximumDosesPerDay} in 24 hours`,
  ]);
}
