import { resolveLanguage, resolveLocaleTag } from './preferences';

it('takes the first supported language of the device', () => {
  expect(resolveLanguage('system', ['fr-CH', 'de-CH', 'en-GB'])).toBe('de');
});

it('falls back to English', () => {
  expect(resolveLanguage('system', ['fr-FR'])).toBe('en');
});

it('prefers a chosen language to that of the device', () => {
  expect(resolveLanguage('en', ['de-DE'])).toBe('en');
});

it("uses the device's regional variant of the language", () => {
  expect(resolveLocaleTag('de', ['en-US', 'de-AT'])).toBe('de-AT');
});

it('uses a default region for a language that the device lacks', () => {
  expect(resolveLocaleTag('en', ['de-DE'])).toBe('en-GB');
});
