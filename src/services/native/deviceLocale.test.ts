import { getDeviceLocale } from './deviceLocale';

jest.mock('react-native-localize', () => ({
  getLocales: () => [
    { languageTag: 'en-GB', countryCode: 'GB' },
    { languageTag: 'de-DE', countryCode: 'DE' },
  ],
  getCountry: () => 'AT',
}));

it('lists the language tags in order of preference', () => {
  expect(getDeviceLocale().languageTags).toEqual(['en-GB', 'de-DE']);
});

it('takes the region from the device, not from the first language', () => {
  expect(getDeviceLocale().regionCode).toBe('AT');
});
