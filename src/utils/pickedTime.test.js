import { applyReturnDate, applyReturnTime, getCalendarDate } from './pickedTime';

const timeZone = 'America/New_York';
const evening = { now: new Date('2027-10-03T19:00:00-04:00'), timeZone };

test('a later time is today', () => {
  expect(applyReturnTime('2027-10-03T22:30:00-04:00', null, evening)).toBe(
    '2027-10-04T02:30:00.000Z',
  );
});

test('1:00 picked at 19:00 is tomorrow', () => {
  expect(applyReturnTime('2027-10-03T01:00:00-04:00', null, evening)).toBe(
    '2027-10-04T05:00:00.000Z',
  );
});

test('changing 1:00 tomorrow to 23:00 returns to today', () => {
  expect(applyReturnTime('2027-10-04T23:00:00-04:00', '2027-10-04T05:00:00Z', evening)).toBe(
    '2027-10-04T03:00:00.000Z',
  );
});

test('a time after the clock change keeps its clock time', () => {
  const timeContext = { now: new Date('2027-11-06T20:00:00-04:00'), timeZone };
  expect(applyReturnTime('2027-11-06T06:00:00-04:00', null, timeContext)).toBe(
    '2027-11-07T11:00:00.000Z',
  );
});

test('a day several days ahead survives a change of time', () => {
  expect(applyReturnTime('2027-10-03T09:00:00-04:00', '2027-10-06T21:00:00Z', evening)).toBe(
    '2027-10-06T13:00:00.000Z',
  );
});

test("a picked date keeps the clock time in the family's zone", () => {
  expect(applyReturnDate('2027-11-08', '2027-10-04T02:30:00Z', evening)).toBe(
    '2027-11-09T03:30:00.000Z',
  );
});

test("the calendar date is the family's, not UTC's", () => {
  expect(getCalendarDate('2027-10-04T02:30:00Z', timeZone)).toBe('2027-10-03');
});
