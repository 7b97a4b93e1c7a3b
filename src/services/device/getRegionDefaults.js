import { getCalendars, getLocales } from 'expo-localization';

// Reaches the emergency services from a mobile phone in most other countries.
const DEFAULT_EMERGENCY_NUMBER = '112';

// Space-separated region codes. Each number is in libphonenumber's list for its region.
const REGIONS_BY_EMERGENCY_NUMBER = {
  911: 'AG AI AR AS AW BM BS BZ CA CR DM DO EC FJ GD GU KN KY LC MH MP MS MX PA PH PR PW PY SV TC TO TV US UY VC VG VI',
  999: 'AE BD BH FK GB HK IM MO MY QA SC UG',
  119: 'JP KR TW',
  '000': 'AU',
  101: 'IL',
  111: 'NZ',
  120: 'CN',
  123: 'CO',
  131: 'CL',
  192: 'BR',
  995: 'SG',
};

// Elsewhere the number stays empty, since a foreign one would mislead a sitter.
const POISON_CONTROL_NUMBERS = {
  AU: '13 11 26',
  CA: '1-844-764-7669',
  IE: '01 809 2166',
  NZ: '0800 764 766',
  PR: '1-800-222-1222',
  US: '1-800-222-1222',
};

const LETTER_PAPER_REGIONS = ['CA', 'CL', 'CO', 'CR', 'DO', 'MX', 'PA', 'PH', 'PR', 'US'];

export function getRegionDefaults() {
  const [{ regionCode, currencyCode }] = getLocales();
  const [{ timeZone }] = getCalendars();
  const region = regionCode ?? 'US';
  const emergencyNumber = Object.keys(REGIONS_BY_EMERGENCY_NUMBER).find((number) =>
    REGIONS_BY_EMERGENCY_NUMBER[number].split(' ').includes(region),
  );

  return {
    timeZone: timeZone ?? 'UTC',
    currency: currencyCode ?? 'USD',
    emergencyNumber: emergencyNumber ?? DEFAULT_EMERGENCY_NUMBER,
    poisonControlNumber: POISON_CONTROL_NUMBERS[region] ?? '',
    weightUnit: region === 'US' ? 'lb' : 'kg',
    paperSize: LETTER_PAPER_REGIONS.includes(region) ? 'letter' : 'a4',
  };
}
