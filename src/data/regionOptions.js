import { rawTimeZones } from '@vvo/tzdb';
import { data as currencies } from 'currency-codes';

import { joinDetails } from '../utils/text';

// An option is `{ value, label, detail, keywords }`. A search looks at all four.

function getCityName(timeZone) {
  return timeZone.split('/').at(-1).replaceAll('_', ' ');
}

export function listTimeZoneOptions() {
  return rawTimeZones.map((zone) => ({
    value: zone.name,
    label: getCityName(zone.name),
    detail: joinDetails([zone.alternativeName, zone.countryName]),
    keywords: [...zone.mainCities, ...zone.group.map(getCityName)],
  }));
}

export function listCurrencyOptions() {
  // ISO 4217 also lists metals and test codes, which belong to no country and are marked "Zz".
  return currencies
    .filter(({ countries }) => !countries.every((country) => /^zz/i.test(country)))
    .map(({ code, currency, countries }) => ({
      value: code,
      label: currency,
      detail: code,
      keywords: countries,
    }));
}

/** Returns the option for `value`. A device may report a zone, such as UTC, that is not listed. */
export function getOption(options, value) {
  return options.find((option) => option.value === value) ?? { value, label: getCityName(value) };
}

function normalizeSearchText(text) {
  return text.normalize('NFD').replace(/\p{M}/gu, '').trim().toLowerCase();
}

/** Returns the options that match `query`, those whose own name or code matches first. */
export function searchOptions(options, query) {
  const searchText = normalizeSearchText(query);
  const isMatch = (text) => normalizeSearchText(text).includes(searchText);
  const exactMatches = options.filter(({ label }) => normalizeSearchText(label) === searchText);
  const directMatches = options.filter(({ label, value }) => [label, value].some(isMatch));
  const otherMatches = options.filter(({ detail, keywords }) =>
    [detail, ...keywords].some(isMatch),
  );
  return [...new Set([...exactMatches, ...directMatches, ...otherMatches])];
}
