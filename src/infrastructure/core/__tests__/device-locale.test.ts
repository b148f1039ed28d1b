import { getLocales } from 'expo-localization';

import { getUnitSystem } from '../device-locale';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

it.each([
  { measurementSystem: 'us', regionCode: 'US', expectedUnits: 'us' },
  { measurementSystem: 'uk', regionCode: 'GB', expectedUnits: 'metric' },
  { measurementSystem: 'metric', regionCode: 'US', expectedUnits: 'metric' },
  { measurementSystem: null, regionCode: 'US', expectedUnits: 'us' },
  { measurementSystem: null, regionCode: null, expectedUnits: 'metric' },
])('maps $measurementSystem in $regionCode to $expectedUnits', ({ expectedUnits, ...locale }) => {
  jest.mocked(getLocales).mockReturnValue([locale]);
  expect(getUnitSystem()).toBe(expectedUnits);
});
