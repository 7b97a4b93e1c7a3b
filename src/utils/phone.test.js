import { getDialString, getPhoneError, getServiceNumberError } from './phone';

test.each([
  ['555-01', /short/],
  ['1234567890123456', /long/],
  ['202-555-0143 ext 9', /extension/],
  ['202-555-0143 x9', /extension/],
  ['call Dana', /only digits/],
  ['202+555+0143', /only digits/],
])('the error for "%s" names its cause', (text, expectedMessage) => {
  expect(getPhoneError(text)).toMatch(expectedMessage);
});

test.each(['', 'None', '555-01', undefined])('"%s" has no dial string', (text) => {
  expect(getDialString(text)).toBe('');
});

test.each(['911', '15', '1-800-222-1222'])('"%s" is a valid service number', (text) => {
  expect(getServiceNumberError(text)).toBeNull();
});

test('a service number needs two digits', () => {
  expect(getServiceNumberError('9')).toMatch(/2 to 15 digits/);
});
