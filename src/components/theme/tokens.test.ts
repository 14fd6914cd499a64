import { palettes, type ColorName } from './tokens';
import { TONES } from './tones';

const TEXT_PAIRS: [text: ColorName, background: ColorName][] = [
  ['text', 'background'],
  ['text', 'surfaceMuted'],
  ['textMuted', 'background'],
  ['textMuted', 'surface'],
  ['textMuted', 'surfaceMuted'],
  ['onPrimary', 'primary'],
  ['onPrimary', 'danger'],
  ...Object.values(TONES).flatMap(({ color, tint }): [ColorName, ColorName][] => [
    [color, tint],
    [color, 'surface'],
    ['text', tint],
  ]),
];

function calculateLuminance(hexColor: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(hexColor.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    const linear = channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    return sum + weight * linear;
  }, 0);
}

describe.each(Object.entries(palettes))('the %s palette', (_, colors) => {
  it.each(TEXT_PAIRS)('gives %s on %s a contrast of at least 4.5', (text, background) => {
    const luminances = [text, background].map(name => calculateLuminance(colors[name]) + 0.05);

    expect(Math.max(...luminances) / Math.min(...luminances)).toBeGreaterThanOrEqual(4.5);
  });
});
