import { findSupportedTimeZone } from './timeZone';

// The zone database of a phone that predates the name Europe/Kyiv.
jest.mock('@date-fns/tz', () => ({
  tzOffset: (timeZone) => ({ 'America/Chicago': -360, 'Europe/Kiev': 120 })[timeZone] ?? NaN,
}));

test.each([
  ['America/Chicago', 'America/Chicago'],
  ['Europe/Kyiv', 'Europe/Kiev'],
  ['America/Ciudad_Juarez', undefined],
])('an older phone resolves %s to %s', (timeZone, expectedTimeZone) => {
  expect(findSupportedTimeZone(timeZone)).toBe(expectedTimeZone);
});
