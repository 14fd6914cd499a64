import { createFormatters, formatPosition } from './formatters';

it.each([
  ['en-GB', '10 Jan 2027'],
  ['en-US', 'Jan 10, 2027'],
  ['de-DE', '10. Jan. 2027'],
])('formats a date for %s', (localeTag, expectedDate) => {
  const date = createFormatters(localeTag).formatDate('2027-01-10T23:59');

  expect(date.replace(/\s/g, ' ')).toBe(expectedDate);
});

it('formats a mean with the decimal separator of the locale', () => {
  expect(createFormatters('de-DE').formatMean(4.5)).toBe('4,50');
});

it.each([
  [0.75, '+0.75'],
  [-1, '−1.00'],
  [0, '0.00'],
])('formats the delta %d as %s', (delta, expectedText) => {
  expect(createFormatters('en-GB').formatDelta(delta)).toBe(expectedText);
});

it('formats a playback position in minutes and seconds', () => {
  expect(formatPosition(65.9)).toBe('1:05');
});
