import { isBlank } from './text';

/** Text counts when it is not blank, a list when it has an item, and a flag when it is set. */
export function isFilled(value) {
  if (typeof value === 'string') {
    return !isBlank(value);
  }
  return Array.isArray(value) ? value.length > 0 : Boolean(value);
}

export function countFilled(checklist) {
  return checklist.filter((item) => item.isFilled).length;
}

/** Returns the filled share of `checklist`, rounded down. An empty checklist is 0%. */
export function calculateCompletionPercent(checklist) {
  return checklist.length === 0 ? 0 : Math.floor((100 * countFilled(checklist)) / checklist.length);
}
