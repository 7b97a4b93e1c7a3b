/** What a parent puts in an optional field that does not apply to the family. */
export const NONE_TEXT = 'None';

export function isBlank(text) {
  return (text ?? '').trim() === '';
}

export function isNone(text) {
  return (text ?? '').trim().toLowerCase() === NONE_TEXT.toLowerCase();
}

export function countCodePoints(text) {
  return [...text].length;
}

/** Formats `names` as "Leo, Ava and Max". */
export function joinNames(names) {
  if (names.length < 2) {
    return names.join('');
  }
  return `${names.slice(0, -1).join(', ')} and ${names.at(-1)}`;
}

/** Joins the non-empty `details` into one line, such as "4 years old · 38 lb". */
export function joinDetails(details) {
  return details.filter(Boolean).join(' · ');
}

export function formatCount(count, singular, plural = `${singular}s`) {
  return `${count} ${count === 1 ? singular : plural}`;
}
