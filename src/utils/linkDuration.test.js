import {
  createRunningLateUpdate,
  getDelayedReturn,
  getSelectedExpiry,
  isExpiringBeforeReturn,
  suggestDurationHours,
} from './linkDuration';

const now = new Date('2027-10-03T18:00:00Z');

test.each([
  ['2027-10-03T20:00:00Z', 4],
  ['2027-10-03T20:01:00Z', 8],
  ['2027-10-04T16:00:00Z', 24],
  ['2027-10-04T16:01:00Z', null],
])('a return at %s suggests %s hours', (expectedReturn, expected) => {
  expect(suggestDurationHours(expectedReturn, now)).toBe(expected);
});

test('a 4-hour link lasts 4 elapsed hours across the clock change', () => {
  const createdAt = new Date('2027-11-06T23:00:00-04:00');
  expect(getSelectedExpiry({ durationHours: 4 }, undefined, createdAt)).toEqual(
    new Date('2027-11-07T02:00:00-05:00'),
  );
});

test.each([
  ['2027-10-03T22:00:00Z', '2027-10-03T23:00:00Z', true],
  ['2027-10-03T23:00:00Z', '2027-10-03T22:00:00Z', false],
  [null, '2027-10-03T22:00:00Z', false],
])('an expiry at %s precedes a return at %s: %s', (expiresAt, expectedReturn, expected) => {
  expect(isExpiringBeforeReturn(expiresAt, expectedReturn)).toBe(expected);
});

describe('running late', () => {
  test.each([
    ['2027-10-03T19:00:00Z', '2027-10-03T19:30:00Z'],
    ['2027-10-03T17:00:00Z', '2027-10-03T18:30:00Z'],
    [null, '2027-10-03T18:30:00Z'],
  ])('30 minutes after a return at %s is %s', (expectedReturn, expected) => {
    expect(getDelayedReturn({ expectedReturn }, 30, now)).toEqual(new Date(expected));
  });

  test.each([
    ['2027-10-03T20:00:00.000Z', '2027-10-03T23:00:00.000Z'],
    ['2027-10-04T06:00:00.000Z', '2027-10-04T06:00:00.000Z'],
    [null, null],
  ])('a return at 21:00 moves the expiry %s to %s', (expiresAt, expected) => {
    expect(createRunningLateUpdate({ expiresAt }, '2027-10-03T21:00:00Z').expiresAt).toBe(expected);
  });
});
