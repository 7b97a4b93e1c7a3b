import { z } from 'zod';

import { parseDecimal } from '../utils/decimal';
import { getPhoneError, getServiceNumberError } from '../utils/phone';
import { countCodePoints, isBlank, isNone } from '../utils/text';

// Each factory takes a field of a generated request schema, and reads the limits from it.

/** Removes the optional and nullable wrappers from `generatedField`. */
export function unwrapField(generatedField) {
  const isWrapper = ['optional', 'nullable'].includes(generatedField.type);
  return isWrapper ? unwrapField(generatedField.unwrap()) : generatedField;
}

/** Adds the message that `getError(value)` returns, if any, as an issue. */
function createCheck(getError) {
  return (value, context) => {
    const message = getError(value);
    if (message) {
      context.addIssue({ code: 'custom', message });
    }
  };
}

export function createTextSchema(generatedField, { requiredMessage } = {}) {
  const { maxLength } = unwrapField(generatedField);

  function getTextError(text) {
    const length = countCodePoints(text);
    if (length === 0) {
      return requiredMessage;
    }
    if (length > maxLength) {
      const limit = maxLength.toLocaleString();
      return `Use at most ${limit} characters. This has ${length.toLocaleString()}.`;
    }
    return text.includes('\0')
      ? 'This has a hidden character that can’t be saved. Retype it.'
      : null;
  }

  return z.string().trim().superRefine(createCheck(getTextError));
}

export function createPhoneSchema(generatedField, { requiredMessage } = {}) {
  const isExempt = (text) => isBlank(text) || (!requiredMessage && isNone(text));
  return createTextSchema(generatedField, { requiredMessage }).superRefine(
    createCheck((text) => (isExempt(text) ? null : getPhoneError(text))),
  );
}

export function createServiceNumberSchema(generatedField, { requiredMessage } = {}) {
  return createTextSchema(generatedField, { requiredMessage }).superRefine(
    createCheck((text) => (isBlank(text) ? null : getServiceNumberError(text))),
  );
}

function parseNumber(text) {
  const value = parseDecimal(text);
  return value === null ? { error: 'Enter a number, like 6 or 12.5.' } : { value };
}

/** Converts typed text to a number, or to null when blank. `parse` returns a value or an error. */
export function createNumberSchema(generatedField, { parse = parseNumber, isInteger } = {}) {
  const { minValue, maxValue } = unwrapField(generatedField);

  function getRangeError(value) {
    if (value < minValue || value > maxValue) {
      return `Enter a number from ${minValue} to ${maxValue}.`;
    }
    return isInteger && !Number.isInteger(value) ? 'Enter a whole number.' : null;
  }

  return z.string().transform((text, context) => {
    if (isBlank(text)) {
      return null;
    }
    const { value, error } = parse(text);
    const message = error ?? getRangeError(value);
    if (message) {
      context.addIssue({ code: 'custom', message });
      return z.NEVER;
    }
    return value;
  });
}
