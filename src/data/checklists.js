import { isFilled } from '../utils/completion';
import { findField } from './resources';

/** `values` is a record or a form's values. A field's `alternateName` can fill it instead. */
export function isFieldFilled(field, values) {
  return isFilled(values[field.name]) || isFilled(values[field.alternateName]);
}

/**
 * Returns one `{ isFilled, prompt }` for each tracked field of each of `records`, most useful
 * first. `formatPrompt(words, record)` completes the prompt.
 */
export function createChecklist(resource, records, formatPrompt = (words) => `Add ${words}`) {
  const items = Object.entries(resource.trackedFields).flatMap(([name, words]) => {
    const field = findField(resource, name);
    return records.map((record) => ({
      isFilled: isFieldFilled(field, record),
      isLowPriority: field.isLowPriority?.(record),
      prompt: formatPrompt(words, record),
    }));
  });
  return [
    ...items.filter((item) => !item.isLowPriority),
    ...items.filter((item) => item.isLowPriority),
  ];
}
