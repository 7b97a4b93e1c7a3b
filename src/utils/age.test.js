import { formatAge } from './age';

const NOW = new Date(2027, 2, 1, 0, 30);

test.each([
  ['2023-03-01', '4 years old'],
  ['2023-03-02', '3 years old'],
  ['2025-03-01', '2 years old'],
  ['2025-03-02', '23 months old'],
  ['2027-01-01', '2 months old'],
  ['2027-02-01', '4 weeks old'],
  ['2027-02-22', '1 week old'],
  ['2027-03-01', 'Newborn'],
])('a child born on %s is "%s" just after midnight on March 1, 2027', (birthDate, expected) => {
  expect(formatAge(birthDate, NOW)).toBe(expected);
});

test.each([null, undefined, '2027-03-02'])('has no age for the birth date %s', (birthDate) => {
  expect(formatAge(birthDate, NOW)).toBe('');
});
