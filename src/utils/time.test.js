import {
  formatCalendarDate,
  formatCountdown,
  formatDate,
  formatDayAndTime,
  formatDuration,
  formatInterval,
  formatTime,
  formatTimeAgo,
  formatTimestamp,
  getElapsedMinutes,
} from './time';

function createTimeContext(now, timeZone = 'America/New_York', deviceTimeZone = timeZone) {
  return { now: new Date(now), timeZone, deviceTimeZone };
}

describe('time zones', () => {
  const instant = '2027-07-01T19:00:00-05:00';

  test("a device in another zone shows the family's time with its label", () => {
    const timeContext = createTimeContext(instant, 'America/Chicago', 'America/Los_Angeles');
    expect(formatTime(instant, timeContext)).toBe('7:00\u00A0PM CDT');
  });

  test('a device with the same UTC offset shows no label', () => {
    const timeContext = createTimeContext(instant, 'America/Chicago', 'America/Winnipeg');
    expect(formatTime(instant, timeContext)).toBe('7:00\u00A0PM');
  });

  test("today is the family's calendar day, not the device's", () => {
    const timeContext = createTimeContext('2027-07-01T23:30:00-05:00', 'America/Chicago', 'UTC');
    expect(formatTimestamp('2027-07-01T08:00:00-05:00', timeContext)).toBe('8:00\u00A0AM CDT');
  });
});

describe('the end of daylight saving time', () => {
  test('4 hours after 23:00 is 2:00 AM', () => {
    const timeContext = createTimeContext('2027-11-06T23:00:00-04:00');
    const expiresAt = timeContext.now.getTime() + 4 * 3_600_000;
    expect(formatDayAndTime(expiresAt, timeContext)).toBe('tomorrow at 2:00\u00A0AM');
  });

  test('20:00 to 06:00 lasts 11 hours', () => {
    const minutes = getElapsedMinutes('2027-11-06T20:00:00-04:00', '2027-11-07T06:00:00-05:00');
    expect(formatDuration(minutes)).toBe('11 h');
  });
});

describe('dates', () => {
  const timeContext = createTimeContext('2027-10-07T09:00:00-04:00');

  test('an interval that crosses midnight shows both dates', () => {
    expect(
      formatInterval('2027-10-03T20:00:00-04:00', '2027-10-04T06:00:00-04:00', timeContext),
    ).toBe('Sun, Oct 3, 8:00\u00A0PM – Mon, Oct 4, 6:00\u00A0AM');
  });

  test('an interval within one day shows its date once', () => {
    expect(
      formatInterval('2027-10-03T17:00:00-04:00', '2027-10-03T22:00:00-04:00', timeContext),
    ).toBe('Sun, Oct 3, 5:00\u00A0PM – 10:00\u00A0PM');
  });

  test("Monday's timestamp has its date on Thursday", () => {
    expect(formatTimestamp('2027-10-04T14:00:00-04:00', timeContext)).toBe(
      'Mon, Oct 4 at 2:00\u00A0PM',
    );
  });

  test('a date of another year has its year', () => {
    expect(formatDate('2026-12-31T22:00:00-05:00', timeContext)).toBe('Thu, Dec 31, 2026');
  });

  test('a calendar date keeps its day', () => {
    expect(formatCalendarDate('2023-03-01')).toBe('March 1, 2023');
  });
});

describe('relative times', () => {
  const timeContext = createTimeContext('2027-10-07T12:00:00Z', 'UTC');

  test.each([
    ['2027-10-07T12:00:20Z', 'just now'],
    ['2027-10-07T11:56:00Z', '4 min ago'],
    ['2027-10-07T09:10:00Z', '2 h ago'],
    ['2027-10-06T09:00:00Z', 'yesterday at 9:00\u00A0AM'],
  ])('%s was %s', (instant, expected) => {
    expect(formatTimeAgo(instant, timeContext)).toBe(expected);
  });

  test.each([
    ['2027-10-07T19:59:55Z', '8 h left'],
    ['2027-10-07T15:15:00Z', '3 h 15 min left'],
    ['2027-10-07T12:00:05Z', '1 min left'],
  ])('the countdown to %s is %s', (deadline, expected) => {
    expect(formatCountdown(deadline, timeContext)).toBe(expected);
  });
});
