import { credentialsSchema } from './accountSchemas';

const VALID_CREDENTIALS = { email: 'dana@example.com', password: 'correct horse' };

function parseCredentials(overrides) {
  return credentialsSchema.safeParse({ ...VALID_CREDENTIALS, ...overrides });
}

test('an e-mail address is trimmed', () => {
  expect(parseCredentials({ email: ' dana@example.com ' }).data).toEqual(VALID_CREDENTIALS);
});

test('a password keeps its spaces', () => {
  expect(parseCredentials({ password: ' correct ' }).data.password).toBe(' correct ');
});

test.each([
  ['8 characters', 'a'.repeat(8)],
  ['72 bytes', 'a'.repeat(72)],
  ['18 emoji', '🙂'.repeat(18)],
])('a password of %s is accepted', (_, password) => {
  expect(parseCredentials({ password }).success).toBe(true);
});

test.each([
  [{ email: '' }, /Enter your e-mail/],
  [{ email: 'dana@example' }, /name@example.com/],
  [{ email: 'dana rivera@example.com' }, /name@example.com/],
  [{ password: 'a'.repeat(7) }, /at least 8/],
  [{ password: '🙂'.repeat(4) }, /at least 8/],
  [{ password: 'a'.repeat(73) }, /too long/],
  [{ password: '🙂'.repeat(19) }, /too long/],
])('%j is refused with its cause', (overrides, expectedMessage) => {
  expect(parseCredentials(overrides).error.issues[0].message).toMatch(expectedMessage);
});
