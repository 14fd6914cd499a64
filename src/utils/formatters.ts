import { parseLocalTime } from './localTime';

export interface Formatters {
  formatDate(localTime: string): string;
  formatDayAndMonth(localTime: string): string;
  formatMonthAndYear(localTime: string): string;
  formatTime(localTime: string): string;
  formatMean(mean: number): string;
  formatDelta(delta: number): string;
  formatInteger(value: number): string;
}

export function createFormatters(localeTag: string): Formatters {
  const createDateFormatter = (
    options: Intl.DateTimeFormatOptions,
  ): ((localTime: string) => string) => {
    const dateFormat = new Intl.DateTimeFormat(localeTag, { ...options, timeZone: 'UTC' });
    return localTime => dateFormat.format(parseLocalTime(localTime));
  };
  const formatDate = createDateFormatter({ day: 'numeric', month: 'short', year: 'numeric' });
  const integerFormat = new Intl.NumberFormat(localeTag);
  const meanFormat = new Intl.NumberFormat(localeTag, {
    minimumFractionDigits: 2,
    maximumFractionDigits: 2,
  });

  return {
    // No-break spaces keep a date on one line.
    formatDate: localTime => formatDate(localTime).replace(/ /g, '\u00a0'),
    formatDayAndMonth: createDateFormatter({ day: 'numeric', month: 'short' }),
    formatMonthAndYear: createDateFormatter({ month: 'short', year: 'numeric' }),
    formatTime: createDateFormatter({ hour: 'numeric', minute: '2-digit' }),
    formatMean: mean => meanFormat.format(mean),
    // Hermes does not support the signDisplay option on every platform.
    formatDelta: delta => {
      const sign = delta > 0 ? '+' : '−';
      return (delta === 0 ? '' : sign) + meanFormat.format(Math.abs(delta));
    },
    formatInteger: value => integerFormat.format(value),
  };
}

/** Formats a playback position as m:ss. */
export function formatPosition(positionSeconds: number): string {
  const wholeSeconds = Math.floor(positionSeconds);
  return `${Math.floor(wholeSeconds / 60)}:${String(wholeSeconds % 60).padStart(2, '0')}`;
}
