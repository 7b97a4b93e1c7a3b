import { getLocales } from 'expo-localization';

import { getRegionDefaults } from './getRegionDefaults';

jest.mock('expo-localization', () => ({
  getCalendars: () => [{ timeZone: 'Pacific/Auckland' }],
  getLocales: jest.fn(),
}));

test.each([
  ['US', '911', '1-800-222-1222', 'lb', 'letter'],
  ['AU', '000', '13 11 26', 'kg', 'a4'],
  ['GB', '999', '', 'kg', 'a4'],
  ['BS', '911', '', 'kg', 'a4'],
  ['DE', '112', '', 'kg', 'a4'],
  [null, '911', '1-800-222-1222', 'lb', 'letter'],
])(
  'region %s has the emergency number %s',
  (regionCode, emergencyNumber, poisonControlNumber, weightUnit, paperSize) => {
    getLocales.mockReturnValue([{ regionCode, currencyCode: 'NZD' }]);

    expect(getRegionDefaults()).toEqual({
      timeZone: 'Pacific/Auckland',
      currency: 'NZD',
      emergencyNumber,
      poisonControlNumber,
      weightUnit,
      paperSize,
    });
  },
);
