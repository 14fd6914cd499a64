import type { ReactElement } from 'react';
import { Circle, Path, Rect, Svg, type SvgProps } from 'react-native-svg';

export function Parasol(props: SvgProps): ReactElement {
  return (
    <Svg viewBox="0 0 360 200" {...props}>
      <Rect width="360" height="200" fill="#D5EEE6" />
      <Circle cx="180" cy="98" r="82" fill="#BFE4D8" />
      <Path d="M0 126H360V200H0Z" fill="#8CCBBA" />
      <Path d="M0 168Q100 146 190 154T360 152V200H0Z" fill="#F0D39E" />
      <Path
        d="M180 40V164"
        fill="none"
        stroke="#16302E"
        strokeWidth="4"
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Path d="M114 98a66 54 0 0 1 132 0Z" fill="#DD6B44" />
      <Path d="M154 98Q156 58 180 44Q204 58 206 98Z" fill="#FFFFFF" />
      <Circle cx="218" cy="152" r="14" fill="#F2B544" />
      <Rect x="122" y="160" width="44" height="8" rx="4" fill="#14524C" />
    </Svg>
  );
}
