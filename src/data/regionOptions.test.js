import {
  getOption,
  listCurrencyOptions,
  listTimeZoneOptions,
  searchOptions,
} from './regionOptions';

test.each([
  ['los angeles', 'America/Los_Angeles'],
  ['São Paulo', 'America/Sao_Paulo'],
  [' Houston ', 'America/Chicago'],
  ['kenya', 'Africa/Nairobi'],
])('searching time zones for "%s" finds %s first', (query, expectedValue) => {
  expect(searchOptions(listTimeZoneOptions(), query)[0].value).toBe(expectedValue);
});

test.each([
  ['gbp', 'GBP'],
  ['euro', 'EUR'],
  ['japan', 'JPY'],
])('searching currencies for "%s" finds %s first', (query, expectedValue) => {
  expect(searchOptions(listCurrencyOptions(), query)[0].value).toBe(expectedValue);
});

test('metals are not offered as currencies', () => {
  expect(searchOptions(listCurrencyOptions(), 'XAU')).toEqual([]);
});

test('a time zone that is not listed still has a label', () => {
  expect(getOption(listTimeZoneOptions(), 'UTC').label).toBe('UTC');
});
