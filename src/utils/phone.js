// \p{Cf} covers the invisible direction marks that contacts apps put around a copied number.
const SEPARATORS = /[\s\p{Pd}\p{Cf}\u2212.()[\]]/gu;
const DIAL_STRING = /^\+?\d*$/;
const EXTENSION = /\d,?(x|ext|extension|#)\d+$/i;

const PHONE_RULE = { subject: 'A phone number', minimumDigits: 7, maximumDigits: 15 };
const SERVICE_NUMBER_RULE = { subject: 'This number', minimumDigits: 2, maximumDigits: 15 };

function getNumberError(text, { subject, minimumDigits, maximumDigits }) {
  const dialString = text.replace(SEPARATORS, '');
  if (EXTENSION.test(dialString)) {
    return 'Leave out the extension, so that the number can be dialed with one tap.';
  }
  if (!DIAL_STRING.test(dialString)) {
    return 'Use only digits, spaces, dashes, dots, brackets and a + at the start.';
  }
  const digitCount = dialString.replace('+', '').length;
  const lengthRule = `${subject} has ${minimumDigits} to ${maximumDigits} digits.`;
  if (digitCount < minimumDigits) {
    return `That looks short. ${lengthRule}`;
  }
  if (digitCount > maximumDigits) {
    return `That looks long. ${lengthRule}`;
  }
  return null;
}

/** Returns a message for the user, or null when `text` is a valid phone number. */
export function getPhoneError(text) {
  return getNumberError(text, PHONE_RULE);
}

/** The same as getPhoneError for a short service number, such as 911. */
export function getServiceNumberError(text) {
  return getNumberError(text, SERVICE_NUMBER_RULE);
}

/** Returns the digits and leading + of `text`, or '' when it is not a valid phone number. */
export function getDialString(text) {
  if (!text || getPhoneError(text)) {
    return '';
  }
  // In "+44 (0)20 …" the trunk prefix is not dialed after the country code.
  return (text.includes('+') ? text.replace('(0)', '') : text).replace(SEPARATORS, '');
}
