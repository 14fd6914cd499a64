import { interpolateNumber } from '../easing';

/** The colors of the app's illustrations, plus skin tones. */
export const COLORS = {
  ink: '#16302E',
  white: '#FFFFFF',
  cream: '#FFF6DE',
  yellow: '#F2B544',
  terracotta: '#DD6B44',
  terracottaDark: '#C2552F',
  mint: '#8CCBBA',
  seaGreen: '#55A797',
  teal: '#2B7F73',
  tealDark: '#14524C',
  green: '#5C9E78',
  greenLight: '#AFD0A4',
  greenHalo: '#CBE1BC',
  greenSky: '#DDEBD0',
  blue: '#3A7F9E',
  blueLight: '#79B4CB',
  blueHalo: '#BAD8E8',
  blueSky: '#CFE4F0',
  peach: '#F2A88F',
  peachHalo: '#F7C9BA',
  peachSky: '#F9DAD0',
  sand: '#E3B77F',
  sandHalo: '#F9DCA2',
  sandSky: '#FBE7BF',
  violet: '#8D86C4',
  violetDark: '#4B4787',
  skinLight: '#F0C39E',
  skinLightShade: '#E2A97F',
  skinDark: '#BE8058',
  skinDarkShade: '#A56842',
};

/** Interpolates two `#RRGGBB` colors per channel. */
export function interpolateColor(from: string, to: string, progress: number): string {
  const channels = [1, 3, 5].map(offset => {
    const parseChannel = (color: string) => parseInt(color.slice(offset, offset + 2), 16);
    const value = Math.round(interpolateNumber(parseChannel(from), parseChannel(to), progress));
    return value.toString(16).padStart(2, '0');
  });
  return `#${channels.join('')}`;
}
