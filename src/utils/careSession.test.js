import { describePastSession, getAllergyConfirmation, getLiveHeadline } from './careSession';

const timeContext = {
  now: new Date('2027-10-03T21:00:00Z'),
  timeZone: 'UTC',
  deviceTimeZone: 'UTC',
};
const children = [
  { id: 'leo', name: 'Leo', allergies: 'Peanuts' },
  { id: 'ava', name: 'Ava', allergies: '' },
  { id: 'excluded', name: 'Max', allergies: 'Eggs' },
];
const session = {
  state: 'live',
  sitterName: 'Maya',
  subjects: children.slice(0, 2),
  startedAt: '2027-10-03T16:00:00Z',
  openedAt: '2027-10-03T20:00:00Z',
  checkedInAt: null,
  allergiesConfirmedAt: null,
};

test.each([
  [{}, 'Maya is with Leo and Ava'],
  [{ openedAt: null }, 'Waiting for Maya'],
  [{ sitterName: '', subjects: [] }, 'Your sitter has the card'],
])('a session with %j reads "%s"', (overrides, expected) => {
  expect(getLiveHeadline({ ...session, ...overrides })).toBe(expected);
});

test.each([
  [{ allergiesConfirmedAt: '2027-10-03T20:03:00Z' }, 'Read Leo’s allergies at 8:03\u00A0PM'],
  [{}, 'Hasn’t confirmed Leo’s allergies yet'],
  [{ subjects: [children[1]] }, 'Hasn’t confirmed the allergies yet'],
  [{ state: 'ended' }, 'Didn’t confirm the allergies'],
  [{ openedAt: null }, undefined],
  [{ subjects: [] }, undefined],
])('the allergy confirmation with %j reads "%s"', (overrides, expected) => {
  const confirmation = getAllergyConfirmation({ ...session, ...overrides }, children, timeContext);
  expect(confirmation?.message).toBe(expected);
});

test('a past session across midnight shows both dates', () => {
  const ended = { ...session, endedAt: '2027-10-04T06:00:00Z', workedMinutes: 600, entryCount: 1 };
  expect(describePastSession(ended, timeContext)).toBe('Sun, Oct 3 – Mon, Oct 4 · 10 h · 1 entry');
});

test('a past session that nobody opened says so', () => {
  const ended = { ...session, endedAt: '2027-10-03T20:00:00Z', openedAt: null };
  expect(describePastSession({ ...ended, workedMinutes: 0, entryCount: 0 }, timeContext)).toBe(
    'Sun, Oct 3 · Never opened',
  );
});
