import { describeLastDose, findDoseStatus, getDoseWarning } from './dose';

const timeZone = 'America/New_York';
const timeContext = {
  now: new Date('2027-10-04T20:00:00-04:00'),
  timeZone,
  deviceTimeZone: timeZone,
};
const medicine = { minimumIntervalHours: 6, isRescue: false };
const doseStatus = {
  childId: 'leo',
  medicineId: 'ibuprofen',
  lastDose: { givenAt: '2027-10-04T18:00:00-04:00', author: 'sitter' },
  doseCountLast24Hours: 1,
  nextAllowedAt: '2027-10-05T00:00:00-04:00',
  flagIfGivenNow: 'early',
};

const getWarning = (overrides) =>
  getDoseWarning({ medicine, doseStatus, givenAt: timeContext.now, ...overrides }, timeContext);

test('an early dose gets a warning that names the next time', () => {
  expect(getWarning({})).toEqual({
    title: 'This is too close to the last dose',
    message: 'Last dose 6:00\u00A0PM, by a sitter. Next from tomorrow at 12:00\u00A0AM.',
  });
});

test('a dose backdated to just before the last one gets a warning', () => {
  expect(getWarning({ givenAt: '2027-10-04T15:00:00-04:00' })).not.toBeNull();
});

test('a dose backdated by a full interval gets none', () => {
  expect(getWarning({ givenAt: '2027-10-04T12:00:00-04:00' })).toBeNull();
});

test('a dose past the daily limit names the count', () => {
  const warning = getWarning({
    doseStatus: { ...doseStatus, flagIfGivenNow: 'excess', doseCountLast24Hours: 3 },
  });
  expect(warning.message).toMatch(/^3 doses in the last 24 hours\./);
});

test('a rescue medicine is never discouraged', () => {
  expect(getWarning({ medicine: { ...medicine, isRescue: true } })).toBeNull();
});

test("a sibling's same medicine is unaffected", () => {
  expect(findDoseStatus([doseStatus], { childId: 'ava', medicineId: 'ibuprofen' })).toBeUndefined();
});

test("Monday's dose has its date on Thursday", () => {
  const thursday = { ...timeContext, now: new Date('2027-10-07T09:00:00-04:00') };
  expect(describeLastDose(doseStatus, thursday)).toBe(
    'Last dose Mon, Oct 4 at 6:00\u00A0PM, by a sitter',
  );
});
