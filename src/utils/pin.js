import { PIN_LENGTH } from '../constants/sharing';

// Bytes from 250 upwards are rejected, because they would make the digits 0 to 5 more likely.
const UNBIASED_BYTE_LIMIT = 250;

/** `getRandomBytes(byteCount)` must be a cryptographically secure source. */
export function generatePin({ isPermanent }, getRandomBytes) {
  const length = isPermanent ? PIN_LENGTH.maximum : PIN_LENGTH.minimum;
  let pin = '';
  while (pin.length < length) {
    const [byte] = getRandomBytes(1);
    if (byte < UNBIASED_BYTE_LIMIT) {
      pin += byte % 10;
    }
  }
  return pin;
}

/** Returns the message for an invalid `pin`, or null. */
export function getPinError(pin) {
  const { minimum, maximum } = PIN_LENGTH;
  const isValid = /^\d+$/.test(pin) && pin.length >= minimum && pin.length <= maximum;
  return isValid ? null : `A PIN has ${minimum} to ${maximum} digits.`;
}
